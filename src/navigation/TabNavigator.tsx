import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/base/AppText';
import { Icon } from '../components/base/Icon';
import type { IconName } from '../components/base/icons';
import { DayDetailScreen } from '../screens/dayDetail/DayDetailScreen';
import { DaysScreen } from '../screens/days/DaysScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { DeferredWhileHidden } from '../state/StateProvider';
import { usePalette } from '../theme/PaletteContext';
import type { DaysStackParams, TabParams } from './routes';

const TAB_BAR_HEIGHT = 60;
/** The other tabs mount this long after the first, so that opening one does not wait for its first render. */
const PRELOAD_DELAY_MS = 1000;
const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Today: 'CarFront',
  Days: 'CalendarDays',
  Timeline: 'ChartColumn',
  Settings: 'Settings',
};

const Tabs = createBottomTabNavigator<TabParams>();
const DaysStack = createNativeStackNavigator<DaysStackParams>();

function DaysNavigator() {
  return (
    <DaysStack.Navigator screenOptions={{ headerShown: false }}>
      <DaysStack.Screen name="DayList" component={DaysScreen} />
      <DaysStack.Screen name="DayDetail" component={DayDetailScreen} />
    </DaysStack.Navigator>
  );
}

function TabContent({ children }: { children: ReactNode }) {
  return <DeferredWhileHidden isVisible={useIsFocused()}>{children}</DeferredWhileHidden>;
}

function TabIcon({ name, isFocused }: { name: IconName; isFocused: boolean }) {
  const palette = usePalette();
  return (
    <View style={[styles.iconPill, isFocused && { backgroundColor: palette.accentBackground }]}>
      <Icon name={name} size={21} color={isFocused ? 'accent' : 'textMuted'} />
    </View>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isLazy, setIsLazy] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsLazy(false), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: isLazy,
        popToTopOnBlur: true,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIconStyle: styles.iconPill,
        tabBarIcon: ({ focused }) => <TabIcon name={TAB_ICONS[route.name]} isFocused={focused} />,
        tabBarLabel: ({ focused, children }) => (
          <AppText variant="axis" color={focused ? 'accent' : 'textMuted'} style={styles.label}>
            {children}
          </AppText>
        ),
      })}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Days" component={DaysNavigator} />
      <Tabs.Screen name="Timeline" component={TimelineScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  iconPill: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  label: { marginTop: 2 },
});
