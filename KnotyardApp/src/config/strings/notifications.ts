export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount: '{{count}} unread',
  manyUnread: '{{count}}+ unread',
  caughtUp: 'You’re all caught up',
  markAllRead: 'Mark all read',
  emptyTitle: 'No notifications yet',
  emptyBody:
    'Launches, milestones, investor interest, replies and messages show up here.',
  signedOutTitle: 'Know when it happens',
  signedOutBody:
    'Sign in to hear about your launches, milestones, investors, replies and messages.',
  needsNewerApp: 'Update Knotyard to open this.',
  dismiss: 'Dismiss',
  settings: 'Notification settings',
  kinds: {
    launch_live: 'Launch goes live',
    revenue_milestone: 'Revenue milestone',
    investor_watch: 'Investor starts watching',
    thread_reply: 'Reply to your thread',
    message: 'New message',
  },
  channels: { push: 'Push', email: 'Email' },
  switchName: '{{kind}}: {{channel}}',
  alwaysInApp: 'You’ll always find these under the bell.',
  mailGoesTo: 'Emails go to {{email}}.',
  noGatewayTitle: 'This build doesn’t receive push',
  noGatewayDetail: 'Email and notifications in the app still work.',
  deniedTitle: 'Push is off for Knotyard',
  deniedDetail:
    'Turn it on in system settings. Notifications in the app still work.',
  openSystemSettings: 'Open system settings',
  emailNeededTitle: 'Confirm an email address',
  emailNeededBody:
    'Your account has no address to write to yet. Add one under Security, then turn this on.',
  openSecurity: 'Open Security',
} as const;
