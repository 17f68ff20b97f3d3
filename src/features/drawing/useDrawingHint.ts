import { useTranslation } from 'react-i18next';

import {
  countMissingVertices,
  findExtension,
  FEWEST_VERTICES,
  isWaypoint,
  type ShapeDraft,
} from '@core/drawing/shapeDraft';
import { countVertices } from '@core/model/geometry';
import { useDrawStore } from '@state/drawStore';

/** One line that says what can be done next. */
export function useDrawingHint(draft: ShapeDraft): string {
  const { t } = useTranslation('drawing');
  const selected = useDrawStore((state) => state.selected);
  const thinned = useDrawStore((state) => state.layout?.thinned);
  const { geometry, purpose } = draft;
  const missing = countMissingVertices(draft);

  if (isWaypoint(geometry)) return t(missing > 0 ? 'hint.place' : 'hint.nudge');
  if (selected) {
    if (findExtension(geometry, selected)) return t('hint.extend');
    const total = countVertices(geometry[selected.part]!.run);
    return t('hint.selected', { number: selected.index + 1, total });
  }
  if (missing === FEWEST_VERTICES[geometry[0]!.kind]) return t('hint.start');
  if (missing > 0) return t('hint.more', { count: missing });
  if (thinned) return t('hint.zoomIn');
  return t(purpose.mode === 'reshape' ? 'hint.reshape' : 'hint.draw');
}
