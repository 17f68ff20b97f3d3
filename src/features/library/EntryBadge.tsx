import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import type { FileFormat } from '@core/model/library';
import { radius, useAppTheme, type AppTheme } from '@ui/theme';

type EntryType = FileFormat | 'folder' | 'new';

export function tintsOf(
  type: EntryType,
  { colors }: AppTheme,
): { strong: string; soft: string; text: string } {
  const [strong, soft, text] = (
    {
      folder: [colors.outline, colors.surfaceVariant, colors.onSurfaceVariant],
      new: [colors.primary, colors.primary, colors.onPrimary],
      kml: [colors.primary, colors.primaryContainer, colors.onPrimaryContainer],
      kmz: [colors.tertiary, colors.tertiaryContainer, colors.onTertiaryContainer],
      gpx: [colors.warning, colors.warningContainer, colors.onWarningContainer],
    } as const
  )[type];
  return { strong, soft, text };
}

export function EntryBadge({ type }: { type: EntryType }): ReactElement {
  const { soft, text } = tintsOf(type, useAppTheme());
  return (
    <View style={[styles.badge, { backgroundColor: soft }]}>
      {type === 'folder' || type === 'new' ? (
        <Icon source={type === 'new' ? 'plus' : 'folder'} size={22} color={text} />
      ) : (
        <Text variant="labelMedium" style={{ color: text }}>
          {type.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
