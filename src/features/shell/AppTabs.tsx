import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { KeepClear } from '@ui/kit';
import { MAX_CONTENT_WIDTH_DP, radius, spacing, useAppTheme } from '@ui/theme';

import { scopeScreen } from './ScreenScope';

const TABS = [
  { name: 'index', label: 'tabs.map', icon: 'map' },
  { name: 'library', label: 'tabs.library', icon: 'folder-multiple' },
  { name: 'settings', label: 'tabs.settings', icon: 'cog' },
] as const;

export function AppTabs(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Tabs
      screenLayout={scopeScreen}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const ground = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <KeepClear style={[styles.bar, ground, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const current = state.routes[state.index]?.name === name;
          const color = current ? colors.primary : colors.onSurfaceVariant;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={current}
              aria-label={t(label)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {({ pressed }) => (
                <>
                  <View
                    collapsable={false}
                    style={[
                      styles.pill,
                      pressed && { backgroundColor: colors.surfaceVariant },
                      current && { backgroundColor: colors.primaryContainer },
                    ]}
                  >
                    <Icon source={current ? icon : `${icon}-outline`} size={22} color={color} />
                  </View>
                  <Text variant="labelMedium" numberOfLines={1} style={{ color }}>
                    {t(label)}
                  </Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </KeepClear>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH_DP },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radius.lg },
});
