import type { DrawableFeature, FeatureListing } from '../model/feature';
import type { FeatureKind, GeometryPart } from '../model/geometry';
import type { WorldBox } from './box';
import { isPosition, traceRun, type Trace } from './trace';
import { worldX, worldY } from './viewport';

/** What the scene keeps of a feature or sketch, apart from its geometry. */
export interface Subject extends FeatureListing {
  dashed?: boolean;
  pieces: Piece[];
}

/** One point, line or polygon of a subject. Its x is from 0 to 1. */
export interface Piece extends WorldBox {
  subject: Subject;
  /** Its place among the subject's pieces. */
  index: number;
  kind: FeatureKind;
  /** The line or the outer ring, then the holes. Null for a point. */
  traces: Trace[] | null;
}

export type SubjectSource = DrawableFeature & { dashed?: boolean };

/** The first vertex is repeated, so a triangle has four. */
const MIN_RING_NUMBERS = 8;

function pieceOfPart(part: GeometryPart, subject: Subject, index: number): Piece | null {
  if (part.kind === 'point') {
    const { xyz } = part.run;
    const lon = xyz[0]!;
    const lat = xyz[1]!;
    if (!isPosition(lon, lat)) return null;
    const x = worldX(lon);
    const y = worldY(lat);
    return {
      x: x >= 0 && x < 1 ? x : x - Math.floor(x),
      y,
      halfWidth: 0,
      halfHeight: 0,
      subject,
      index,
      kind: 'point',
      traces: null,
    };
  }
  const outline = traceRun(part.run, part.kind === 'polygon');
  if (!outline) return null;
  const { x, y, halfWidth, halfHeight, xy } = outline;
  // What has too few distinct vertices for its kind is drawn as the kind below.
  const isPolygon = part.kind === 'polygon' && xy.length >= MIN_RING_NUMBERS;
  const kind = isPolygon ? 'polygon' : xy.length > 2 ? 'line' : 'point';
  const traces = kind === 'point' ? null : [outline];
  for (const run of isPolygon ? part.holes : []) {
    const hole = traceRun(run, true);
    if (hole && hole.xy.length >= MIN_RING_NUMBERS) traces?.push(hole);
  }
  return { x: x - Math.floor(x), y, halfWidth, halfHeight, subject, index, kind, traces };
}

export function createSubject(source: SubjectSource): Subject {
  const { fileId, id, kind, name, color, iconId, geometry } = source;
  // An array that is grown reserves room for more, and nearly every feature has one part.
  const pieces = new Array<Piece>(geometry.length);
  let count = 0;
  const subject: Subject = { fileId, id, kind, name, color, iconId, pieces };
  if (source.dashed) subject.dashed = true;
  for (let at = 0; at < geometry.length; at++) {
    const piece = pieceOfPart(geometry[at]!, subject, count);
    if (piece) pieces[count++] = piece;
  }
  if (count < geometry.length) pieces.length = count;
  return subject;
}

export function keyOfPiece({ subject, index }: Piece): string {
  return `${subject.fileId}/${subject.id}/${index}`;
}
