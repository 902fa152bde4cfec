import type { Complaint } from '@knotyard/contract/api/reports';
import type { PersonKey } from './people';
import type { ProductKey } from './products';
import type { RelativeTime } from './types';

type Line = [speaker: 'guest' | 'owner', when: RelativeTime, body: string];

/** Someone writes to the owner of a product. */
export interface SampleConversation {
  guest: PersonKey;
  about: ProductKey;
  lines: Line[];
  /** Whether the last line is still to be read. */
  isUnread?: boolean;
  /** What the owner told the operator about it. */
  report?: Complaint;
}

export const CONVERSATIONS: SampleConversation[] = [
  {
    guest: 'northlight',
    about: 'tidepool',
    isUnread: true,
    lines: [
      [
        'guest',
        { throughToday: 0.9 },
        'Congratulations on the launch, and on passing $10K. How much of the last quarter’s growth is new customers?',
      ],
      [
        'owner',
        { throughToday: 0.92 },
        'Thanks! About two thirds. The rest is teams moving up from Solo.',
      ],
      [
        'guest',
        { throughToday: 0.99 },
        'That’s a healthy mix. We write $100K to $500K and don’t take a board seat. Do you have half an hour next week?',
      ],
    ],
  },
  {
    guest: 'hookharbor',
    about: 'tidepool',
    isUnread: true,
    lines: [
      [
        'guest',
        { days: 2, hours: 5 },
        'Three of my customers have asked for an alert when a webhook stops arriving. That sounds more like your job than mine. Shall we connect the two?',
      ],
      [
        'owner',
        { days: 2, hours: 3 },
        'Yes please. One request to a check’s address for each delivery would do it. I can set you up with a test account.',
      ],
      [
        'guest',
        { hours: 3 },
        'It works, and it took 40 lines. I’ll send you the announcement before it goes out.',
      ],
    ],
  },
  {
    guest: 'postloom',
    about: 'tidepool',
    lines: [
      [
        'guest',
        { days: 4, hours: 2 },
        'I hear we picked the same launch day. Want to swap taglines and be rude about them?',
      ],
      [
        'owner',
        { days: 4, hours: 1 },
        'Gladly. Mine is “Observability for scheduled workloads”.',
      ],
      [
        'guest',
        { days: 4, minutes: 50 },
        'What do you tell people at parties?',
      ],
      [
        'owner',
        { days: 4, minutes: 45 },
        'Uptime checks for cron jobs. Oh. Right, changing it.',
      ],
    ],
  },
  {
    guest: 'slowwater',
    about: 'tidepool',
    lines: [
      [
        'guest',
        { days: 22 },
        'We back profitable software companies that don’t want to be unicorns. Are you thinking of raising?',
      ],
      [
        'owner',
        { days: 21 },
        'Not yet. I want to see what a full-time year does first, but do keep watching.',
      ],
    ],
  },
  {
    guest: 'northlight',
    about: 'postloom',
    isUnread: true,
    lines: [
      [
        'guest',
        { days: 3 },
        'Nearly two years of steady growth on a $290 cloud bill caught my eye. What would you do with more money?',
      ],
      [
        'owner',
        { hours: 20 },
        'Honestly, hire one designer and sleep more. Happy to talk once launch week is over.',
      ],
    ],
  },
  {
    guest: 'spammer',
    about: 'quillbase',
    report: { reason: 'spam', note: 'Offering to sell upvotes.' },
    lines: [
      [
        'guest',
        { hours: 9 },
        'Dear founder, we can deliver 500 real upvotes for your launch for only $99. Number one guaranteed!',
      ],
    ],
  },
];
