import type { ApplicationInput } from '@knotyard/server/services/directory/applications';
import type { ProductKey } from './products';
import type { RelativeTime } from './types';

interface SampleInvestor {
  person: string;
  /** Without one, the person is an angel. */
  fund?: string;
  checkDollars: [least: number, most: number];
  portfolio: ProductKey[];
  watchingSince?: Partial<Record<ProductKey, RelativeTime>>;
}

const byKey = {
  northlight: {
    person: 'Elena Vasquez',
    fund: 'Northlight Fund',
    checkDollars: [100_000, 500_000],
    portfolio: ['schemaship', 'flakewatch', 'dunwell', 'hookharbor'],
    watchingSince: {
      tidepool: { days: 2 },
      postloom: { days: 16 },
      quillbase: { days: 5 },
      sunledger: { days: 34 },
    },
  },
  slowwater: {
    person: 'Henrik Aalto',
    fund: 'Slow Water Capital',
    checkDollars: [150_000, 750_000],
    portfolio: ['replyard', 'castaway', 'hourglade'],
    watchingSince: { tidepool: { days: 23 }, cartwise: { days: 40 } },
  },
  keelstone: {
    person: 'Margaret Liu',
    fund: 'Keelstone Partners',
    checkDollars: [500_000, 2_000_000],
    portfolio: ['fieldwren', 'parcelpine', 'rotaroo', 'molarly', 'clipwright'],
  },
  baobab: {
    person: 'Kofi Mensah',
    fund: 'Baobab Row Ventures',
    checkDollars: [50_000, 250_000],
    portfolio: ['aster', 'shelfie', 'tillroll', 'hirelark'],
  },
  secondShift: {
    person: 'Dolores Kaplan',
    fund: 'Second Shift Fund',
    checkDollars: [75_000, 300_000],
    portfolio: ['coldchain', 'tutorloft', 'menumint'],
  },
  paperLantern: {
    person: 'Takumi Hayashi',
    fund: 'Paper Lantern Seed',
    checkDollars: [100_000, 400_000],
    portfolio: ['voxnote', 'inktrace', 'proofsheet'],
  },
  longFurrow: {
    person: 'Charlotte Devereux',
    fund: 'Long Furrow Growth',
    checkDollars: [1_000_000, 3_000_000],
    portfolio: ['fieldwren', 'clausewise'],
  },
  tobias: {
    person: 'Tobias Renner',
    checkDollars: [10_000, 50_000],
    portfolio: ['quillbase', 'heapscope', 'nugetry'],
    watchingSince: { tidepool: { throughToday: 0.7 } },
  },
  sunita: {
    person: 'Sunita Kapadia',
    checkDollars: [25_000, 100_000],
    portfolio: ['splitsprout', 'tutorloft', 'kinfolio'],
  },
  joaquin: {
    person: 'Joaquín Beltrán',
    checkDollars: [5_000, 25_000],
    portfolio: ['inkroute', 'sunledger'],
  },
  abena: {
    person: 'Abena Owusu',
    checkDollars: [10_000, 40_000],
    portfolio: ['tailorbird', 'shelfie', 'grantline'],
  },
  lior: {
    person: 'Lior Ben-Ami',
    checkDollars: [20_000, 75_000],
    portfolio: ['clausewise', 'handover'],
  },
} satisfies Record<string, SampleInvestor>;

export type InvestorKey = keyof typeof byKey;

export const INVESTORS: Record<InvestorKey, SampleInvestor> = byKey;

/** It waits for the operator. */
export const APPLICATION: ApplicationInput = {
  name: 'Marsh Lane Ventures',
  type: 'fund',
  checkMinCents: 5_000_000,
  checkMaxCents: 20_000_000,
  evidence:
    'A first fund of $4M, with six investments so far. The team and portfolio are at https://marshlane.example/about, and any of our founders will vouch for us.',
};
