import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { Portal, Text, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { attempt, dismissNotice, useNotices, type Notice } from '@state/noticeStore';
import { describeError } from '@ui/i18n/describeError';
import { IconAction } from '@ui/kit';
import { measureControls, useControlsTop } from '@ui/kit/KeepClear';
import { useKeyboardTop } from '@ui/kit/keyboardTop';
import { useOverlays } from '@ui/kit/Overlay';
import { radius, spacing, TOUCH_TARGET_DP, useAppTheme } from '@ui/theme';

const GLANCE_MS = 3000;
const DECISION_MS = 8000;
const READING_MS_PER_CHARACTER = 50;

export function NoticeHost(): ReactElement | null {
  const notice = useNotices((state) => state.queue[0]);
  return notice ? <NoticeBar key={notice.id} notice={notice} /> : null;
}

function NoticeStage({ children }: { children: ReactElement }): ReactElement {
  const topOverlay = useOverlays(({ ids }) => ids.at(-1));
  const floor = Math.min(useControlsTop(), useKeyboardTop());
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  useEffect(() => measureControls(), [windowHeight]);

  // Dialogs and sheets take the lower screen, so the notice moves to the top.
  const placement: ViewStyle =
    topOverlay !== undefined
      ? { paddingTop: insets.top + spacing.sm }
      : Number.isFinite(floor)
        ? { height: floor }
        : { height: '100%', paddingBottom: insets.bottom + spacing.sm };
  return (
    // The newest portal is drawn last, so the key puts the notice back above a new overlay.
    <Portal key={topOverlay}>
      <View style={[styles.stage, placement]}>{children}</View>
    </Portal>
  );
}

function NoticeBar({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const failed = 'error' in notice;
  const action = failed ? undefined : notice.action;
  const text = failed
    ? describeError(notice.error)
    : t(notice.key, notice.key, { ...notice.values });
  const color = failed ? colors.onErrorContainer : colors.inverseOnSurface;
  const shownMs =
    (failed || action ? DECISION_MS : GLANCE_MS) + text.length * READING_MS_PER_CHARACTER;

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dismissNotice(notice.id), shownMs);
    return () => clearTimeout(timer);
  }, [notice.id, shownMs, text]);

  return (
    <NoticeStage>
      <View
        role={failed ? 'alert' : 'status'}
        aria-live="polite"
        style={[
          styles.bar,
          {
            backgroundColor: failed ? colors.errorContainer : colors.inverseSurface,
            boxShadow: `0 2px 8px ${colors.floatShadow}`,
          },
        ]}
      >
        <Text variant="bodyMedium" style={[styles.text, { color }]}>
          {text}
        </Text>
        {action && (
          <TouchableRipple
            role="button"
            style={styles.action}
            onPress={() => {
              dismissNotice(notice.id);
              void attempt(action.run);
            }}
          >
            <Text variant="labelLarge" style={{ color: colors.inversePrimary }}>
              {t(action.label, action.label)}
            </Text>
          </TouchableRipple>
        )}
        <IconAction
          icon="close"
          label={t('dismiss')}
          color={color}
          onPress={() => dismissNotice(notice.id)}
        />
      </View>
    </NoticeStage>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 560,
    paddingLeft: spacing.lg,
    borderRadius: radius.md,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: TOUCH_TARGET_DP, justifyContent: 'center', paddingHorizontal: spacing.md },
});
