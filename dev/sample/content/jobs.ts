import type { JobInput } from '@knotyard/server/services/directory/jobs';
import type { ProductKey } from './products';

interface SampleJob extends Pick<JobInput, 'title' | 'location'> {
  at: ProductKey;
  /** In whole units of the currency. */
  pay: [least: number, most: number, currency: string, per: JobInput['period']];
  daysAgo: number;
}

export const JOBS: SampleJob[] = [
  {
    at: 'cartwise',
    title: 'Senior backend engineer',
    location: 'Remote, Europe',
    pay: [80_000, 100_000, 'EUR', 'year'],
    daysAgo: 1,
  },
  {
    at: 'postloom',
    title: 'Product designer, contract',
    location: 'Remote',
    pay: [70, 95, 'USD', 'hour'],
    daysAgo: 2,
  },
  {
    at: 'voxnote',
    title: 'Mobile engineer',
    location: 'Tokyo',
    pay: [7_000_000, 9_000_000, 'JPY', 'year'],
    daysAgo: 3,
  },
  {
    at: 'castaway',
    title: 'Support lead',
    location: 'Remote, UK',
    pay: [3000, 3800, 'GBP', 'month'],
    daysAgo: 5,
  },
  {
    at: 'schemaship',
    title: 'Database engineer, Rust',
    location: 'Remote',
    pay: [140_000, 175_000, 'USD', 'year'],
    daysAgo: 6,
  },
  {
    at: 'inkroute',
    title: 'Founding engineer',
    location: 'São Paulo',
    pay: [14_000, 19_000, 'BRL', 'month'],
    daysAgo: 9,
  },
  {
    at: 'rotaroo',
    title: 'Customer success manager',
    location: 'Melbourne',
    pay: [95_000, 115_000, 'AUD', 'year'],
    daysAgo: 12,
  },
  {
    at: 'clipwright',
    title: 'Video pipeline engineer, C++',
    location: 'Remote, Americas',
    pay: [150_000, 190_000, 'USD', 'year'],
    daysAgo: 15,
  },
  {
    at: 'tutorloft',
    title: 'Full-stack developer',
    location: 'Bengaluru',
    pay: [1_800_000, 2_600_000, 'INR', 'year'],
    daysAgo: 19,
  },
  {
    at: 'berthbook',
    title: 'Technical writer, part time',
    location: 'Remote, Europe',
    pay: [45, 60, 'EUR', 'hour'],
    daysAgo: 24,
  },
  {
    at: 'parcelpine',
    title: 'Carrier integrations engineer',
    location: 'Singapore',
    pay: [8000, 11_000, 'SGD', 'month'],
    daysAgo: 31,
  },
  {
    at: 'fieldwren',
    title: 'Head of marketing',
    location: 'Dublin',
    pay: [90_000, 120_000, 'EUR', 'year'],
    daysAgo: 38,
  },
];
