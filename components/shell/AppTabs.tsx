import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LOCK_ICON, useLocked, type Lockable } from '@/components/ui/manager-lock';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE, WIDTH } from '@/lib/theme/tokens';

// On by default on a phone. Without it a browser paints every tab that has been opened, behind the chosen one.
if (!screensEnabled()) enableScreens();

interface TabLook extends Lockable {
  name: 'index' | 'calendar' | 'payments' | 'reports' | 'settings';
  icon: IconName;
}

const TABS: TabLook[] = [
  { name: 'index', icon: 'view-grid-outline' },
  { name: 'calendar', icon: 'calendar-month-outline' },
  { name: 'payments', icon: 'credit-card-outline' },
  { name: 'reports', icon: 'chart-box-outline', managerOnly: true },
  { name: 'settings', icon: 'cog-outline' },
];

/** Any larger, and the bar would outgrow the room that screens and toasts leave it. */
const NAME_SCALE = 1.2;

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, alignItems: 'center', pointerEvents: 'box-none' },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: WIDTH.dialog,
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.15)',
  },
  tab: {
    minWidth: 56,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingTop: 5,
    paddingBottom: 9,
    borderRadius: RADIUS.pill,
  },
});

function Tab({
  name,
  icon,
  managerOnly,
  isActive,
  onPress,
}: TabLook & { isActive: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { onFill, tones } = useColors();
  const isLocked = useLocked(managerOnly);
  const color = isActive ? onFill : tones.neutral.ink;
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={t(`common.tabs.${name}`)}
      disabled={isLocked}
      testID={`tab-${name}`}
      onPress={onPress}
      style={[styles.tab, isActive && { backgroundColor: tones.brand.ink }]}
    >
      <Icon name={isLocked ? LOCK_ICON : icon} size={22} color={color} />
      <Text
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={NAME_SCALE}
        style={{ color }}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { card, border } = useColors();
  const active = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[styles.place, { bottom: insets.bottom + SPACE.lg }]}>
      <View role="tablist" style={[styles.capsule, { backgroundColor: card, borderColor: border }]}>
        {TABS.map((tab) => (
          <Tab key={tab.name} {...tab} isActive={tab.name === active} onPress={() => navigation.navigate(tab.name)} />
        ))}
      </View>
    </View>
  );
}

export function AppTabs(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
