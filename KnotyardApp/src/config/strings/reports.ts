export const reports = {
  menu: 'More options for {{name}}',
  report: {
    conversation: 'Report conversation',
    product: 'Report product',
    thread: 'Report thread',
    post: 'Report reply',
    article: 'Report article',
    job: 'Report job',
    person: 'Report person',
  },
  signInToReport: 'Sign in to report this',
  privacy:
    'A moderator will look at this. Nobody else is told that you reported it.',
  privacyOfMessages:
    'A moderator will look at this, and can read the messages between you. Nobody else is told that you reported it.',
  reason: 'Reason',
  reasons: { spam: 'Spam', abuse: 'Abuse', other: 'Something else' },
  examples: {
    spam: 'Unwanted promotion, scams or fake activity',
    abuse: 'Harassment, threats or hateful language',
    other: 'Tell us about it in the note',
  },
  note: 'Note (optional)',
  send: 'Send report',
  sent: 'Thanks. A moderator will review your report.',

  block: 'Block',
  blockNamed: 'Block {{name}}',
  signInToBlock: 'Sign in to block {{name}}',
  blockTitle: 'Block {{name}}?',
  blockBody:
    'Your conversations are hidden from you both, and they can’t message you. You won’t see their threads, replies or articles. You can undo this in Blocked users.',
  blocked: '{{name}} is blocked.',
  unblock: 'Unblock',
  unblockNamed: 'Unblock {{name}}',
  unblocked: 'Unblocked.',

  blockedUsers: 'Blocked users',
  blockedSince: 'Since {{date}}',
  noBlocksTitle: 'Nobody is blocked',
  noBlocksBody:
    'You can block someone from the menu in a conversation or on their page.',
  blocksSignInTitle: 'Sign in to see who you’ve blocked',
  blocksSignInBody: 'Blocks belong to your account.',
} as const;
