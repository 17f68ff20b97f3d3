import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { traceFolderPath } from '@core/folders/folderViews';
import type { GeoFile } from '@core/model/library';
import { useLibrary } from '@state/libraryContents';
import { showNotice } from '@state/noticeStore';
import { ActionButton, IconAction, ScreenFrame, useAndroidBack } from '@ui/kit';

import { Breadcrumb } from './Breadcrumb';
import { FolderContents } from './FolderContents';
import { LibraryPanels } from './LibraryPanels';
import type { Panel } from './panelTypes';
import { TransferDialogs } from './TransferDialogs';

export function FileBrowserScreen(): ReactElement {
  const { t } = useTranslation();
  const { folders, files } = useLibrary();
  const [openedId, openFolder] = useState<string | null>(null);
  const [panel, setPanel] = useState<Panel | null>(null);
  // Null unless files are being chosen for a merge. They may lie in different folders.
  const [selection, setSelection] = useState<readonly string[] | null>(null);

  const path = useMemo(() => traceFolderPath(folders, openedId), [folders, openedId]);
  const folder = path.at(-1) ?? null;
  const selectedIds = selection?.filter((id) => files.some((file) => file.id === id)) ?? null;

  const goUp = (): void => openFolder(folder?.parentId ?? null);
  const stopSelecting = (): void => setSelection(null);
  useAndroidBack(selectedIds ? stopSelecting : goUp, selectedIds !== null || folder !== null);

  function toggleSelected({ id, editable }: GeoFile): void {
    if (!editable) return showNotice('library:merge.gpx');
    const others = selectedIds?.filter((other) => other !== id) ?? [];
    setSelection(selectedIds?.includes(id) ? others : [...others, id]);
  }

  const browsingBar = {
    title: folder?.name ?? t('library:title'),
    leading: folder && <IconAction icon="arrow-left" label={t('library:up')} onPress={goUp} />,
    actions: (
      <>
        <IconAction
          icon="folder-plus-outline"
          label={t('library:newFolder')}
          onPress={() => setPanel({ kind: 'newFolder' })}
        />
        <IconAction
          icon="file-plus-outline"
          label={t('library:newFile')}
          onPress={() => setPanel({ kind: 'newFile' })}
        />
        <IconAction
          icon="dots-vertical"
          label={t('library:more')}
          onPress={() => setPanel({ kind: 'more' })}
        />
      </>
    ),
  };
  const selectingBar = selectedIds && {
    title: t('library:merge.selected', { amount: selectedIds.length }),
    subtitle: selectedIds.length < 2 ? t('library:merge.hint') : undefined,
    leading: <IconAction icon="close" label={t('library:merge.stop')} onPress={stopSelecting} />,
    footer: (
      <ActionButton
        mode="contained"
        icon="call-merge"
        label={t('library:merge.action')}
        disabled={selectedIds.length < 2}
        onPress={() => setPanel({ kind: 'merge', fileIds: selectedIds })}
      />
    ),
  };

  return (
    <ScreenFrame tab {...(selectingBar ?? browsingBar)}>
      {folder && <Breadcrumb path={path} onOpen={openFolder} />}
      <FolderContents
        key={folder?.id}
        folderId={folder?.id ?? null}
        selectedIds={selectedIds}
        onOpenFolder={openFolder}
        onSelect={toggleSelected}
        onPanel={setPanel}
      />
      {panel && (
        <LibraryPanels
          panel={panel}
          folder={folder}
          onPanel={setPanel}
          onSelecting={(selecting) => setSelection(selecting ? [] : null)}
        />
      )}
      <TransferDialogs />
    </ScreenFrame>
  );
}
