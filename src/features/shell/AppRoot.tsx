import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { describeError } from '@ui/i18n/describeError';
import { ActionButton, EmptyState, LoadingState } from '@ui/kit';
import { useOverlays } from '@ui/kit/Overlay';
import { useAppTheme } from '@ui/theme';
import { ThemeRoot } from '@ui/theme/ThemeRoot';

import { AppStack } from './AppStack';
import { CrashGuard } from './CrashGuard';
import { followLanguage } from './followLanguage';
import { launch, useLaunch } from './launch';
import { NoticeHost } from './NoticeHost';

void preventAutoHideAsync();
followLanguage();

export function AppRoot(): ReactElement {
  useEffect(() => {
    void launch();
  }, []);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <ThemeRoot>
        <StatusBar style="auto" />
        <LaunchGate />
      </ThemeRoot>
    </GestureHandlerRootView>
  );
}

function LaunchGate(): ReactElement {
  const { colors } = useAppTheme();
  const state = useLaunch();
  const covered = useOverlays(({ ids }) => ids.length > 0);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {state.status === 'starting' && <LoadingState />}
      {state.status === 'failed' && <LaunchFailure error={state.error} />}
      {state.status === 'ready' && (
        <CrashGuard>
          {/* Android flattens a View that only lays out, and would remount the screens. */}
          <View testID="app-ready" collapsable={false} style={styles.fill} aria-hidden={covered}>
            <AppStack />
          </View>
          <NoticeHost />
        </CrashGuard>
      )}
    </View>
  );
}

function LaunchFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const inBrowser = Platform.OS === 'web';
  return (
    <EmptyState
      failed
      icon="database-alert-outline"
      title={t('launch.failed')}
      message={[inBrowser && t('launch.otherTab'), describeError(error)]
        .filter(Boolean)
        .join('\n\n')}
    >
      {/* A browser's SQLite worker cannot start twice in one page. */}
      <ActionButton
        mode="contained"
        label={t('retry')}
        onPress={inBrowser ? () => location.reload() : launch}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
