import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE } from '@/lib/theme/tokens';

// On by default on a phone. Without it a browser paints every tab that has been opened, behind the chosen one.
if (!screensEnabled()) enableScreens();

const TABS = [
  { name: 'index', icon: 'view-grid-outline' },
  { name: 'calendar', icon: 'calendar-month-outline' },
  { name: 'payments', icon: 'credit-card-outline' },
  { name: 'reports', icon: 'chart-box-outline' },
  { name: 'settings', icon: 'cog-outline' },
] as const satisfies { name: string; icon: IconName }[];

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  capsule: {
    flexDirection: 'row',
    gap: 2,
    padding: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.15)',
  },
  tab: { width: 56, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { card, border, onFill, tones } = useColors();
  return (
    <View role="navigation" style={[styles.place, { bottom: insets.bottom + SPACE.lg }]}>
      <View role="tablist" style={[styles.capsule, { backgroundColor: card, borderColor: border }]}>
        {TABS.map(({ name, icon }) => {
          const isActive = state.routes[state.index]?.name === name;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={t(`common.tabs.${name}`)}
              testID={`tab-${name}`}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isActive && { backgroundColor: tones.brand.ink }]}
            >
              <Icon name={icon} size={22} color={isActive ? onFill : undefined} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function AppTabs(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
