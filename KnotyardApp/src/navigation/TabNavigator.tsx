import React from 'react';
import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { DiscoverTabScreen } from '../screens/discover/DiscoverTabScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import type { TabParams } from '../types/routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): React.ReactElement => (
  <TabBar {...props} />
);

const guard = ({ children }: React.PropsWithChildren): React.ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

export const TabNavigator: React.FC = () => (
  <Navigator
    tabBar={renderTabBar}
    screenLayout={guard}
    screenOptions={{ headerShown: false }}>
    <Screen name="Discover" component={DiscoverTabScreen} />
    <Screen name="Community" component={CommunityScreen} />
    <Screen name="Search" component={SearchScreen} />
    <Screen name="Inbox" component={InboxScreen} />
    <Screen name="Me" component={MeScreen} />
  </Navigator>
);
