export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  gotIt: 'Got it',
  share: 'Share',
  seeAll: 'See all',
  loading: 'Loading',
  tryAgain: 'Try again',
  signIn: 'Sign in',
  signInAgain: 'Sign in again to continue',
  explain: 'How this is worked out: {{title}}',
  withUnread: '{{label}}, {{count}} unread',
  verifiedMrr: '{{amount}} verified MRR',
  mrr: '{{amount}} MRR',
  growth: '{{percent}} in 3 months',
} as const;

export const tabs = {
  Discover: 'Discover',
  Community: 'Community',
  Search: 'Search',
  Inbox: 'Inbox',
  Me: 'Me',
} as const;

export const websiteActions = {
  newProduct: 'List a product',
  newArticle: 'Write an article',
  newThread: 'New thread',
  revenueSources: 'Connect your revenue',
  investing: 'Apply as an investor',
  profile: 'Edit profile',
} as const;

export const offline = {
  title: 'Offline',
  saved: 'Saved {{ago}}',
  unsavedTitle: 'Not saved on this phone',
  unsavedBody: 'This will load as soon as you’re connected again.',
} as const;

export const time = {
  justNow: 'just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} h ago',
  daysAgo_one: '{{count}} day ago',
  daysAgo_other: '{{count}} days ago',
} as const;

export const votes = {
  upvote_one: 'Upvote {{name}}, {{count}} vote',
  upvote_other: 'Upvote {{name}}, {{count}} votes',
  cast: 'Upvoted',
  withdrawn: 'Upvote removed',
  own: 'You can’t upvote your own launch.',
  signIn: 'Sign in to upvote {{name}}',
  failed: 'Your vote didn’t go through. {{why}}',
} as const;

export const errors = {
  timeout: 'This is taking too long.',
  unreachable: 'Knotyard can’t be reached.',
  unreadable: 'Knotyard isn’t answering properly just now.',
  unexpected: 'Something went wrong.',
  tooLarge: 'That’s too much to send at once. Shorten it and try again.',
  tooOften: 'That’s too many in a short time. {{wait}}',
  waitAWhile: 'Try again in a little while.',
  waitSeconds_one: 'Try again in a second.',
  waitSeconds_other: 'Try again in {{count}} seconds.',
  waitMinutes_one: 'Try again in a minute.',
  waitMinutes_other: 'Try again in {{count}} minutes.',
  waitHours_one: 'Try again in an hour.',
  waitHours_other: 'Try again in {{count}} hours.',
  notWebLink: 'Only web links can be opened.',
  goneTitle: 'This isn’t available',
  goneBody: 'It may have been removed, or the link may be wrong.',
  crashTitle: 'This screen ran into a problem',
  crashBody: 'The rest of Knotyard still works.',
} as const;
