import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, TabBar, useBottomOffset } from '../design-system';
import { FeedTabScreen } from '../screens/feed/routes';
import { useUnreadCount } from '../screens/inbox/hooks/useUnreadCount';
import { InboxTabScreen } from '../screens/inbox/routes';
import { InterestsTabScreen } from '../screens/interests/routes';
import { LiveSessionBar, MatchTabScreen } from '../screens/match/routes';
import { YouTabScreen } from '../screens/profile/routes';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Match', icon: 'disc', component: MatchTabScreen },
  { name: 'Feed', icon: 'layers', component: FeedTabScreen },
  { name: 'Interests', icon: 'compass', component: InterestsTabScreen },
  { name: 'Inbox', icon: 'message-circle', component: InboxTabScreen },
  { name: 'You', icon: 'user', component: YouTabScreen },
] as const;

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const unreadCount = useUnreadCount();
  const accessoryBottom = useBottomOffset() + sizes.tabBar + spacing.sm;
  const items = TABS.map(({ name, icon }) => ({
    key: name,
    label: name,
    icon,
    badgeCount: name === 'Inbox' ? unreadCount : 0,
  }));

  function selectTab(name: string): void {
    // `useScrollToTop` listens for tabPress on the active tab.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <>
      <View style={[styles.accessory, { bottom: accessoryBottom }]}>
        <LiveSessionBar />
      </View>
      <TabBar<string>
        items={items}
        activeKey={state.routeNames[state.index] ?? 'Match'}
        onSelect={selectTab}
      />
    </>
  );
}

const styles = StyleSheet.create({
  accessory: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
