import { lineThrough, pointAt } from '@core/geometry/testing/shapes';
import { readDraftRows } from '@data/drawing/draftRows';
import { addFeature, deleteFeature, updateFeature } from '@data/library/featureActions';
import { listFeatures, readFeature } from '@data/library/featureQueries';
import { addFile, eraseFiles, showFile } from '@data/library/fileActions';
import { findFile } from '@data/library/fileRows';
import type { Library } from '@data/library/libraryHandle';
import { openTestLibrary, sampleContent } from '@data/testing/testLibrary';
import { exportedText, featuresOf, importContent, kmlOf } from '@data/testing/transferHelpers';

import { keepDraft } from './draftKeeper';
import { dragHandle, endDrag, placeWaypointAtFix, pressHandle } from './drawActions';
import { finishDrawing, nameDraft, saveDraftTo } from './drawSaving';
import { closeDraft, editShape, saveWaypointAt, startDrawing, useDrawStore } from './drawStore';
import { useMapViewStore } from './mapViewStore';
import { useNotices } from './noticeStore';
import { locateOrExplain } from './shareLocationStore';

let mockLibrary: Library;
jest.mock('@data/library/appLibrary', () => ({ openAppLibrary: async () => mockLibrary }));
jest.mock('./shareLocationStore', () => ({ locateOrExplain: jest.fn() }));

const VIEW = { center: { lon: 0, lat: 0 }, zoom: 6, width: 400, height: 700 };
const FIX = { lon: 5, lat: 6, elevationM: 120, accuracyM: 4, time: 0 };

const map = () => useMapViewStore.getState();
const shape = () => useDrawStore.getState().draft?.geometry;
const tap = (lon: number, lat: number) => map().tool!.onTap!({ lon, lat });
const vertexHandles = () =>
  useDrawStore.getState().layout!.handles.filter(({ role }) => role === 'vertex');

async function storedDraft() {
  await keepDraft(useDrawStore.getState().draft);
  return readDraftRows(mockLibrary.db);
}

/** Opens the line 1,1 to 2,2 and drags its first vertex to 0,0. */
async function reshapeSavedLine() {
  const file = await addFile(mockLibrary, { name: 'Survey', folderId: null });
  const content = sampleContent({ geometry: [lineThrough(1, 1, 2, 2)], meta: { owner: 'State' } });
  const ref = await addFeature(mockLibrary, file.id, content);
  await editShape(ref);
  const [first] = vertexHandles();
  dragHandle(first!, { x: 200, y: 350 });
  endDrag(first!, true);
  return { file, ref, expected: { ...content, geometry: [lineThrough(0, 0, 2, 2)] } };
}

beforeEach(async () => {
  mockLibrary = await openTestLibrary();
  useNotices.setState({ queue: [] });
  map().reportViewport(VIEW, true);
});
afterEach(closeDraft);

describe('a new shape', () => {
  it('is saved into a hidden file, which then shows, and leaves no draft behind', async () => {
    const file = await addFile(mockLibrary, { name: 'Survey', folderId: null });
    await showFile(mockLibrary, file.id, false);
    await saveWaypointAt({ lon: 1, lat: 2 }, 'Spring');
    nameDraft('  ');
    await saveDraftTo(file, 'Waypoint', jest.fn());
    expect(await listFeatures(mockLibrary, file.id, 0, 9)).toMatchObject([{ name: 'Waypoint' }]);
    expect(await findFile(mockLibrary.db, file.id)).toMatchObject({ visible: true });
    expect(await readDraftRows(mockLibrary.db)).toBeNull();
    expect(map().tool).toBeNull();
  });

  it('stays open and stored when the save fails', async () => {
    await saveWaypointAt({ lon: 1, lat: 2 });
    await expect(saveDraftTo({ id: 'gone', name: '' }, 'A', jest.fn())).rejects.toMatchObject({
      code: 'files:gone',
    });
    expect(shape()).toEqual([pointAt(1, 2)]);
    expect((await storedDraft())?.geometry).toEqual([pointAt(1, 2)]);
  });

  it('is not replaced by another drawing, and returns after another tool', async () => {
    await startDrawing('line');
    tap(1, 1);
    await startDrawing('measure');
    expect(useNotices.getState().queue).toMatchObject([{ key: 'drawing:unfinished' }]);
    map().takeOver({ id: 'other' });
    map().release('other');
    tap(2, 2);
    expect(shape()).toEqual([lineThrough(1, 1, 2, 2)]);
  });

  it('takes the elevation of a fix, but ignores one that arrives after a tap', async () => {
    jest.mocked(locateOrExplain).mockResolvedValue(FIX);
    await startDrawing('waypoint');
    await placeWaypointAtFix();
    expect([...shape()![0]!.run.xyz]).toEqual([5, 6, 120]);
    const late = placeWaypointAtFix();
    tap(1, 1);
    await late;
    expect(shape()).toEqual([pointAt(1, 1)]);
  });
});

it('stores nothing of a measurement', async () => {
  await startDrawing('measure');
  tap(1, 1);
  expect(await storedDraft()).toBeNull();
});

describe('a saved shape', () => {
  it('is hidden while it is edited, and saves its geometry alone', async () => {
    const { ref, expected } = await reshapeSavedLine();
    expect(map().tool?.hiddenFeature).toEqual(ref);
    await updateFeature(mockLibrary, ref, { name: 'Renamed meanwhile' });
    await finishDrawing();
    expect(await readFeature(mockLibrary, ref)).toMatchObject({
      ...expected,
      name: 'Renamed meanwhile',
    });
  });

  it('is made again if it vanished meanwhile', async () => {
    const { ref, expected } = await reshapeSavedLine();
    await deleteFeature(mockLibrary, ref);
    await finishDrawing();
    expect(await readFeature(mockLibrary, ref)).toMatchObject(expected);
  });

  it('goes whole into another file if its own was deleted', async () => {
    const { file, expected } = await reshapeSavedLine();
    await eraseFiles(mockLibrary, [file.id]);
    await finishDrawing();
    expect(useDrawStore.getState().stage).toBe('naming');
    const other = await addFile(mockLibrary, { name: 'Other', folderId: null });
    await saveDraftTo(other, 'Line', jest.fn());
    const [listed] = await listFeatures(mockLibrary, other.id, 0, 9);
    expect(await readFeature(mockLibrary, listed!)).toMatchObject(expected);
  });

  it('leaves its file unedited if nothing was changed', async () => {
    const { file, ref } = await reshapeSavedLine();
    await closeDraft();
    const before = await findFile(mockLibrary.db, file.id);
    await editShape(ref);
    await finishDrawing();
    expect(await findFile(mockLibrary.db, file.id)).toEqual(before);
  });

  it('cannot be opened from a GPX file', async () => {
    const file = await importContent(mockLibrary, '<gpx><wpt lat="1" lon="2"/></gpx>');
    const [waypoint] = await featuresOf(mockLibrary, file.id);
    await expect(editShape(waypoint!)).rejects.toMatchObject({ code: 'files:readOnly' });
    expect(map().tool).toBeNull();
  });

  it('exports with only the edited one of its parts changed', async () => {
    const line = (text: string) => `<LineString><coordinates>${text}</coordinates></LineString>`;
    const kml = (text: string) =>
      kmlOf(
        `<Placemark><MultiGeometry>${line('1.0,1.0,5 1.0,2.0,6')}${line(text)}</MultiGeometry></Placemark>`,
      );
    const file = await importContent(mockLibrary, kml('2,1 2,2'));
    await editShape((await featuresOf(mockLibrary, file.id))[0]!);
    pressHandle(vertexHandles()[3]!);
    tap(3, 3);
    tap(4, 4);
    await finishDrawing();
    expect(await exportedText(mockLibrary, file.id)).toBe(kml('2,1 2,2 3,3 4,4'));
  });

  it('follows one finger at a time, and drops an interrupted drag', async () => {
    const { expected } = await reshapeSavedLine();
    const [first, second] = vertexHandles();
    dragHandle(first!, { x: 10, y: 10 });
    dragHandle(second!, { x: 20, y: 20 });
    endDrag(second!, true);
    endDrag(first!, false);
    expect(shape()).toEqual(expected.geometry);
    expect(useDrawStore.getState().drag).toBeNull();
  });
});
