import { boxesMeet, type WorldBox } from './box';
import { gatherCrowd, type Crowd } from './crowd';
import type { Piece } from './piece';

/**
 * A quadtree over the centres of pieces. Unlike a packed index it takes single edits, and each
 * node remembers its crowd, so a view costs by the cells on screen and not by the pieces in them.
 */
export interface PieceTree {
  /** Null once the node has split. */
  pieces: Piece[] | null;
  quarters: (PieceTree | undefined)[] | null;
  /** Undefined when out of date, null when the node is empty. */
  crowd: Crowd | null | undefined;
}

const LEAF_PIECES = 128;
/** Cells of about 2 m at the equator. */
const MAX_DEPTH = 24;
const CELLS = 2 ** MAX_DEPTH;
const { clz32 } = Math;

export function createTree(): PieceTree {
  return { pieces: [], quarters: null, crowd: undefined };
}

/** Deals a full leaf's pieces out to its quarters, and on down while one of those is full. */
function split(node: PieceTree, pieces: Piece[], depth: number): void {
  const cells = 2 << depth;
  const dealt: Piece[][] = [[], [], [], []];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at]!;
    const { y } = piece;
    const hand = dealt[((piece.x * cells) & 1) | (y < 1 ? ((y * cells) & 1) << 1 : 2)]!;
    hand[hand.length] = piece;
  }
  node.pieces = null;
  node.quarters = dealt.map((hand) => {
    if (hand.length === 0) return undefined;
    const quarter: PieceTree = { pieces: hand, quarters: null, crowd: undefined };
    if (hand.length > LEAF_PIECES && depth + 1 < MAX_DEPTH) split(quarter, hand, depth + 1);
    return quarter;
  });
}

export type PiecePlacer = (piece: Piece, present: boolean) => void;

/**
 * Gives the function that adds or removes a piece. It starts where the way to the last piece
 * forks, which for one survey's features is far down the tree. Pruning makes it unusable.
 */
export function createPlacer(root: PieceTree): PiecePlacer {
  const way = [root];
  let lastDepth = 0;
  let lastColumn = 0;
  let lastRow = 0;
  return (piece, present) => {
    const column = (piece.x * CELLS) | 0;
    const row = piece.y < 1 ? (piece.y * CELLS) | 0 : CELLS - 1;
    const shared = clz32((column ^ lastColumn) | (row ^ lastRow)) - (32 - MAX_DEPTH);
    let depth = shared < lastDepth ? shared : lastDepth;
    // Only above a node that is out of date is every crowd sure to be out of date too.
    if (way[depth]!.crowd !== undefined) depth = 0;
    let node = way[depth]!;
    node.crowd = undefined;
    for (let quarters = node.quarters; quarters; quarters = node.quarters) {
      const bit = MAX_DEPTH - ++depth;
      node =
        way[depth] =
        quarters[((column >> bit) & 1) | (((row >> bit) & 1) << 1)] ??=
          createTree();
      node.crowd = undefined;
    }
    lastDepth = depth;
    lastColumn = column;
    lastRow = row;
    const pieces = node.pieces!;
    if (!present) {
      node.pieces = pieces.filter((other) => other !== piece);
    } else if (pieces.push(piece) > LEAF_PIECES && depth < MAX_DEPTH) {
      split(node, pieces, depth);
    }
  };
}

/** Removes every piece that matches, and the nodes that this empties. Says if anything changed. */
export function pruneTree(node: PieceTree, isGone: (piece: Piece) => boolean): boolean {
  const { pieces, quarters } = node;
  let changed = false;
  if (pieces?.some(isGone)) {
    node.pieces = pieces.filter((piece) => !isGone(piece));
    changed = true;
  }
  quarters?.forEach((quarter, at) => {
    if (!quarter || !pruneTree(quarter, isGone)) return;
    changed = true;
    if (quarter.pieces?.length === 0) quarters[at] = undefined;
  });
  if (changed && quarters?.every((quarter) => !quarter)) Object.assign(node, createTree());
  if (changed) node.crowd = undefined;
  return changed;
}

export function crowdOfTree(node: PieceTree): Crowd | null {
  if (node.crowd !== undefined) return node.crowd;
  const members: (Crowd | Piece)[] = node.pieces?.slice() ?? [];
  for (let at = 0; node.quarters && at < 4; at++) {
    const quarter = node.quarters[at];
    const crowd = quarter && crowdOfTree(quarter);
    if (crowd) members.push(crowd);
  }
  return (node.crowd = members.length > 0 ? gatherCrowd(members) : null);
}

/** Adds the pieces in view to `found`. Gives up, and returns false, once it holds over `limit`. */
export function findPieces(
  node: PieceTree,
  view: WorldBox,
  found: (Crowd | Piece)[],
  limit: number,
): boolean {
  const crowd = crowdOfTree(node);
  if (!crowd || !boxesMeet(crowd, view)) return true;
  const { pieces, quarters } = node;
  for (let at = 0; pieces && at < pieces.length; at++) {
    if (boxesMeet(pieces[at]!, view) && found.push(pieces[at]!) > limit) return false;
  }
  return !quarters || quarters.every((part) => !part || findPieces(part, view, found, limit));
}

/** Adds what is in view to `found`: a crowd for each cell `depth` levels down, or single pieces. */
export function findCrowds(
  node: PieceTree,
  view: WorldBox,
  depth: number,
  found: (Crowd | Piece)[],
): (Crowd | Piece)[] {
  const crowd = crowdOfTree(node);
  if (!crowd || !boxesMeet(crowd, view)) return found;
  const { pieces, quarters } = node;
  if (depth <= 0 || (pieces && pieces.length > LEAF_PIECES)) {
    found.push(crowd);
  } else if (!quarters) {
    findPieces(node, view, found, Infinity);
  } else {
    for (let at = 0; at < 4; at++) {
      if (quarters[at]) findCrowds(quarters[at]!, view, depth - 1, found);
    }
  }
  return found;
}
