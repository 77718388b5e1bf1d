import type { BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TAB_HEIGHT = 56;

/** The first tab is where Android's back button leads. */
export const TABS = [
  { routeName: 'index', title: 'Home', icon: House },
  { routeName: 'checklist', title: 'Checklist', icon: ListChecks },
  { routeName: 'money', title: 'Money', icon: Wallet },
  { routeName: 'explore', title: 'Explore', icon: MapIcon },
  { routeName: 'more', title: 'More', icon: LayoutGrid },
];

type TabButtonProps = Pick<BottomTabBarProps, 'navigation'> & {
  tab: (typeof TABS)[number];
  isSelected: boolean;
};

const TabButton = memo(function TabButton({ navigation, tab, isSelected }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';

  function selectTab(): void {
    const route = navigation.getState().routes.find(({ name }) => name === tab.routeName);
    // A list in the tab that is already selected scrolls to the top on this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(tab.routeName, route?.params);
  }

  return (
    <Touchable
      // VoiceOver has no trait for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={`${tab.title} tab`}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.title}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon icon={tab.icon} color={color} size={24} strokeWidth={isSelected ? 2.5 : 1.75} />
      <AppText variant="tabLabel" color={color}>
        {tab.title}
      </AppText>
    </Touchable>
  );
});

/** Replaces the router's tab bar, which draws every icon twice and renders all tabs again on each navigation. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          navigation={navigation}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
