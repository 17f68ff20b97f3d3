import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import type { LibraryFolder } from '@core/model/library';
import { IconAction } from '@ui/kit';
import { useAppTheme } from '@ui/theme';

import { EntryBadge, tintsOf } from './EntryBadge';
import { EntryCard } from './EntryCard';

interface Props {
  folder: LibraryFolder;
  fileCount: number;
  onOpen: () => void;
  /** Left out while files are being selected. */
  onOptions?: () => void;
}

export function FolderCard({ folder, fileCount, onOpen, onOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { name } = folder;
  const count = t('library:fileCount', { count: fileCount });
  return (
    <EntryCard
      name={name}
      hint={count}
      edgeColor={tintsOf('folder', theme).strong}
      leading={<EntryBadge type="folder" />}
      onPress={onOpen}
      onLongPress={onOptions}
      actions={
        onOptions && (
          <IconAction
            icon="dots-vertical"
            label={t('library:optionsFor', { name })}
            onPress={onOptions}
          />
        )
      }
    >
      <Text variant="bodySmall" style={{ color: theme.colors.onSurfaceVariant }}>
        {count}
      </Text>
    </EntryCard>
  );
}
