import type { LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME } from '@knotyard/contract/website';
import type { StackParams } from '../types/routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [`${APP_SCHEME}://`],
  config: {
    // Puts the tabs under a cold link, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: '',
          Community: 'community',
          Search: 'search',
          Inbox: 'inbox',
          Me: 'me',
        },
      },
      LaunchDay: 'launches/:day',
      Product: 'products/:id',
      Tools: 'tools',
      Tool: 'tools/:id',
      ToolProducts: 'tools/:id/products',
      StackReports: 'stack-reports',
      StackReport: 'stack-reports/:id',
      Directory: 'directory',
      Article: 'articles/:id',
      Thread: 'threads/:id',
      Founder: 'founders/:id',
      SearchGroup: 'search/:group',
      Conversation: 'conversations/:id',
      BlockedUsers: 'me/blocked',
      MyListings: 'me/listings',
      ListingDashboard: 'me/listings/:id',
      NotificationCentre: 'notifications',
      NotificationSettings: 'me/notifications',
    },
  },
};
