import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFile } from '@core/folders/folderViews';
import type { LibraryFolder } from '@core/model/library';
import { mergeIntoNewFile } from '@state/copyActions';
import { addEmptyFile, addFolder, renameEntry } from '@state/libraryActions';

import { DeleteEntryDialog } from './DeleteEntryDialog';
import { ExportSheet } from './ExportSheet';
import { MoveSheet } from './MoveSheet';
import { NamePrompt } from './NamePrompt';
import { FileOptions, FolderOptions, LibraryOptions } from './OptionSheets';
import type { Panel } from './panelTypes';

interface Props {
  panel: Panel;
  /** The folder on screen. */
  folder: LibraryFolder | null;
  onPanel: (panel: Panel | null) => void;
  onSelecting: (selecting: boolean) => void;
}

export function LibraryPanels({ panel, folder, onPanel, onSelecting }: Props): ReactElement {
  const { t } = useTranslation();
  const folderId = folder?.id ?? null;
  const close = (): void => onPanel(null);

  switch (panel.kind) {
    case 'more':
      return <LibraryOptions folder={folder} onMerge={() => onSelecting(true)} onDismiss={close} />;
    case 'options':
      return isFile(panel.entry) ? (
        <FileOptions file={panel.entry} onPanel={onPanel} />
      ) : (
        <FolderOptions folder={panel.entry} onPanel={onPanel} />
      );
    case 'newFolder':
    case 'newFile':
      return (
        <NamePrompt
          title={t(`library:${panel.kind}`)}
          confirmLabel={t('create')}
          onSubmit={(name) => (panel.kind === 'newFile' ? addEmptyFile : addFolder)(folderId, name)}
          onDismiss={close}
        />
      );
    case 'rename':
      return (
        <NamePrompt
          title={t('library:actions.rename')}
          initialValue={panel.entry.name}
          confirmLabel={t('save')}
          onSubmit={(name) => renameEntry(panel.entry, name)}
          onDismiss={close}
        />
      );
    case 'merge':
      return (
        <NamePrompt
          title={t('library:actions.mergeFiles')}
          message={t('library:merge.message')}
          initialValue={t('library:merge.defaultName')}
          confirmLabel={t('library:merge.action')}
          onSubmit={(name) => {
            // The job has its own dialog. After a failure the files stay selected.
            void mergeIntoNewFile(panel.fileIds, folderId, name).then(
              (done) => done && onSelecting(false),
            );
          }}
          onDismiss={close}
        />
      );
    case 'move':
      return <MoveSheet entry={panel.entry} onDismiss={close} />;
    case 'delete':
      return <DeleteEntryDialog entry={panel.entry} onDismiss={close} />;
    case 'export':
      return <ExportSheet file={panel.file} destination={panel.destination} onDismiss={close} />;
  }
}
