import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import type { GeoFile, SyncState } from '@core/model/library';
import { setVisibility } from '@state/libraryActions';
import { attempt } from '@state/noticeStore';
import { IconAction, type IconName } from '@ui/kit';
import { radius, spacing, TOUCH_TARGET_DP, useAppTheme } from '@ui/theme';

import { EntryBadge, tintsOf } from './EntryBadge';
import { EntryCard } from './EntryCard';
import { openFileOnMap } from './goToMap';

const SYNC_ICONS: Record<SyncState, IconName> = {
  local: 'cellphone',
  synced: 'cloud-check-outline',
  dirty: 'cloud-upload-outline',
  conflict: 'cloud-alert',
};

interface Props {
  file: GeoFile;
  /** Set only while files are being selected. */
  checked?: boolean;
  onSelect: () => void;
  onOptions: () => void;
}

export function FileCard({ file, checked, onSelect, onOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { colors } = theme;
  const { name, format, syncState } = file;
  const selecting = checked !== undefined;
  const count = t('library:featureCount', { count: file.featureCount });
  const sync = t(`library:sync.${syncState}`);
  const syncColor = syncState === 'conflict' ? colors.error : colors.onSurfaceVariant;
  return (
    <EntryCard
      name={name}
      hint={[format.toUpperCase(), count, sync].join(', ')}
      edgeColor={tintsOf(format, theme).strong}
      leading={<EntryBadge type={format} />}
      checked={checked}
      faded={selecting && !file.editable}
      onPress={selecting ? onSelect : () => openFileOnMap(file.id)}
      onLongPress={onSelect}
      actions={
        !selecting && (
          <>
            <VisibilityToggle file={file} />
            <IconAction
              icon="dots-vertical"
              label={t('library:optionsFor', { name })}
              onPress={onOptions}
            />
          </>
        )
      }
      footer={syncState === 'conflict' && !selecting && <ConflictStrip file={file} />}
    >
      <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
        {count}
      </Text>
      <View style={styles.sync}>
        <Icon source={SYNC_ICONS[syncState]} size={14} color={syncColor} />
        <Text variant="bodySmall" style={{ color: syncColor }}>
          {sync}
        </Text>
      </View>
    </EntryCard>
  );
}

function VisibilityToggle({ file }: { file: GeoFile }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role="switch"
      aria-checked={file.visible}
      aria-label={t('library:showOnMap', { name: file.name })}
      onPress={() => attempt(() => setVisibility(file.id, !file.visible))}
      style={styles.toggle}
    >
      <Icon
        source={file.visible ? 'eye' : 'eye-off-outline'}
        size={22}
        color={file.visible ? colors.primary : colors.outline}
      />
    </TouchableRipple>
  );
}

function ConflictStrip({ file }: { file: GeoFile }): ReactElement {
  const { t } = useTranslation();
  const { errorContainer, onErrorContainer: color } = useAppTheme().colors;
  return (
    <TouchableRipple
      role="button"
      aria-label={t('library:sync.resolveFor', { name: file.name })}
      onPress={() => router.push(`/backup/conflict/${file.id}`)}
      style={{ backgroundColor: errorContainer }}
    >
      <View style={styles.strip}>
        <Text variant="bodyMedium" style={[styles.note, { color }]}>
          {t('library:sync.conflictNote')}
        </Text>
        <Text variant="labelLarge" style={{ color }}>
          {t('library:sync.resolve')}
        </Text>
        <Icon source="chevron-right" size={20} color={color} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  sync: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  toggle: {
    width: TOUCH_TARGET_DP,
    height: TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_DP,
    paddingHorizontal: spacing.md,
  },
  note: { flex: 1 },
});
