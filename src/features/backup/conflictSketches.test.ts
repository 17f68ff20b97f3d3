import { partFromTuples } from '@core/model/geometry';
import type { ConflictSide, ConflictView } from '@core/sync/backupViews';
import type { FeatureChange } from '@core/sync/conflictSummary';

import { sketchConflict } from './conflictSketches';

function sideWith(change: FeatureChange['change']): ConflictSide {
  const geometry = [partFromTuples('point', [[25, 54]])];
  const listed = [{ id: 'oak', name: 'Oak', color: '#000000FF', geometry, change, fields: [] }];
  return { changes: { listed } } as unknown as ConflictSide;
}

const view = { local: sideWith('changed'), remote: sideWith('removed') } as ConflictView;
const LOCAL = { key: 'local:oak', color: '#0000FFFF', dashed: false };
const REMOTE = { key: 'remote:oak', color: '#FF880066', dashed: true };

it.each([
  [null, [LOCAL, REMOTE]],
  ['keepLocal', [LOCAL]],
  ['keepRemote', [REMOTE]],
  ['mergeBoth', [LOCAL, REMOTE]],
] as const)('with the choice %s, draws the changes that stay', (choice, expected) => {
  const colors = { local: '#0000FF', remote: '#FF8800' };
  expect(sketchConflict(view, choice, colors)).toMatchObject(expected);
});
