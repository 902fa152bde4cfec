import React from 'react';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { ArticleScreen } from '../screens/community/ArticleScreen';
import { FounderScreen } from '../screens/community/FounderScreen';
import { ThreadScreen } from '../screens/community/ThreadScreen';
import { DirectoryScreen } from '../screens/discover/DirectoryScreen';
import { LaunchDayScreen } from '../screens/discover/LaunchDayScreen';
import { ProductScreen } from '../screens/discover/ProductScreen';
import { StackReportScreen } from '../screens/discover/StackReportScreen';
import { StackReportsScreen } from '../screens/discover/StackReportsScreen';
import { ToolScreen } from '../screens/discover/ToolScreen';
import { ToolProductsScreen } from '../screens/discover/ToolProductsScreen';
import { ToolsScreen } from '../screens/discover/ToolsScreen';
import { ConversationScreen } from '../screens/inbox/ConversationScreen';
import { BlockedUsersScreen } from '../screens/me/BlockedUsersScreen';
import { ListingDashboardScreen } from '../screens/me/ListingDashboardScreen';
import { MyListingsScreen } from '../screens/me/MyListingsScreen';
import { NotificationCentreScreen } from '../screens/notifications/NotificationCentreScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { SearchGroupScreen } from '../screens/search/SearchGroupScreen';
import type { StackParams } from '../types/routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

const { Navigator, Screen } = createNativeStackNavigator<StackParams>();

type Guarded = React.PropsWithChildren<{ route: { params?: object } }>;

// A link may point the open screen at another record, which then starts afresh.
const guard = ({
  route: { params },
  children,
}: Guarded): React.ReactElement => (
  <ScreenBoundary
    back
    key={params && 'id' in params ? String(params.id) : undefined}>
    {children}
  </ScreenBoundary>
);

export const StackNavigator: React.FC = () => {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Navigator
      screenLayout={guard}
      screenOptions={{ headerShown: false, animation }}>
      <Screen name="Tabs" component={TabNavigator} />
      <Screen name="LaunchDay" component={LaunchDayScreen} />
      <Screen
        name="Product"
        component={ProductScreen}
        // iOS 26 goes back on any rightward swipe, which includes a chart pan.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Screen name="Tools" component={ToolsScreen} />
      <Screen name="Tool" component={ToolScreen} />
      <Screen name="ToolProducts" component={ToolProductsScreen} />
      <Screen name="StackReports" component={StackReportsScreen} />
      <Screen name="StackReport" component={StackReportScreen} />
      <Screen name="Directory" component={DirectoryScreen} />
      <Screen name="Article" component={ArticleScreen} />
      <Screen name="Thread" component={ThreadScreen} />
      <Screen name="Founder" component={FounderScreen} />
      <Screen name="SearchGroup" component={SearchGroupScreen} />
      <Screen name="Conversation" component={ConversationScreen} />
      <Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Screen name="MyListings" component={MyListingsScreen} />
      <Screen name="ListingDashboard" component={ListingDashboardScreen} />
      <Screen name="NotificationCentre" component={NotificationCentreScreen} />
      <Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
    </Navigator>
  );
};
