import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { isFile, orderByName, traceFolderPath, type LibraryEntry } from '@core/folders/folderViews';
import { moveEntry } from '@state/libraryActions';
import { useLibrary } from '@state/libraryContents';
import { attempt, showNotice } from '@state/noticeStore';
import { ActionButton, BottomSheet, ListRow } from '@ui/kit';
import { spacing, useAppTheme } from '@ui/theme';

import { Breadcrumb } from './Breadcrumb';

/** Fixed, so that the breadcrumb stays under the thumb from one folder to the next. */
const LIST_HEIGHT_DP = 240;

interface Props {
  entry: LibraryEntry;
  onDismiss: () => void;
}

export function MoveSheet({ entry, onDismiss }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors } = useAppTheme();
  const folders = useLibrary((library) => library.folders);
  const homeId = isFile(entry) ? entry.folderId : entry.parentId;
  const [targetId, setTargetId] = useState(homeId);
  const path = traceFolderPath(folders, targetId);
  // Leaving out the folder itself also keeps its subfolders out of reach.
  const inside = folders.filter(({ id, parentId }) => parentId === targetId && id !== entry.id);

  async function move(): Promise<void> {
    await moveEntry(entry, targetId);
    onDismiss();
    showNotice('library:move.done', { values: { name: path.at(-1)?.name ?? t('library:title') } });
  }

  return (
    <BottomSheet
      title={t('library:move.title', { name: entry.name })}
      scroll={false}
      onDismiss={onDismiss}
    >
      <Breadcrumb path={path} onOpen={setTargetId} />
      <Divider />
      <FlatList
        style={styles.list}
        data={orderByName(inside, i18n.language)}
        renderItem={({ item: { id, name } }) => (
          <ListRow
            icon="folder"
            label={name}
            endIcon="chevron-right"
            onPress={() => setTargetId(id)}
          />
        )}
        ListEmptyComponent={
          <Text variant="bodyMedium" style={[styles.empty, { color: colors.onSurfaceVariant }]}>
            {t('library:move.noFolders')}
          </Text>
        }
      />
      <ActionButton
        mode="contained"
        label={t('library:move.here')}
        disabled={targetId === homeId}
        onPress={() => attempt(move)}
        style={styles.button}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { height: LIST_HEIGHT_DP, flexGrow: 0 },
  empty: { padding: spacing.xl, textAlign: 'center' },
  button: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
