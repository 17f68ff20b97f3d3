import { pathTo, planRun } from './planRun';
import type { LibraryShape, PlannedStep } from './planRun';

const tree = new Map([
  ['outer', null],
  ['inner', 'outer'],
]);
const shape: LibraryShape = {
  localTree: tree,
  remoteTree: tree,
  localFileCount: 10,
  remoteFileCount: 10,
};

function step(id: string, action: PlannedStep['action'], approved = false): PlannedStep {
  return { id, action, approved, format: tree.has(id) ? 'folder' : 'kml' };
}

function deletions(count: number, action: PlannedStep['action'], approved = false): PlannedStep[] {
  return Array.from({ length: count }, (_, index) => step(`file${index}`, action, approved));
}

test.each([
  ['upload', ['outer', 'inner', 'file']],
  ['download', ['outer', 'inner', 'file']],
  ['deleteLocal', ['file', 'inner', 'outer']],
  ['deleteRemote', ['file', 'inner', 'outer']],
] as const)('%s steps keep the tree valid', (action, order) => {
  const { steps } = planRun(
    ['inner', 'file', 'outer'].map((id) => step(id, action)),
    shape,
  );
  expect(steps.map(({ id }) => id)).toEqual(order);
});

test.each(['deleteLocal', 'deleteRemote'] as const)(
  '%s of most files is held with its folders, while other steps go on',
  (action) => {
    const plan = planRun(
      [...deletions(6, action), step('outer', action), step('x', 'upload')],
      shape,
    );
    expect(plan.steps).toEqual([step('x', 'upload')]);
    expect(plan.held).toEqual([{ action, fileCount: 6, ids: expect.arrayContaining(['outer']) }]);
  },
);

test('half a library, a handful of files and approved deletions need no question', () => {
  expect(planRun(deletions(5, 'deleteLocal'), shape).held).toEqual([]);
  expect(planRun(deletions(4, 'deleteLocal'), { ...shape, localFileCount: 4 }).held).toEqual([]);
  expect(planRun(deletions(10, 'deleteLocal', true), shape).held).toEqual([]);
});

test('a path ends even where the tree shows a cycle', () => {
  expect(pathTo(new Map([...tree, ['outer', 'inner']]), 'inner')).toEqual(['outer', 'inner']);
});
