import { sourceOfBytes } from '@core/bytes/byteSource';
import { listFiles } from '@data/library/fileRows';
import type { Library } from '@data/library/libraryHandle';
import type { PickedDocument } from '@data/pickers/pickerTypes';
import { openTestLibrary } from '@data/testing/testLibrary';

import { importChosenFiles, importText, useImportQuestion } from './importActions';
import { useNotices } from './noticeStore';
import { useTransferJob } from './transferJobs';

let mockLibrary: Library;
let mockPicked: PickedDocument[];
jest.mock('@data/library/appLibrary', () => ({ openAppLibrary: async () => mockLibrary }));
jest.mock('@data/pickers/documents', () => ({ chooseDocuments: async () => mockPicked }));
jest.mock('@data/pickers/receivedDocument', () => ({}));
jest.mock('@data/storedTargetFile', () => ({}));

const GPX = '<gpx version="1.1"><wpt lat="1" lon="2"/></gpx>';

function picked(name: string, content = GPX): PickedDocument {
  return { name, source: sourceOfBytes(Buffer.from(content)), discard: jest.fn() };
}

async function storedNames(): Promise<string[]> {
  return (await listFiles(mockLibrary.db)).map(({ name }) => name);
}

beforeEach(async () => void (mockLibrary = await openTestLibrary()));

it('keeps the files read before a cancel, stops the rest, and removes every temporary copy', async () => {
  mockPicked = [picked('Bad.gpx', '<gpx>'), picked('A.gpx'), picked('B.gpx'), picked('C.gpx')];
  const stop = useTransferJob.subscribe(({ job }) => job?.name === 'B.gpx' && job.cancel());
  const outcomes = await importChosenFiles(null).finally(stop);

  expect(outcomes).toMatchObject([{ fileName: 'Bad.gpx' }, { file: { name: 'A' } }]);
  expect(await storedNames()).toEqual(['A']);
  for (const { discard } of mockPicked) expect(discard).toHaveBeenCalledTimes(1);
  expect([useTransferJob.getState().job, useNotices.getState().queue]).toEqual([null, []]);
});

it('runs imports that arrive together in turn, so that the second sees the first', async () => {
  const asked: string[] = [];
  const stop = useImportQuestion.subscribe(({ clash }) => {
    if (clash) asked.push(clash.name);
    clash?.answer('keepBoth');
  });
  await Promise.all([importText('A.gpx', GPX, null), importText('a.GPX', GPX, null)]).finally(stop);
  expect(asked).toEqual(['a']);
  expect(await storedNames()).toEqual(['A', 'a (2)']);
});

it('leaves no stored features behind when the folder was deleted meanwhile', async () => {
  expect(await importText('A.gpx', GPX, 'gone')).toMatchObject([{ error: { code: 'files:gone' } }]);
  await mockLibrary.sweep();
  expect(await mockLibrary.db.all('SELECT key FROM features')).toEqual([]);
});
