import { COLOR_PRESETS, colorForKind } from '../detail/featureColor';
import type { FeatureContent } from '../model/feature';
import { countVertices, kindOfGeometry, type FeatureKind } from '../model/geometry';
import type { Sketch } from '../scene/sceneTypes';
import { FEWEST_VERTICES, type ShapeDraft } from './shapeDraft';

/** No base map and no preset uses it, so the shape being edited stands out from saved ones. */
export const DRAFT_COLOR = '#D6186B';
export const HANDLE_FILL = '#FFFFFF';
const FAINT = '33';

const FIRST_COLORS: Record<FeatureKind, string> = {
  point: COLOR_PRESETS.red,
  line: COLOR_PRESETS.blue,
  polygon: COLOR_PRESETS.purple,
};

/** What the map draws. A polygon shows as a line until its third vertex. */
export function sketchDraft({ geometry, purpose }: ShapeDraft): Sketch[] {
  const parts = geometry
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
