import { kindOfGeometry } from '@core/model/geometry';
import type { Sketch } from '@core/scene/sceneTypes';
import type { ConflictChoice, ConflictView } from '@core/sync/backupViews';

export type SideName = 'local' | 'remote';

export const SIDE_NAMES: SideName[] = ['local', 'remote'];

const DROPPED_SIDE: Partial<Record<ConflictChoice, SideName>> = {
  keepLocal: 'remote',
  keepRemote: 'local',
};

/**
 * What each side touched, in that side's `#RRGGBB` colour. Once a choice is picked, only the
 * changes that it would keep.
 */
export function sketchConflict(
  view: ConflictView,
  choice: ConflictChoice | null,
  colors: Record<SideName, string>,
): Sketch[] {
  return SIDE_NAMES.filter((side) => !choice || DROPPED_SIDE[choice] !== side).flatMap((side) =>
    (view[side].changes?.listed ?? []).map(({ id, name, geometry, change }) => {
      const seeThrough = change === 'removed' || kindOfGeometry(geometry) === 'polygon';
      return {
        key: `${side}:${id}`,
        name,
        geometry,
        color: colors[side] + (seeThrough ? '66' : 'FF'),
        dashed: change === 'removed',
      };
    }),
  );
}
