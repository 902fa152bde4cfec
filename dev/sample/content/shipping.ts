import type { ProductKey } from './products';
import type { RelativeTime } from './types';

export const SHIP_UPDATES: [
  product: ProductKey,
  when: RelativeTime,
  text: string,
][] = [
  [
    'flakewatch',
    { minutes: 3 },
    'A flaky test now names the commit where it first wobbled. Ours was 14 months old.',
  ],
  ['larderly', { minutes: 11 }, 'New filter: “I have 15 minutes and one pan”.'],
  [
    'proofsheet',
    { minutes: 26 },
    'Galleries open in 0.8 seconds on a slow connection, down from 3.1.',
  ],
  [
    'tidepool',
    { minutes: 48 },
    'Checks understand daylight saving. A 02:30 job no longer pages you on the night that 02:30 doesn’t exist.',
  ],
  [
    'inktrace',
    { minutes: 85 },
    'Added 200 characters from restaurant menus, starting with 饺 and 麻.',
  ],
  [
    'fieldwren',
    { hours: 2 },
    'Customers can sign a quote on the doorstep with no signal. It sends itself from the van.',
  ],
  [
    'palettine',
    { hours: 3 },
    'Export a whole palette as CSS variables, with light and dark in one file.',
  ],
  [
    'quillbase',
    { hours: 5 },
    'Python examples run in parallel. A 400-page site is checked in under a minute.',
  ],
  [
    'hivetally',
    { hours: 7 },
    'Say “queen seen” and it is logged. No more propolis on the screen.',
  ],
  [
    'cartwise',
    { hours: 10 },
    'No reminder goes out for an item that has sold out since. Obvious in hindsight.',
  ],
  [
    'trailmoth',
    { hours: 14 },
    'Recording a track uses 40% less battery. A long day out now ends above 30%.',
  ],
  [
    'dunwell',
    { hours: 19 },
    'Retries wait for the local payday. Recovery is up four points in the first cohort.',
  ],
  [
    'postloom',
    { hours: 23 },
    'Dependency bumps are left out of drafts. Your readers never cared.',
  ],
  [
    'stitchgrid',
    { hours: 29 },
    'Charts print across several pages, with two rows of overlap.',
  ],
  [
    'schemaship',
    { hours: 37 },
    'A rehearsal now reports every lock that it took, and for how long.',
  ],
  [
    'kinfolio',
    { hours: 46 },
    'Calls in Amharic, Tagalog and Polish. My own grandmother was the first to try.',
  ],
  [
    'tidepool',
    { days: 3 },
    'An alert now carries the last 50 lines that the job printed.',
  ],
  [
    'formhaven',
    { days: 3, hours: 6 },
    'File uploads, up to 25 MB. Still one binary and one database file.',
  ],
  [
    'sunledger',
    { days: 4 },
    'Spots a shaded or dirty panel by comparing it with its neighbours.',
  ],
  [
    'voxnote',
    { days: 5 },
    'Speakers are told apart even when they share one microphone.',
  ],
  [
    'rotaroo',
    { days: 6 },
    'Open shifts go first to whoever has had the fewest hours this month.',
  ],
  [
    'kilnlog',
    { days: 7 },
    'The cost of a firing is split by shelf space. Studio arguments are down sharply.',
  ],
  [
    'aster',
    { days: 8 },
    'Kampala and Kigali are in, with 61,000 landmarks between them.',
  ],
  [
    'heapscope',
    { days: 10 },
    'A fragmentation view: see why 9 KB free won’t fit a 2 KB buffer.',
  ],
  [
    'pollen',
    { days: 12 },
    'People can answer inside the email. Responses went from 11% to 19%.',
  ],
  [
    'wholesail',
    { days: 14 },
    'Minimum orders can be by the case, by value or both.',
  ],
];
