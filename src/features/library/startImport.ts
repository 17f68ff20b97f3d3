import { create } from 'zustand';

import {
  importChosenFiles,
  importReceivedFile,
  importText,
  type ImportOutcome,
} from '@state/importActions';
import { attempt, showNotice } from '@state/noticeStore';
import { loadPreferences } from '@state/preferencesStore';
import { i18n } from '@ui/i18n';

import { openFileOnMap } from './goToMap';
import { writeSampleSurvey } from './sampleSurvey';

/** Results that need reading. They stay until the user closes them. */
export const useImportReport = create<{ outcomes: ImportOutcome[] }>(() => ({ outcomes: [] }));

/** One file that was drawn in full needs only a notice. */
async function announce(importing: () => Promise<ImportOutcome[]>): Promise<void> {
  const outcomes = (await attempt(importing)) ?? [];
  const only = outcomes.length === 1 ? outcomes[0] : undefined;
  if (only && 'file' in only && !Object.values(only.undrawn).some(Boolean)) {
    const { id, name, featureCount } = only.file;
    showNotice('library:imported.notice', {
      values: { name, count: featureCount },
      action: { label: 'library:show', run: () => openFileOnMap(id) },
    });
  } else {
    useImportReport.setState((report) => ({ outcomes: [...report.outcomes, ...outcomes] }));
  }
}

export function importFromPicker(folderId: string | null): Promise<void> {
  return announce(() => importChosenFiles(folderId));
}

export function importSample(folderId: string | null): Promise<void> {
  return announce(() => importText(i18n.t('library:sample.name'), writeSampleSurvey(), folderId));
}

/**
 * "Open with" arrives as a link that is no route. The import starts here and the Library shows its
 * progress. Nothing is awaited, because the router holds the launch screen until this returns.
 */
export function redirectOpenedFile({ path }: { path: string }): string {
  if (!/^(content|file):\/\//i.test(path)) return path;
  void announce(async () => {
    await loadPreferences();
    return importReceivedFile(path, i18n.t('library:received'));
  });
  return '/library';
}
