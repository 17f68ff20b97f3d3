import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import {
  countFilesWithin,
  isFile,
  orderByName,
  type LibraryEntry,
} from '@core/folders/folderViews';
import type { GeoFile } from '@core/model/library';
import { useLibrary } from '@state/libraryContents';
import { ActionButton, EmptyState, KeepClear } from '@ui/kit';
import { radius, spacing, useAppTheme } from '@ui/theme';

import { FileCard } from './FileCard';
import { FolderCard } from './FolderCard';
import type { Panel } from './panelTypes';
import { importFromPicker, importSample } from './startImport';

const FAB_CLEARANCE_DP = 88;

interface Props {
  folderId: string | null;
  /** Null unless files are being selected. */
  selectedIds: readonly string[] | null;
  onOpenFolder: (folderId: string) => void;
  onSelect: (file: GeoFile) => void;
  onPanel: (panel: Panel) => void;
}

export function FolderContents({ folderId, selectedIds, onPanel, ...on }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors } = useAppTheme();
  const { folders, files } = useLibrary();
  const fileCounts = useMemo(() => countFilesWithin(folders, files), [folders, files]);
  const entries = useMemo((): LibraryEntry[] => {
    const ownFolders = folders.filter((folder) => folder.parentId === folderId);
    const ownFiles = files.filter((file) => file.folderId === folderId);
    return [...orderByName(ownFolders, i18n.language), ...orderByName(ownFiles, i18n.language)];
  }, [folders, files, folderId, i18n.language]);
  const startImport = (): Promise<void> => importFromPicker(folderId);

  function renderEntry({ item: entry }: { item: LibraryEntry }): ReactElement {
    const showOptions = (): void => onPanel({ kind: 'options', entry });
    return isFile(entry) ? (
      <FileCard
        file={entry}
        checked={selectedIds?.includes(entry.id)}
        onSelect={() => on.onSelect(entry)}
        onOptions={showOptions}
      />
    ) : (
      <FolderCard
        folder={entry}
        fileCount={fileCounts.get(entry.id) ?? 0}
        onOpen={() => on.onOpenFolder(entry.id)}
        onOptions={selectedIds ? undefined : showOptions}
      />
    );
  }

  if (entries.length === 0) {
    return (
      <EmptyState
        icon={folderId ? 'folder-open-outline' : 'map-outline'}
        title={t('library:empty.title')}
        message={t('library:empty.message')}
      >
        <ActionButton
          mode="contained"
          icon="tray-arrow-down"
          label={t('library:import')}
          onPress={startImport}
        />
        <ActionButton
          mode="outlined"
          icon="plus"
          label={t('create')}
          onPress={() => onPanel({ kind: 'newFile' })}
        />
        {files.length === 0 && (
          <>
            <ActionButton
              label={t('library:empty.sample')}
              onPress={() => importSample(folderId)}
            />
            <ActionButton
              label={t('library:empty.restore')}
              onPress={() => router.push('/backup')}
            />
          </>
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <FlatList data={entries} renderItem={renderEntry} contentContainerStyle={styles.list} />
      {!selectedIds && (
        <KeepClear style={styles.corner}>
          <FAB
            icon="tray-arrow-down"
            label={t('library:import')}
            color={colors.onPrimary}
            style={[styles.fab, { backgroundColor: colors.primary }]}
            onPress={startImport}
          />
        </KeepClear>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FAB_CLEARANCE_DP },
  corner: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  fab: { borderRadius: radius.pill },
});
