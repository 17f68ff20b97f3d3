import { countFilesWithin, orderByName, traceFolderPath } from './folderViews';

const FOLDERS = [
  { id: 'inner', parentId: 'outer' },
  { id: 'outer', parentId: null },
  { id: 'bare', parentId: 'outer' },
];

it('traces the path from the top down', () => {
  expect(traceFolderPath(FOLDERS, 'inner').map(({ id }) => id)).toEqual(['outer', 'inner']);
  expect([traceFolderPath(FOLDERS, null), traceFolderPath(FOLDERS, 'gone')]).toEqual([[], []]);
});

it('counts the files of subfolders towards their parents', () => {
  const files = ['inner', 'inner', 'outer', null].map((folderId) => ({ folderId }));
  expect(Object.fromEntries(countFilesWithin(FOLDERS, files))).toEqual({ inner: 2, outer: 3 });
});

it('orders names as the language does, and numbers by size', () => {
  const named = ['Plot 10', 'Zebra', 'Ąžuolas', 'plot 2'].map((name) => ({ name }));
  expect(orderByName(named, 'lt').map(({ name }) => name)).toEqual([
    'Ąžuolas',
    'plot 2',
    'Plot 10',
    'Zebra',
  ]);
});
