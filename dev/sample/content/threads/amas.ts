import type { SampleThread } from '../threads';

export const amas: SampleThread[] = [
  {
    by: 'cartwise',
    when: { hours: 2 },
    votes: 86,
    title: 'From $0 to {mrr:cartwise} MRR with no ads. Ask me anything',
    body: 'Two years, three people, and a first year so slow that I applied for jobs twice. I’m here for the rest of the day, and no number is off limits.',
    replies: [
      [
        'wholesail',
        14,
        'What kept you going through the slow year? I can’t always tell patience from stubbornness.',
      ],
      [
        'cartwise',
        31,
        'Hardly anyone cancelled. Few people were finding us, but those who did stayed, so I knew that the problem was distribution. With high churn and the same chart I would have stopped.',
      ],
      ['pricepatch', 8, 'How did you arrive at $399 for agencies?'],
      [
        'cartwise',
        19,
        'I asked five of them what they would bill their clients for it. The lowest answer was $100 a shop, and they each had ten or more shops. It is probably still too cheap.',
      ],
      [
        'formhaven',
        5,
        '$3,200 a month on cloud seems a lot for sending reminders. Where does it go?',
      ],
      [
        'cartwise',
        11,
        'Mostly on taking in basket events, about 60 million a month. We could halve it with a month’s work, and so far there has always been a better use for the month.',
      ],
    ],
  },
  {
    by: 'northlight',
    when: { days: 2, hours: 3 },
    votes: 54,
    title: 'I invest in companies that may never sell. AMA',
    body: 'I’m a partner at Northlight Fund. We write checks of $100K to $500K for small software companies that make a profit. Ask about terms, what I look at, or why I said no.',
    replies: [
      ['hirelark', 9, 'What do you look at first on a product’s page?'],
      [
        'northlight',
        22,
        'The timeline beside the chart. I want to see a founder notice something, change it, and the line answer. A smooth curve with no story tells me less.',
      ],
      ['replyard', 12, 'When should someone not take your money?'],
      [
        'northlight',
        27,
        'When you can’t name what it would buy. “Runway” for a company that already makes a profit is just an expensive way to feel chosen.',
      ],
    ],
  },
  {
    by: 'clipwright',
    when: { days: 8 },
    votes: 47,
    title:
      'We make {mrr:clipwright} a month and spend $31K of it on cloud. AMA',
    body: 'We are near the top of one ranking here and near the bottom of another. Ask me what it is like to run a product where every customer costs real money.',
    replies: [
      ['shelfie', 7, 'Do you lose money on anyone?'],
      [
        'clipwright',
        16,
        'On about 4% of accounts. We tried a cap, and it frightened the other 96%, who would never have reached it. Now the heaviest users wait in a slower queue.',
      ],
      [
        'voxnote',
        6,
        'Have you priced your own machines? It more than halved our bill.',
      ],
      [
        'clipwright',
        9,
        'Our Monday peak is nine times our Saturday. The plan is to rent the floor by the month and the peak by the minute, which is the job that we have posted.',
      ],
    ],
  },
  {
    by: 'heapscope',
    when: { days: 17 },
    votes: 29,
    title: 'I sell a desktop tool written in C, by the year. AMA',
    body: 'No web app and no growth to speak of: about 130 seats at $390, a $35 cloud bill, and Fridays in the mountains.',
    replies: [
      ['spritefold', 4, 'How much do you worry about piracy?'],
      [
        'heapscope',
        15,
        'Not at all. My customers make medical devices. They are more afraid of an unlicensed tool than I am.',
      ],
      ['nugetry', 3, 'How do firmware people find you?'],
      [
        'heapscope',
        10,
        'I wrote one careful page for each allocator crash that I have ever met. They arrive at two in the morning, with the error still on their clipboard.',
      ],
    ],
  },
];
