import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../design-system';
import { FeedTabScreen } from '../screens/feed/routes';
import { useUnreadCount } from '../screens/inbox/hooks/useUnreadCount';
import { InboxTabScreen } from '../screens/inbox/routes';
import { InterestsTabScreen } from '../screens/interests/routes';
import { MatchTabScreen } from '../screens/match/routes';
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
  const activeKey = state.routeNames[state.index] ?? 'Match';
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
    <TabBar<string>
      items={items}
      activeKey={activeKey}
      hasBackdrop={activeKey !== 'Match'}
      onSelect={selectTab}
    />
  );
}
