import type { FeatureRef } from '../model/feature';
import { kindOfGeometry, type Extent } from '../model/geometry';
import { extentOfBox } from './box';
import { gatherCrowd } from './crowd';
import { joinExtents } from './extent';
import { createSubject, type Piece, type Subject, type SubjectSource } from './piece';
import { createPlacer, createTree, crowdOfTree, pruneTree, type PieceTree } from './pieceTree';
import type { Sketch } from './sceneTypes';

/** The tier of points, and of shapes too small to see at any zoom. */
export const POINT_TIER = 28;
const ISLET_TIERS = 1;
const EXTENT_SLICES = 36;

/** Tier t holds the shapes that are about 2^-t of the world across. */
function tierOfPiece(piece: Piece): number {
  if (!piece.traces) return POINT_TIER;
  const tier = Math.floor(-Math.log2(2 * Math.max(piece.halfWidth, piece.halfHeight)));
  return Math.max(0, Math.min(POINT_TIER, tier));
}

function extentOfSubjects(subjects: readonly Subject[]): Extent | null {
  // Joining sorts, so pieces are first gathered by slices of longitude.
  const slices: Piece[][] = [];
  for (let at = 0; at < subjects.length; at++) {
    const { pieces } = subjects[at]!;
    for (let part = 0; part < pieces.length; part++) {
      (slices[(pieces[part]!.x * EXTENT_SLICES) | 0] ??= []).push(pieces[part]!);
    }
  }
  return joinExtents(slices.map((slice) => extentOfBox(gatherCrowd(slice))));
}

interface IndexedFile {
  byId: Map<string, Subject>;
  /** Drawn already, but not yet in `byId`. Hashing ids is a third of the cost of loading. */
  uncatalogued: Subject[];
  lookedInto: boolean;
}

/** Everything that can be drawn, by place and size. An edit touches only its own feature. */
export class SceneIndex {
  /** Largest first. */
  readonly tiers: readonly PieceTree[] = Array.from({ length: POINT_TIER + 1 }, createTree);
  private placers = this.tiers.map(createPlacer);
  private readonly files = new Map<string, IndexedFile>();

  /** Gives the function that takes a file's features as they are read, each id once. */
  loadFile(fileId: string): (source: SubjectSource) => void {
    const file = this.fileOf(fileId);
    const { uncatalogued } = file;
    return (source) => {
      // Once a feature has been asked for, an edit may have put it here ahead of its page.
      if (file.lookedInto) return this.put(source);
      const subject = createSubject(source);
      uncatalogued[uncatalogued.length] = subject;
      this.place(subject, true);
    };
  }

  /** Makes up to `count` loaded features findable ahead of need. False when none is left. */
  catalogue(fileId: string, count = Infinity): boolean {
    const file = this.files.get(fileId);
    if (!file) return false;
    const { byId, uncatalogued } = file;
    file.lookedInto = true;
    for (let left = count; left > 0 && uncatalogued.length > 0; left--) {
      const subject = uncatalogued.pop()!;
      byId.set(subject.id, subject);
    }
    return uncatalogued.length > 0;
  }

  /** Adds the feature, or replaces the one with its id. */
  put(source: SubjectSource): void {
    this.putSubject(createSubject(source));
  }

  putSubject(subject: Subject): void {
    this.remove(subject);
    this.fileOf(subject.fileId).byId.set(subject.id, subject);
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
    this.catalogue(fileId);
    return this.files.get(fileId)?.byId.get(id);
  }

  /** Returns what it removed. */
  remove(feature: FeatureRef): Subject | undefined {
    const subject = this.find(feature);
    if (!subject) return undefined;
    this.place(subject, false);
    this.fileOf(feature.fileId).byId.delete(feature.id);
    return subject;
  }

  removeFiles(fileIds: readonly string[]): void {
    const gone = new Set(fileIds.filter((fileId) => this.files.delete(fileId)));
    if (gone.size === 0) return;
    for (const tier of this.tiers) pruneTree(tier, (piece) => gone.has(piece.subject.fileId));
    this.placers = this.tiers.map(createPlacer);
  }

  /** Sums up what was added since the last time, so that no scene has to do it all at once. */
  settle(): void {
    this.tiers.forEach(crowdOfTree);
  }

  extentOfFile(fileId: string): Extent | null {
    const file = this.files.get(fileId);
    return file ? extentOfSubjects(file.uncatalogued.concat(Array.from(file.byId.values()))) : null;
  }

  extentOfFeature(feature: FeatureRef): Extent | null {
    const subject = this.find(feature);
    return subject ? extentOfSubjects([subject]) : null;
  }

  private fileOf(fileId: string): IndexedFile {
    const file = this.files.get(fileId) ?? { byId: new Map(), uncatalogued: [], lookedInto: false };
    this.files.set(fileId, file);
    return file;
  }

  private place({ pieces }: Subject, present: boolean): void {
    // An islet is drawn along with its mainland. A marker of its own would be far larger than it.
    const smallestTier =
      pieces.length > 1
        ? pieces.reduce((least, piece) => Math.min(least, tierOfPiece(piece)), POINT_TIER) +
          ISLET_TIERS
        : POINT_TIER;
    for (let at = 0; at < pieces.length; at++) {
      const piece = pieces[at]!;
      const tier = piece.traces ? Math.min(tierOfPiece(piece), smallestTier) : POINT_TIER;
      this.placers[tier]!(piece, present);
    }
  }
}
