import { create } from 'zustand';

import type { JobOptions } from '@core/async/job';
import { sourceOfBytes } from '@core/bytes/byteSource';
import type { UndrawnCounts } from '@core/document/documentTypes';
import { CancelledError } from '@core/model/appError';
import type { GeoFile } from '@core/model/library';
import { nameFromFileName } from '@core/model/names';
import { chooseDocuments } from '@data/pickers/documents';
import type { PickedDocument } from '@data/pickers/pickerTypes';
import { receiveDocument } from '@data/pickers/receivedDocument';
import { abandonImport, findNamesake, finishImport, stageImport } from '@data/transfer/importFile';

import { changeLibrary } from './libraryContents';
import { attempt } from './noticeStore';
import { runTransfer, updateJob } from './transferJobs';

export type ClashAnswer = 'replace' | 'keepBoth' | 'skip';

export type ImportOutcome =
  { file: GeoFile; undrawn: UndrawnCounts } | { fileName: string; error: unknown };

interface ImportState {
  /** Set while an import waits to hear what to do about a file of the same name. */
  clash: { name: string; answer: (answer: ClashAnswer) => void } | null;
}

export const useImportQuestion = create<ImportState>(() => ({ clash: null }));

async function askAboutClash(name: string): Promise<ClashAnswer> {
  const answer = await new Promise<ClashAnswer>((resolve) =>
    useImportQuestion.setState({ clash: { name, answer: resolve } }),
  );
  useImportQuestion.setState({ clash: null });
  return answer;
}

/** Null if the user skips the file. */
function importOne(
  document: PickedDocument,
  folderId: string | null,
  job: JobOptions,
): Promise<ImportOutcome | null> {
  return changeLibrary(async (library) => {
    const place = { name: nameFromFileName(document.name), folderId };
    const staged = await stageImport(library, document.source, job);
    let file: GeoFile | undefined;
    try {
      if (job.signal?.aborted) throw new CancelledError();
      const replaceId = await findNamesake(library, staged, place);
      const answer = replaceId && (await askAboutClash(place.name));
      if (answer === 'skip') return null;
      const target = replaceId && answer === 'replace' ? { replaceId } : place;
      file = await finishImport(library, staged, target);
      return { file, undrawn: staged.undrawn };
    } finally {
      if (!file) await abandonImport(library, staged);
    }
  });
}

/** A file that fails does not stop the rest. Cancelling does, and keeps those already imported. */
async function importAll(
  documents: readonly PickedDocument[],
  folderId: string | null,
): Promise<ImportOutcome[]> {
  const outcomes: ImportOutcome[] = [];
  const total = documents.length;
  await runTransfer('import', documents[0]?.name ?? '', async (job) => {
    for (const [index, document] of documents.entries()) {
      const step = total > 1 ? { number: index + 1, total } : undefined;
      updateJob({ name: document.name, step, fraction: 0 });
      const outcome = await importOne(document, folderId, job).catch((error: unknown) => {
        if (error instanceof CancelledError) throw error;
        return { fileName: document.name, error };
      });
      if (outcome) outcomes.push(outcome);
    }
  });
  for (const { discard } of documents) await attempt(discard);
  return outcomes;
}

export async function importChosenFiles(folderId: string | null): Promise<ImportOutcome[]> {
  return importAll(await chooseDocuments(), folderId);
}

export function importText(
  name: string,
  text: string,
  folderId: string | null,
): Promise<ImportOutcome[]> {
  const source = sourceOfBytes(new TextEncoder().encode(text));
  return importAll([{ name, source, discard: () => undefined }], folderId);
}

/** Needs no screen, and waits for the library to open, so it may run first thing at launch. */
export async function importReceivedFile(
  uri: string,
  fallbackName: string,
): Promise<ImportOutcome[]> {
  return importAll([await receiveDocument(uri, fallbackName)], null);
}
