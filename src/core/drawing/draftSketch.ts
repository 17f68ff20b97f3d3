import { COLOR_PRESETS, colorForKind } from '../detail/featureColor';
import type { FeatureContent } from '../model/feature';
import {
  STRIDE,
  countVertices,
  kindOfGeometry,
  type FeatureKind,
  type GeometryPart,
} from '../model/geometry';
import type { Sketch } from '../scene/sceneTypes';
import { FEWEST_VERTICES, type ShapeDraft } from './shapeDraft';
import type { ShapeEdit } from './shapeEdits';

/** No base map and no preset uses it, so the shape being edited stands out from saved ones. */
export const DRAFT_COLOR = '#D6186B';
export const HANDLE_FILL = '#FFFFFF';
const FAINT = '24';

const FIRST_COLORS: Record<FeatureKind, string> = {
  point: COLOR_PRESETS.red,
  line: COLOR_PRESETS.blue,
  polygon: COLOR_PRESETS.purple,
};

function lineOf(first: Float64Array, second = first.subarray(0, 0)): GeometryPart {
  const xyz = new Float64Array(first.length + second.length);
  xyz.set(first);
  xyz.set(second, first.length);
  return { kind: 'line', run: { xyz, times: null }, holes: [] };
}

/** The part without the edges that a drag replaces: those are drawn above the map meanwhile. */
function cutOpen({ kind, run: { xyz }, holes }: GeometryPart, drag: ShapeEdit): GeometryPart[] {
  const head = xyz.subarray(0, drag.index * STRIDE);
  const tail = xyz.subarray((drag.before ? drag.index + 1 : drag.index) * STRIDE);
  if (kind !== 'polygon') return [lineOf(head), lineOf(tail)];
  return [
    lineOf(tail, head),
    ...holes.map((hole) => lineOf(hole.xyz, hole.xyz.subarray(0, STRIDE))),
  ];
}

/** What the map draws. A polygon shows as a line until its third vertex. */
export function sketchDraft({ geometry, purpose }: ShapeDraft, drag: ShapeEdit | null): Sketch[] {
  const parts = geometry
    .flatMap((part, index) => (index === drag?.part ? cutOpen(part, drag) : part))
    .filter(({ kind, run }) => countVertices(run) >= (kind === 'point' ? 1 : FEWEST_VERTICES.line))
    .map((part) =>
      part.kind === 'polygon' && countVertices(part.run) < FEWEST_VERTICES.polygon
        ? { ...part, kind: 'line' as const }
        : part,
    );
  if (parts.length === 0) return [];
  const iconId = purpose.mode === 'reshape' ? purpose.content.iconId : null;
  const dashed = purpose.mode === 'measure';
  const color = DRAFT_COLOR + (kindOfGeometry(parts) === 'polygon' ? FAINT : 'FF');
  return [{ key: 'draft', geometry: parts, color, iconId, dashed }];
}

/** The feature that a draft becomes. An edited one keeps all that it had. */
export function contentOfDraft({ geometry, purpose }: ShapeDraft, name: string): FeatureContent {
  if (purpose.mode === 'reshape') return { ...purpose.content, name, geometry };
  const kind = kindOfGeometry(geometry);
  const color = colorForKind(FIRST_COLORS[kind], kind);
  return { name, description: '', geometry, color, iconId: null, meta: {}, photos: [] };
}
