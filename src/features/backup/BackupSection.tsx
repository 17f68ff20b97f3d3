import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from 'react-native-paper';

import { ListRow, RowGroup } from '@ui/kit';
import { useAppTheme } from '@ui/theme';

import { useBackupHeadline } from './useBackupHeadline';

/** The way in from Settings, which says how the backup stands. */
export function BackupSection(): ReactElement {
  const { t } = useTranslation('backup');
  const { colors } = useAppTheme();
  const { icon, text, urgent } = useBackupHeadline();
  return (
    <RowGroup>
      <ListRow
        leading={
          <Icon source={icon} size={24} color={urgent ? colors.warning : colors.onSurfaceVariant} />
        }
        label={t('title')}
        description={text}
        endIcon="chevron-right"
        onPress={() => router.push('/backup')}
      />
    </RowGroup>
  );
}
