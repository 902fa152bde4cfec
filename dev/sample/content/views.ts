import type { InvestorKey } from './investors';
import type { ProductKey } from './products';

export interface SampleTraffic {
  days: number;
  /** Roughly how many visitors came on the first of those days, and yesterday. */
  daily: [first: number, last: number];
  today: number;
  /** How many days ago each investor looked. */
  investors: Partial<Record<InvestorKey, number[]>>;
}

/** Only an owner sees views, so only the sample founder's products have any. */
export const TRAFFIC: Partial<Record<ProductKey, SampleTraffic>> = {
  tidepool: {
    days: 60,
    daily: [18, 34],
    today: 186,
    investors: {
      northlight: [0, 1, 2, 4],
      tobias: [0, 3],
      slowwater: [0, 5, 23],
      keelstone: [0],
      lior: [1],
    },
  },
  certcanary: { days: 14, daily: [5, 3], today: 4, investors: {} },
};
