import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { CustomIcon } from '@core/model/library';
import { StoredImage } from '@features/library/StoredImage';
import { useLibrary } from '@state/libraryContents';
import { attempt } from '@state/noticeStore';
import { loadIconUses, removeIcon, uploadIcon } from '@state/ownIcons';
import { ActionButton, ConfirmDialog, EmptyState, IconAction, ListRow, ScreenFrame } from '@ui/kit';

export function OwnIconsScreen(): ReactElement {
  const { t } = useTranslation();
  const icons = useLibrary((library) => library.icons);
  const [deleting, setDeleting] = useState<{ icon: CustomIcon; uses: number }>();

  const askToDelete = (icon: CustomIcon): Promise<void> =>
    attempt(async () => setDeleting({ icon, uses: await loadIconUses(icon) }));

  return (
    <ScreenFrame
      title={t('settings:extended.icons')}
      footer={
        <ActionButton
          mode="contained"
          icon="upload"
          label={t('icons:upload')}
          onPress={() => attempt(uploadIcon)}
        />
      }
    >
      {icons.length === 0 ? (
        <EmptyState
          icon="map-marker-star-outline"
          title={t('icons:emptyTitle')}
          message={t('icons:emptyMessage')}
        />
      ) : (
        <FlatList
          data={icons}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: icon }) => (
            <ListRow
              label={icon.name}
              leading={<StoredImage hash={icon.blob} contentFit="contain" style={styles.picture} />}
              trailing={
                <IconAction
                  icon="delete-outline"
                  label={t('icons:deleteNamed', { name: icon.name })}
                  onPress={() => askToDelete(icon)}
                />
              }
            />
          )}
        />
      )}
      {deleting && (
        <ConfirmDialog
          destructive
          title={t('icons:deleteTitle', { name: deleting.icon.name })}
          message={
            deleting.uses > 0 ? t('icons:inUse', { count: deleting.uses }) : t('icons:unused')
          }
          confirmLabel={t('delete')}
          onConfirm={() => {
            setDeleting(undefined);
            void attempt(() => removeIcon(deleting.icon));
          }}
          onDismiss={() => setDeleting(undefined)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ picture: { width: 40, height: 40 } });
