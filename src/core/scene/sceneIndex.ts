import type { FeatureRef } from '../model/feature';
import { kindOfGeometry, type Extent } from '../model/geometry';
import { extentOfBox } from './box';
import { gatherCrowd } from './crowd';
import { joinExtents } from './extent';
import { createSubject, type Piece, type Subject, type SubjectSource } from './piece';
import { createTree, crowdOfTree, placePiece, pruneTree, type PieceTree } from './pieceTree';
import type { Sketch } from './sceneTypes';

/** The tier of points, and of shapes too small to see at any zoom. */
export const POINT_TIER = 28;
const EXTENT_SLICES = 36;

/** Tier t holds the shapes that are about 2^-t of the world across. */
function tierOfPiece({ traces, halfWidth, halfHeight }: Piece): number {
  if (!traces) return POINT_TIER;
  const tier = Math.floor(-Math.log2(2 * Math.max(halfWidth, halfHeight)));
  return Math.max(0, Math.min(POINT_TIER, tier));
}

function extentOfSubjects(subjects: {
  forEach(visit: (subject: Subject) => void): void;
}): Extent | null {
  // Joining sorts, so pieces are first gathered by slices of longitude.
  const slices: Piece[][] = [];
  subjects.forEach(({ pieces }) => {
    for (let at = 0; at < pieces.length; at++) {
      (slices[(pieces[at]!.x * EXTENT_SLICES) | 0] ??= []).push(pieces[at]!);
    }
  });
  return joinExtents(slices.map((slice) => extentOfBox(gatherCrowd(slice))));
}

/** Everything that can be drawn, by place and size. An edit touches only its own feature. */
export class SceneIndex {
  /** Largest first. */
  readonly tiers: readonly PieceTree[] = Array.from({ length: POINT_TIER + 1 }, createTree);
  private readonly files = new Map<string, Map<string, Subject>>();

  /** Adds the feature, or replaces the one with its id. */
  put(source: SubjectSource): void {
    this.putSubject(createSubject(source));
  }

  putSubject(subject: Subject): void {
    let file = this.files.get(subject.fileId);
    if (!file) this.files.set(subject.fileId, (file = new Map()));
    const replaced = file.get(subject.id);
    if (replaced) this.place(replaced, false);
    file.set(subject.id, subject);
    this.place(subject, true);
  }

  putSketch(
    owner: string,
    { key, geometry, color, iconId = null, name = '', dashed }: Sketch,
  ): void {
    const kind = kindOfGeometry(geometry);
    this.put({ fileId: owner, id: key, kind, name, color, iconId, geometry, dashed });
  }

  find({ fileId, id }: FeatureRef): Subject | undefined {
    return this.files.get(fileId)?.get(id);
  }

  /** Returns what it removed. */
  remove(feature: FeatureRef): Subject | undefined {
    const subject = this.find(feature);
    if (subject) this.place(subject, false);
    this.files.get(feature.fileId)?.delete(feature.id);
    return subject;
  }

  removeFiles(fileIds: readonly string[]): void {
    const gone = new Set(fileIds.filter((fileId) => this.files.delete(fileId)));
    if (gone.size === 0) return;
    for (const tier of this.tiers) pruneTree(tier, (piece) => gone.has(piece.subject.fileId));
  }

  /** Sums up what was added since the last time, so that no scene has to do it all at once. */
  settle(): void {
    this.tiers.forEach(crowdOfTree);
  }

  extentOfFile(fileId: string): Extent | null {
    return extentOfSubjects(this.files.get(fileId) ?? []);
  }

  extentOfFeature(feature: FeatureRef): Extent | null {
    const subject = this.find(feature);
    return subject ? extentOfSubjects([subject]) : null;
  }

  private place({ pieces }: Subject, present: boolean): void {
    for (let at = 0; at < pieces.length; at++) {
      placePiece(this.tiers[tierOfPiece(pieces[at]!)]!, pieces[at]!, present);
    }
  }
}
