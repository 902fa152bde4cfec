import type { SampleThread } from '../threads';

export const discussions: SampleThread[] = [
  {
    by: 'hookharbor',
    when: { hours: 16 },
    votes: 49,
    title:
      'Three months after Harborhost’s price rise: who moved, and was it worth it?',
    body: 'It went from $20 to $25 an instance. I moved to Quaystack in a weekend and save about $140 a month. I’m curious about those who stayed, too.',
    replies: [
      [
        'dunwell',
        21,
        'Stayed. Our whole bill is $880 on {mrr:dunwell} of revenue. One bad hour during a move would cost more than a year of the difference.',
      ],
      [
        'voxnote',
        15,
        'Moved to Ironshed, and went from $7,000 to $2,900. But most of that came from finally reading the bill, which we could have done anywhere.',
      ],
      [
        'proofsheet',
        8,
        'Moved. It wasn’t the 25%, it was the 14 days’ notice.',
      ],
      [
        'kilnlog',
        12,
        'One instance here. I spent two evenings comparing hosts to save five dollars, and then had a word with myself.',
      ],
    ],
  },
  {
    by: 'hourglade',
    when: { days: 1, hours: 20 },
    votes: 37,
    title: 'The best feature that you ever removed',
    body: 'We took the timer out of a time tracker. Nobody wrote in, and more trials converted, because the calendar import was now the first thing that people saw. Yours?',
    replies: [
      [
        'formhaven',
        14,
        'The free plan. It was 92% of my accounts and all of my phishing reports.',
      ],
      [
        'draftwood',
        18,
        'Writing streaks. People who broke one felt so bad that they never opened their novel again.',
      ],
      [
        'menumint',
        7,
        'Custom fonts. Restaurant owners cannot be trusted with them, and I say so with love.',
      ],
    ],
  },
  {
    by: 'stampcard',
    when: { days: 4, hours: 7 },
    votes: 33,
    title: 'My product became somebody’s free feature',
    body: 'Two till makers now bundle loyalty cards, and I’m down to {mrr:stampcard}. I could sell, narrow it, or let it run down quietly. I’d like to hear from anyone who has been here.',
    replies: [
      [
        'standfast',
        16,
        'Look at who hasn’t left, and ring ten of them. Mine had something in common that I had never noticed.',
      ],
      [
        'slowwater',
        9,
        'A bundled card works in one shop. One card for a whole high street is something that no till maker will build, because it would have to work with their rivals.',
      ],
      [
        'stampcard',
        11,
        'My three oldest accounts are traders’ associations. I had them down as oddities.',
      ],
    ],
  },
  {
    by: 'hivetally',
    when: { days: 7 },
    votes: 28,
    title: 'In praise of markets too small to fight over',
    body: 'I have about 135 beekeepers at $7 a month. No funded company will ever come for them. They send me honey. What is your tiny market?',
    replies: [
      [
        'kilnlog',
        9,
        'Thirty pottery studios. I own more mugs than any person needs.',
      ],
      [
        'quorumly',
        7,
        'Housing co-ops. It takes them eleven months and a vote to buy anything, and the same again to cancel.',
      ],
      [
        'fieldwren',
        15,
        'People told me that plumbers were a tiny market. Count them before you believe it.',
      ],
    ],
  },
  {
    by: 'proofsheet',
    when: { days: 10 },
    votes: 24,
    title: 'I raised prices by a third and lost nine customers',
    body: 'Roll went from $9 to $12, and Studio from $24 to $32. I gave 60 days’ notice and the real reason, which was storage. I had put it off for a year.',
    replies: [
      [
        'kernhouse',
        5,
        'Did you think of keeping the old price for existing customers?',
      ],
      [
        'proofsheet',
        10,
        'They hold most of the storage, so it would have solved nothing. I offered a year at the old rate if paid up front, and a fifth took it.',
      ],
      [
        'grantline',
        4,
        'If you sell to charities, tell them before their budget year starts. The timing matters more to them than the sum.',
      ],
    ],
  },
  {
    by: 'postloom',
    when: { days: 13 },
    votes: 31,
    title: 'Launch rank predicts almost nothing',
    body: 'Open the board from a year ago and sort it by revenue today. The order has little to do with the votes. I’m launching again soon, and trying to remember this.',
    replies: [
      [
        'molarly',
        17,
        'Dentists don’t read launch boards. Ours brought us no customers, and one excellent engineer.',
      ],
      [
        'palettine',
        8,
        'It depends on whether the voters are your buyers. Mine are, and launch day brought my first twenty.',
      ],
      [
        'tobias',
        6,
        'I read the bottom half first. It has fewer investors in it.',
      ],
    ],
  },
  {
    by: 'kinfolio',
    when: { days: 21 },
    votes: 19,
    title: 'Building for people who will never install your app',
    body: 'Our storytellers are 81 on average. Growth began when we gave up on teaching them the app and simply rang their landline. Where else does the old channel win?',
    replies: [
      [
        'tailorbird',
        8,
        'A photo in a chat. My tailors’ customers never see my product, only a picture of their cloth being cut.',
      ],
      [
        'coldchain',
        6,
        'Paper. Inspectors trust a printed sheet with a signature line, so our best-loved feature is a print button.',
      ],
    ],
  },
  {
    by: 'operator',
    when: { days: 45 },
    votes: 44,
    title: 'Welcome to Knotyard: how things work here',
    body: 'Revenue comes from a billing source, never from a form. Jobs always show pay. Share the number along with the lesson, be kind about charts that go down, and report anyone who sells votes.',
    replies: [
      ['plotpatch', 3, 'What are Knots for?'],
      [
        'operator',
        9,
        'They record what you have put in: 10 for a launch, 25 for a milestone, 5 for an article, 2 for a shipping update and 1 for each vote from someone else. They buy nothing.',
      ],
    ],
  },
];
