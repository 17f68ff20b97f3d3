import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { floatingSurface, MAX_CONTENT_WIDTH_DP, radius, spacing, useAppTheme } from '../theme';
import { KeepClear } from './KeepClear';
import { PanelHeader } from './PanelHeader';
import { useAndroidBack } from './useAndroidBack';

interface Props extends Pick<ViewProps, 'onLayout' | 'style'> {
  title?: string;
  subtitle?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Adds a close button, and answers Android's back button. */
  onClose?: () => void;
  children?: ReactNode;
}

/** A card along the bottom of the map, which stays usable. The parent places it. */
export function BottomCard({
  title,
  subtitle,
  actions,
  onClose,
  children,
  style,
  onLayout,
}: Props): ReactElement {
  const theme = useAppTheme();
  useAndroidBack(() => onClose?.(), onClose !== undefined);
  return (
    <KeepClear style={[styles.card, floatingSurface(theme), style]} onLayout={onLayout}>
      {title !== undefined && (
        <PanelHeader title={title} subtitle={subtitle} actions={actions} onClose={onClose} />
      )}
      <View style={[styles.body, title === undefined && styles.untitled]}>{children}</View>
    </KeepClear>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_DP,
    alignSelf: 'center',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  body: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  untitled: { paddingTop: spacing.md },
});
