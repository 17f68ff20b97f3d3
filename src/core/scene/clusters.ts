import { offsetX, type WorldBox } from './box';
import { gatherCrowd, isCrowd, type Crowd } from './crowd';
import type { Piece } from './piece';

/** Something to mark, and where. Its x may be outside 0 to 1. */
export interface Spot {
  x: number;
  y: number;
  member: Crowd | Piece;
  weight: number;
}

/** Markers nearer to each other than this would overlap. */
export const MARKER_GAP_DP = 26;
const CLUSTER_GAP_DP = 44;

export function spotOf(member: Crowd | Piece): Spot {
  return isCrowd(member)
    ? { x: member.meanX, y: member.meanY, member, weight: member.pieceCount }
    : { x: member.x, y: member.y, member, weight: 1 };
}

/** For a shape that crosses the view although its centre lies outside. */
export function spotInside(piece: Piece, { x, y, halfWidth, halfHeight }: WorldBox): Spot {
  return {
    x: x + Math.max(-halfWidth, Math.min(halfWidth, offsetX(piece.x, x))),
    y: y + Math.max(-halfHeight, Math.min(halfHeight, piece.y - y)),
    member: piece,
    weight: 1,
  };
}

/** Joins the spots in each cell of a grid that is fixed to the world, so a pan changes nothing. */
export function joinByCell(spots: readonly Spot[], depth: number): Spot[] {
  const cells = 2 ** depth;
  const groups = new Map<number, Spot[]>();
  for (let at = 0; at < spots.length; at++) {
    const spot = spots[at]!;
    // Small whole numbers make the fastest keys, and a view never spans 1,024 cells.
    const key = ((spot.x * cells) & 1023) * 1024 + ((spot.y * cells) & 1023);
    const group = groups.get(key);
    if (group) group.push(spot);
    else groups.set(key, [spot]);
  }
  return Array.from(groups.values(), (group) => {
    if (group.length === 1) return group[0]!;
    const members: (Crowd | Piece)[] = [];
    let x = 0;
    let y = 0;
    let weight = 0;
    for (let at = 0; at < group.length; at++) {
      const spot = group[at]!;
      members.push(spot.member);
      x += spot.x * spot.weight;
      y += spot.y * spot.weight;
      weight += spot.weight;
    }
    return { x: x / weight, y: y / weight, member: gatherCrowd(members), weight };
  });
}

/** Lets each spot, heaviest first, take in those that its marker would cover. */
export function joinOverlapping(spots: readonly Spot[], centreX: number, scale: number): Spot[] {
  const placed = spots
    .map((spot) => ({
      spot,
      x: offsetX(spot.x, centreX) * scale,
      y: spot.y * scale,
      at: 0,
      taken: false,
    }))
    .sort((a, b) => a.y - b.y || a.x - b.x);
  placed.forEach((place, at) => (place.at = at));
  const joined: Spot[] = [];
  for (const seed of placed.slice().sort((a, b) => b.spot.weight - a.spot.weight || a.at - b.at)) {
    if (seed.taken) continue;
    seed.taken = true;
    const members = [seed.spot.member];
    const takeWithin = (gap: number) => {
      let at = seed.at;
      while (at > 0 && seed.y - placed[at - 1]!.y < gap) at--;
      for (; at < placed.length && placed[at]!.y - seed.y < gap; at++) {
        const other = placed[at]!;
        const dx = other.x - seed.x;
        const dy = other.y - seed.y;
        if (other.taken || dx * dx + dy * dy >= gap * gap) continue;
        other.taken = true;
        members.push(other.spot.member);
      }
    };
    if (seed.spot.weight === 1) takeWithin(MARKER_GAP_DP);
    if (seed.spot.weight > 1 || members.length > 1) takeWithin(CLUSTER_GAP_DP);
    const crowd = members.length > 1 && gatherCrowd(members);
    joined.push(crowd ? { ...seed.spot, member: crowd, weight: crowd.pieceCount } : seed.spot);
  }
  return joined;
}
