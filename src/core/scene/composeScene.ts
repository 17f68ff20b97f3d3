import { wrapLongitude } from '../geometry/longitude';
import type { LonLat } from '../model/geometry';
import { boxesMeet, boxOfView, offsetX } from './box';
import type { Spot } from './clusters';
import { isCrowd } from './crowd';
import { placeLabels } from './labels';
import { layOutScene, steppedZoom, type SceneLayout } from './layout';
import { solidColor } from './paint';
import { keyOfPiece, type Piece, type Subject } from './piece';
import type { SceneIndex } from './sceneIndex';
import type { MapScene, SceneCluster, SceneMarker } from './sceneTypes';
import { drawShapes, type DrawnShape } from './shapes';
import { latOfWorldY, lonOfWorldX, worldDp, type Viewport } from './viewport';

export interface SceneBudget {
  /** Markers, clusters and shapes together. */
  items: number;
  vertices: number;
}

export const SCENE_BUDGET: SceneBudget = { items: 300, vertices: 30_000 };

export interface ComposedScene extends MapScene {
  layout: SceneLayout;
  drawn: ReadonlyMap<Piece, DrawnShape>;
  vertexCount: number;
  /** Features on screen, whether drawn or counted in a cluster. */
  featureCount: number;
}

/** Rounding undoes the projection's noise, so that a marker reports the digits that it was given. */
function positionOfSpot({ x, y }: Spot): LonLat {
  const round = (degrees: number) => Math.round(degrees * 1e10) / 1e10;
  return { lon: round(wrapLongitude(lonOfWorldX(x))), lat: round(latOfWorldY(y)) };
}

/** The piece whose marker stands at the spot. A track's tiny segments share one. Null for a cluster. */
export function pieceOfSpot({ member }: Spot): Piece | null {
  if (!isCrowd(member)) return member;
  return member.pieceCount === 1 || (member.subject && member.first.traces) ? member.first : null;
}

function countFeatures({ shapes, spots }: SceneLayout, viewport: Viewport): number {
  const screen = boxOfView(viewport);
  const subjects = new Set<Subject>();
  const loose: Piece[] = shapes.filter((piece) => boxesMeet(piece, screen));
  let count = 0;
  for (const { x, y, member } of spots) {
    if (!boxesMeet({ x, y, halfWidth: 0, halfHeight: 0 }, screen)) continue;
    if (isCrowd(member)) count += member.featureCount;
    else loose.push(member);
  }
  for (const { subject, index } of loose) {
    // A first piece that is on screen does the counting, wherever it ended up.
    if (index === 0 || !boxesMeet(subject.pieces[0]!, screen)) subjects.add(subject);
  }
  return count + subjects.size;
}

/** Swaps each item for its twin in the last scene, so that views can skip what has not changed. */
function reuse<Item extends { key: string; position: LonLat }>(
  items: Item[],
  previous: readonly Item[] = [],
  fields: readonly (keyof Item)[],
): Item[] {
  const byKey = new Map<string, Item>();
  previous.forEach((item) => byKey.set(item.key, item));
  return items.map((item) => {
    const old = byKey.get(item.key);
    const same =
      old?.position.lon === item.position.lon &&
      old.position.lat === item.position.lat &&
      fields.every((field) => old[field] === item[field]);
    return same ? old : item;
  });
}

/** What to draw of the index for one viewport. `previous` only saves work, and is `selected` alike. */
export function composeScene(
  index: SceneIndex,
  viewport: Viewport,
  previous?: ComposedScene | null,
  budget = SCENE_BUDGET,
  selected = false,
): ComposedScene {
  const layout = layOutScene(index, viewport, budget.items);
  const drawn = drawShapes(layout.shapes, viewport, budget.vertices, selected, previous?.drawn);
  const scale = worldDp(steppedZoom(viewport.zoom));
  const centreX = boxOfView(viewport).x;
  const pieces = layout.spots.map(pieceOfSpot);
  const labelled = placeLabels(
    layout.spots.map(({ x, y }, at) => ({
      x: offsetX(x, centreX) * scale,
      y: y * scale,
      name: pieces[at]?.subject.name ?? '',
    })),
  );

  const markers: SceneMarker[] = [];
  const clusters: SceneCluster[] = [];
  layout.spots.forEach((spot, at) => {
    const { member } = spot;
    const piece = pieces[at];
    const position = positionOfSpot(spot);
    if (piece) {
      const { color, iconId, name } = piece.subject;
      const { kind } = piece;
      const key = keyOfPiece(piece);
      markers.push({
        key,
        position,
        kind,
        color: solidColor(color),
        iconId,
        name,
        labelled: labelled[at]!,
        selected,
      });
    } else if (isCrowd(member)) {
      clusters.push({
        key: `cluster/${keyOfPiece(member.first)}`,
        position,
        count: member.featureCount > 1 ? member.featureCount : member.pieceCount,
        color: member.color && solidColor(member.color),
      });
    }
  });

  let vertexCount = 0;
  drawn.forEach((shape) => (vertexCount += shape.vertexCount));
  return {
    shapes: layout.shapes.map((piece) => drawn.get(piece)!.shape),
    markers: reuse(markers, previous?.markers, [
      'kind',
      'color',
      'iconId',
      'name',
      'labelled',
      'selected',
    ]),
    clusters: reuse(clusters, previous?.clusters, ['count', 'color']),
    layout,
    drawn,
    vertexCount,
    featureCount: countFeatures(layout, viewport),
  };
}
