import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Discover: undefined;
  Community: undefined;
  Search: undefined;
  Inbox: undefined;
  Me: undefined;
};

type ById = { id: string };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LaunchDay: { day: string };
  Product: ById;
  Tools: { category?: string } | undefined;
  Tool: ById;
  ToolProducts: ById;
  StackReports: undefined;
  StackReport: ById;
  Directory: { section?: 'investors' | 'jobs' } | undefined;
  Article: ById;
  Thread: ById;
  Founder: ById;
  SearchGroup: { group: string; q: string };
  Conversation: ById;
  BlockedUsers: undefined;
  MyListings: undefined;
  ListingDashboard: ById;
  NotificationCentre: undefined;
  NotificationSettings: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
