import { FAILURE_WINDOW_HOURS } from '../../../services/accounts/codes';

const WITH_ACCOUNT = 'Kept until you delete your account.';

/** What is stored, by heading. A test holds each table to one of these. */
export const DATA_CATEGORIES: Record<
  string,
  { description: string; retention: string }
> = {
  'Your account': {
    description:
      'Your email address, name, handle, picture, account ids and the date you joined. For each provider you sign in with, the id it knows you by, and nothing else from it. An operator who imports a product makes an account for its owner’s address.',
    retention: WITH_ACCOUNT,
  },
  'Your sign-ins': {
    description:
      'For each signed-in phone or browser: a hash of its token, a name such as “Firefox on Linux”, when it signed in and was last used, and its push token if it has one.',
    retention:
      'Kept until you sign out, 30 days after the last use, or a year at most.',
  },
  'Your listings': {
    description:
      'Each product’s details, logo, pricing, stack, cloud cost, launches, timeline, shipping updates and jobs.',
    retention: 'Kept until you delete the product or your account.',
  },
  'Your revenue': {
    description:
      'What a billing source that you connect sends us: your account’s id there, each subscription’s id, price and status, and your cloud costs. From these we work out MRR and milestones. We store no customer names or card details.',
    retention:
      'Kept until you delete the product it feeds, or your account. Disconnecting a source takes its figures out of view at once, but what it sent stays with your account.',
  },
  'Your writing and votes': {
    description:
      'Your articles, threads and replies, what you’ve upvoted and when, and the Knots you’ve earned.',
    retention: 'Kept until you delete them or your account.',
  },
  'Products you view': {
    description:
      'The product and the day, with your account and whether you are a verified investor. When you’re signed out, the app sends a random id of its own instead. No view holds a network address.',
    retention:
      'Kept as long as the product is. Deleting your account unlinks your views from you.',
  },
  Investing: {
    description:
      'Your application and its evidence, your check sizes and portfolio, and the products you watch or have watched.',
    retention:
      'Kept until an operator declines or removes you, or you delete your account.',
  },
  'Messages and notifications': {
    description:
      'Your messages, when they were sent and read, your notifications, and which ones you want by push or email. Messages aren’t end-to-end encrypted.',
    retention: WITH_ACCOUNT,
  },
  'Blocks, reports and moderation': {
    description:
      'Whom you’ve blocked, reports by you and about you, and what operators have done about your account or content, with their notes.',
    retention:
      'A block is kept until you lift it, and the rest until you delete your account.',
  },
  'Guarding against abuse': {
    description:
      'Sign-in attempts, under a keyed hash of the email address. Counts of recent requests by account and by network address. A receipt for each form you send, which may name your product, so that sending it twice does nothing more.',
    retention: `Attempts are kept for ${FAILURE_WINDOW_HOURS} hours, and the rest for an hour.`,
  },
};
