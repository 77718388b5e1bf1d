import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'checklist', title: 'Checklist', icon: ListChecks },
  { name: 'money', title: 'Money', icon: Wallet },
  { name: 'explore', title: 'Explore', icon: MapIcon },
  { name: 'more', title: 'More', icon: LayoutGrid },
];

export function TabLayout(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} color={focused ? 'primary' : 'textMuted'} size={24} />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText variant="tabLabel" color={focused ? 'primary' : 'textMuted'}>
                {title}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
