import { emptyShape, openDraft, recordEdit, undoEdit } from '@core/drawing/shapeDraft';
import { planMove, planRemove } from '@core/drawing/shapeEdits';
import { ringThrough, windingTrack, withHole } from '@core/geometry/testing/shapes';

import { memoryBlobs, openTestLibrary, sampleContent } from '../testing/testLibrary';
import { clearDraftRows, readDraftRows, writeDraftRows } from './draftRows';

const { geometry: _unused, ...content } = sampleContent({ name: `O'Hara "5"` });
const shape = [
  ...windingTrack(5),
  withHole(ringThrough(0, 0, 4, 0, 4, 4), ringThrough(2, 1, 3, 1, 3, 2)),
];
const opened = openDraft({ mode: 'reshape', ref: { fileId: 'f', id: 'a' }, content }, shape);
const moved = recordEdit(opened, planMove(shape, { part: 1, index: 0 }, { lon: -1, lat: -1 }));
const edited = undoEdit(recordEdit(moved, planRemove(moved.geometry, { part: 0, index: 2 })));

describe('the stored draft', () => {
  it('comes back with its holes, times, and steps to undo and redo', async () => {
    const { db } = await openTestLibrary();
    await writeDraftRows(db, opened, null);
    await writeDraftRows(db, edited, opened);
    expect(await readDraftRows(db)).toEqual(edited);
  });

  it('writes the shape once, however many steps follow', async () => {
    const { db } = await openTestLibrary();
    await writeDraftRows(db, opened, null);
    const run = jest.spyOn(db, 'run');
    await writeDraftRows(db, edited, opened);
    expect(run.mock.calls.map(([statement]) => statement)).toEqual([
      expect.stringContaining('draft_history'),
    ]);
  });

  it('keeps the images of its feature from the sweep, until it is cleared', async () => {
    const stored = new Map(['photo', 'icon', 'stray'].map((hash) => [hash, new Uint8Array()]));
    const { db, sweep } = await openTestLibrary({ blobs: memoryBlobs(stored) });
    const photos = [{ blob: 'photo', width: 1, height: 1, takenAt: null }];
    const purpose = {
      ...opened.purpose,
      content: { ...content, photos, iconId: 'image:icon' as const },
    };
    await writeDraftRows(db, { ...opened, purpose }, null);
    await sweep();
    expect([...stored.keys()]).toEqual(['photo', 'icon']);
    await clearDraftRows(db);
    await sweep();
    expect(stored.size).toBe(0);
  });

  it('gives way to the next draft, and can be cleared', async () => {
    const { db } = await openTestLibrary();
    const next = openDraft({ mode: 'create', name: '' }, emptyShape('line'));
    await writeDraftRows(db, edited, null);
    await writeDraftRows(db, next, edited);
    expect(await readDraftRows(db)).toEqual(next);
    await clearDraftRows(db);
    expect(await readDraftRows(db)).toBeNull();
  });
});
