export const me = {
  promptTitle: 'Join the yard',
  promptBody:
    'Sign in to upvote launches, follow your listings and answer investors.',
  chooseName: 'Choose your name',
  chooseNameWhy: 'For now, people see one that we made up.',
  addEmail: 'Add an email address',
  addEmailWhy: 'For notifications, and a second way to sign in.',

  investingSummary: 'The products you watch',

  account: 'Account',
  publicPage: 'My public page',
  notificationSettings: 'Notification settings',
  blockedUsers: 'Blocked users',
  yourData: 'Your data',
  about: 'About Knotyard',
  pages: {
    security: 'Security',
    revenueSources: 'Revenue sources',
    investing: 'Investing',
    exportData: 'Export my data',
    deleteAccount: 'Delete my account',
    terms: 'Terms',
    privacy: 'Privacy Policy',
    contact: 'Contact us',
  },

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutBody:
    'Your messages, figures and unsent drafts will be cleared from this phone. All but the drafts come back when you sign in.',
  confirmSignOut: 'Sign out of this phone',
} as const;
