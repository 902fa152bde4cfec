import type { SampleThread } from '../threads';

export const questions: SampleThread[] = [
  {
    by: 'rentwren',
    when: { minutes: 25 },
    votes: 3,
    title: 'Should seasonal customers be able to pause?',
    body: 'My surf shops close for four months a year. They cancel, and most come back, but I hold my breath every spring. Has anyone tried a cheap plan for the off season?',
    replies: [],
  },
  {
    by: 'pollen',
    when: { hours: 5 },
    votes: 41,
    title: 'Did yearly plans raise or lower your churn?',
    body: 'Pollen is $25 a month or $250 a year. The first yearly renewals are in, and only 64% renewed. I can’t tell whether I reduced churn or just postponed it.',
    replies: [
      [
        'dunwell',
        24,
        'Compare like with like. Keeping 64% over a year is the same as losing 3.7% a month. If your monthly customers leave faster than that, yearly is winning.',
      ],
      [
        'pollen',
        9,
        'They leave at 5.5%, so about half are left after a year. I have been sad about good news for a week.',
      ],
      [
        'trailmoth',
        12,
        'Write to people a month before renewal and show them what they used. We feared that it would remind them to cancel. Refund requests fell by two thirds instead.',
      ],
      [
        'draftwood',
        4,
        'Check how many of the lost ones were just expired cards. For me it was one in four.',
      ],
    ],
  },
  {
    by: 'tidepool',
    when: { hours: 27 },
    votes: 23,
    title: 'Who watches your product while you sleep?',
    body: 'I sell monitoring, alone, to customers in every time zone. I haven’t turned my phone off in 18 months. How do other solo founders handle being on call?',
    replies: [
      [
        'coldchain',
        13,
        'List every alert from the last quarter and ask which needed you within the hour. Ours went from 31 kinds to three. The rest wait for breakfast.',
      ],
      [
        'tidepool',
        3,
        'Just did it. Two out of 19. That is a little humiliating.',
      ],
      [
        'rotaroo',
        17,
        'Before we hired, I swapped nights with a founder in Lisbon. We each had a one-page guide and the right to restart things. I’m in Melbourne, if you want the same deal.',
      ],
    ],
  },
  {
    by: 'aster',
    when: { days: 1, hours: 9 },
    votes: 18,
    title: 'How do you price an API?',
    body: 'We charge $29 or $199 a month, with a request limit on each. Customers near the limit cache our answers instead of upgrading, and then blame us for stale addresses.',
    replies: [
      [
        'parcelpine',
        11,
        'Charge for the outcome, if you can see it. Looking up rates is free with us, and a plan is sized by labels printed. Nobody caches a free call.',
      ],
      [
        'hookharbor',
        7,
        'The jump from $29 to $199 is the trouble. An afternoon of caching is worth it to save $170 a month. It wouldn’t be to save $40.',
      ],
      [
        'aster',
        2,
        'A middle plan it is, and I’ll look at pricing by completed delivery. Thank you both.',
      ],
    ],
  },
  {
    by: 'inkroute',
    when: { days: 3, hours: 4 },
    votes: 15,
    title: 'Is it worth verifying revenue when it’s tiny?',
    body: 'I have a handful of customers. Does a small verified number look worse than none at all?',
    replies: [
      [
        'tailorbird',
        14,
        'Mine says {mrr:tailorbird}. Two founders wrote with advice because of it, and one is now a friend. Nobody has laughed.',
      ],
      [
        'joaquin',
        10,
        'As an angel: I can’t see a slope until there are a few points on it. Connect early, so that the history is there when you want it.',
      ],
      [
        'spammer',
        0,
        'Why wait for growth? We deliver upvotes and five-star reviews overnight. Message us for prices.',
        { reason: 'spam', note: 'Advertising paid votes in my thread.' },
      ],
    ],
  },
  {
    by: 'tutorloft',
    when: { days: 5 },
    votes: 21,
    title: 'First hire: support or engineering?',
    body: 'At {mrr:tutorloft} MRR I can afford one person. Support takes my mornings, and the roadmap hasn’t moved in months. I have posted for a developer, but I keep doubting it.',
    replies: [
      [
        'molarly',
        12,
        'Tag a month of tickets first. If most come from five faults, you need an engineer. If they are all different, you need support.',
      ],
      [
        'castaway',
        8,
        'I hired the engineer and kept the inbox, because it is where I learn things. That was right for a year and a half, and only now am I handing it over.',
      ],
      [
        'tutorloft',
        5,
        'Tagged 212 tickets: 130 are about rescheduling. The developer it is.',
      ],
    ],
  },
  {
    by: 'splitsprout',
    when: { days: 11 },
    votes: 12,
    title: 'What surprised you when you left MongoDB for PostgreSQL?',
    body: 'We have just moved. The copy took an evening, and cleaning up what it revealed took three weeks. Is there more to come?',
    replies: [
      [
        'schemaship',
        13,
        'Set a lock timeout before your first migration under load. A quick change that waits behind one slow query makes everything else wait behind it.',
      ],
      [
        'hirelark',
        6,
        'We found four spellings of one field, and dates stored three ways. After that, the only surprise was how much checking code we could delete.',
      ],
    ],
  },
  {
    by: 'larderly',
    when: { days: 15 },
    votes: 16,
    title: 'Do regional prices pay for themselves?',
    body: 'A fifth of my trials come from Brazil and India, and almost none convert at $4 a month. Each active household costs me real money, so I can’t go very low.',
    replies: [
      [
        'pricepatch',
        9,
        'I sell this, so discount my view. Half price typically triples conversion there. Work out your cost for a household first, and never go under twice that.',
      ],
      [
        'tillroll',
        11,
        'Check the way to pay before the price. Many of my customers could afford it and had no card that worked abroad.',
      ],
    ],
  },
];
