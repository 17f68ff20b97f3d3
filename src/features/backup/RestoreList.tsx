import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { IconAction, ListRow, NoteBox, ProgressRow, type IconName } from '@ui/kit';
import { spacing } from '@ui/theme';

export interface RestoreRow {
  key: string;
  icon: IconName;
  label: string;
  description: string;
  onRestore?: () => void;
}

interface Props {
  note: string;
  rows: RestoreRow[];
  restoring: boolean;
}

export function RestoreList({ note, rows, restoring }: Props): ReactElement {
  const { t } = useTranslation('backup');
  return (
    <>
      {restoring && (
        <View style={styles.inset}>
          <ProgressRow label={t('restore.working')} />
        </View>
      )}
      <FlatList
        data={rows}
        extraData={restoring}
        ListHeaderComponent={<NoteBox text={note} style={styles.inset} />}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { key: _key, onRestore, ...row } }) => (
          <ListRow
            {...row}
            trailing={
              onRestore && (
                <IconAction
                  icon="backup-restore"
                  label={t('restore.named', { name: row.label })}
                  disabled={restoring}
                  onPress={onRestore}
                />
              )
            }
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
