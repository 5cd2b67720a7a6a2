import { DEFAULT_CURRENCY } from '@poker-journal/storage/preferences';
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import Spade from 'lucide-react-native/icons/spade';
import type { ReactNode } from 'react';
import { useLocalValue } from '../../data/localValues.ts';
import { Icon } from '../../ui/Icon.tsx';
import { ScreenInsetsContext, useScreenInsets } from '../../ui/layout/insets.ts';
import { typography, useTheme } from '../../ui/theme.ts';

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'sessions', title: 'Sessions', icon: List },
  { name: 'hands', title: 'Hands', icon: Spade },
  { name: 'insights', title: 'Insights', icon: ChartNoAxesColumn },
  { name: 'settings', title: 'Settings', icon: Settings },
];

const TAB_BAR_HEIGHT = 54;

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const defaultCurrency = useLocalValue(DEFAULT_CURRENCY);
  if (defaultCurrency === null) return <Redirect href="/welcome" />;

  return (
    <ScreenInsetsContext value={{ ...insets, bottom: 0 }}>
      <Tabs
        safeAreaInsets={insets}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.accentText,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: typography.micro,
          tabBarAllowFontScaling: false,
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + insets.bottom,
            borderColor: colors.border,
            backgroundColor: colors.background,
          },
        }}
      >
        {TABS.map(({ name, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ focused }) => (
                <Icon icon={icon} color={focused ? 'accentText' : 'textSecondary'} size={24} />
              ),
            }}
          />
        ))}
      </Tabs>
    </ScreenInsetsContext>
  );
}
