import type { HexColor } from '../model/feature';
import { offsetX, type WorldBox } from './box';
import type { Piece, Subject } from './piece';

/** Pieces taken together. The box holds them all. */
export interface Crowd extends WorldBox {
  kind: 'crowd';
  /** The mean of the pieces' centres. */
  meanX: number;
  meanY: number;
  pieceCount: number;
  /** Each feature counts where its first piece is. */
  featureCount: number;
  /** Null where the pieces differ. */
  color: HexColor | null;
  subject: Subject | null;
  first: Piece;
  members: readonly (Crowd | Piece)[];
}

export function isCrowd(member: Crowd | Piece): member is Crowd {
  return member.kind === 'crowd';
}

/** Takes one member or more. */
export function gatherCrowd(members: readonly (Crowd | Piece)[]): Crowd {
  const head = members[0]!;
  const headX = head.x;
  const first = isCrowd(head) ? head.first : head;
  let color: HexColor | null = first.subject.color;
  let subject: Subject | null = first.subject;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  let sumX = 0;
  let sumY = 0;
  let pieceCount = 0;
  let featureCount = 0;
  for (let at = 0; at < members.length; at++) {
    const member = members[at]!;
    const { y, halfWidth, halfHeight } = member;
    let { x } = member;
    if (x - headX > 0.5 || headX - x > 0.5) x = headX + offsetX(x, headX);
    if (x - halfWidth < left) left = x - halfWidth;
    if (x + halfWidth > right) right = x + halfWidth;
    if (y - halfHeight < top) top = y - halfHeight;
    if (y + halfHeight > bottom) bottom = y + halfHeight;
    if (member.subject !== subject) subject = null;
    if (member.kind === 'crowd') {
      sumX += (member.meanX + x - member.x) * member.pieceCount;
      sumY += member.meanY * member.pieceCount;
      pieceCount += member.pieceCount;
      featureCount += member.featureCount;
      if (member.color !== color) color = null;
    } else {
      sumX += x;
      sumY += y;
      pieceCount++;
      if (member.index === 0) featureCount++;
      if (member.subject.color !== color) color = null;
    }
  }
  return {
    kind: 'crowd',
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    halfWidth: (right - left) / 2,
    halfHeight: (bottom - top) / 2,
    meanX: sumX / pieceCount,
    meanY: sumY / pieceCount,
    pieceCount,
    featureCount,
    color,
    subject,
    first,
    members,
  };
}

export function subjectsOfCrowd(crowd: Crowd, into = new Set<Subject>()): Set<Subject> {
  for (const member of crowd.members) {
    if (isCrowd(member)) subjectsOfCrowd(member, into);
    else into.add(member.subject);
  }
  return into;
}
