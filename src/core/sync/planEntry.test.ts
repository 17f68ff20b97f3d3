import type { Manifest } from '../backupApi/manifest';
import { stateOf } from './entryState';
import { planEntry } from './planEntry';

const base: Manifest = {
  version: 1,
  rev: 'r1',
  name: 'Plot',
  parentId: null,
  format: 'kml',
  deleted: false,
  parts: { 'doc.kml': 'a' },
};
const ours = { parts: { 'doc.kml': 'b' } };
const theirs = { parts: { 'doc.kml': 'c' } };
const gone = { deleted: true, parts: {} };

type Change = Partial<Manifest>;

function plan(local: Change, remote: Change | null, from: Manifest | null = base) {
  return planEntry({
    local: stateOf({ ...(from ?? base), ...local }),
    base: from,
    remote: remote && { ...(from ?? base), rev: 'r2', ...remote },
  });
}

test.each<[string, Change, Change | null, string]>([
  ['nothing changed', {}, {}, 'adopt'],
  ['only the phone changed', ours, {}, 'upload'],
  ['only the server changed', {}, theirs, 'download'],
  ['both made the same change', ours, ours, 'adopt'],
  ['both changed the content', ours, theirs, 'conflict'],
  ['the phone deleted', gone, {}, 'deleteRemote'],
  ['the server deleted', {}, gone, 'deleteLocal'],
  ['both deleted', gone, gone, 'adopt'],
  ['the phone deleted what the server edited', gone, theirs, 'conflict'],
  ['the phone deleted what the server moved', gone, { parentId: 'f' }, 'conflict'],
  ['the server deleted what the phone edited', ours, gone, 'conflict'],
  ['the server deleted what the phone renamed', { name: 'New' }, gone, 'conflict'],
  ['the server lacks the file', {}, null, 'upload'],
  ['the server lacks a deleted file', gone, null, 'adopt'],
  ['a newer app wrote the head', ours, { version: 2 }, 'tooNew'],
])('where %s, the plan fits', (_title, local, remote, action) => {
  expect(plan(local, remote).action).toBe(action);
});

test.each<[string, Change, Change, string]>([
  ['a new phone downloads', gone, {}, 'download'],
  ['equal files are adopted', {}, {}, 'adopt'],
  ['different files conflict', ours, theirs, 'conflict'],
  ['a tombstone deletes nothing', {}, gone, 'conflict'],
])('without a base, %s', (_title, local, remote, action) => {
  expect(plan(local, remote, null).action).toBe(action);
});

test("one side's rename and move combine with the other's edit", () => {
  const placement = { name: 'New', parentId: 'f' };
  expect(plan(placement, theirs)).toMatchObject({
    target: { ...placement, ...theirs },
    overruled: [],
  });
  expect(plan(ours, placement)).toMatchObject({ target: { ...placement, ...ours }, overruled: [] });
});

test("where names or places clash, the server's stand and the plan says so", () => {
  expect(plan({ name: 'A', parentId: 'a' }, { name: 'B', parentId: 'b' })).toMatchObject({
    target: { name: 'B', parentId: 'b' },
    overruled: ['name', 'place'],
  });
});

test("a folder's rename beats its deletion without asking", () => {
  const folder: Manifest = { ...base, format: 'folder', parts: {} };
  expect(plan(gone, { name: 'New' }, folder).action).toBe('download');
  expect(plan({ name: 'New' }, gone, folder).action).toBe('upload');
});
