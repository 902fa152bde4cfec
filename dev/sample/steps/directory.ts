import { minorUnitDigits } from '@knotyard/server/services/currency';
import { applyAsInvestor } from '@knotyard/server/services/directory/applications';
import { saveInvestor } from '@knotyard/server/services/directory/investors';
import { postJob } from '@knotyard/server/services/directory/jobs';
import { watchProduct } from '@knotyard/server/services/directory/watches';
import { APPLICATION, INVESTORS } from '../content/investors';
import { JOBS } from '../content/jobs';
import {
  toListingRef,
  toCents,
  getEntries,
  type SeedState,
} from '../seedContext';

export const addInvestors = async (seed: SeedState): Promise<void> => {
  const { context, people, products } = seed;
  for (const [key, investor] of getEntries(INVESTORS)) {
    const {
      person,
      fund,
      checkDollars,
      portfolio,
      watchingSince = {},
    } = investor;
    const userId = people[key];
    seed.setClock(seed.getPastInstant({ days: 45 }));
    await saveInvestor(context, {
      userId,
      name: fund ?? person,
      type: fund ? 'fund' : 'angel',
      checkMinCents: toCents(checkDollars[0]),
      checkMaxCents: toCents(checkDollars[1]),
      portfolio: portfolio.map(product => products[product].id),
    });
    for (const [product, since] of getEntries(watchingSince)) {
      seed.setClock(seed.getPastInstant(since));
      await watchProduct(context, { userId, productId: products[product].id });
    }
  }

  seed.setClock(seed.getPastInstant({ hours: 18 }));
  await applyAsInvestor(context, people.applicant, APPLICATION);
};

export const addJobs = async (seed: SeedState): Promise<void> => {
  for (const { at, pay, daysAgo, ...job } of JOBS) {
    const [minPay, maxPay, currency, period] = pay;
    const unit = 10 ** minorUnitDigits(currency);
    seed.setClock(seed.getPastInstant({ days: daysAgo }));
    await postJob(seed.context, toListingRef(seed.products[at]), {
      ...job,
      payMinCents: minPay * unit,
      payMaxCents: maxPay * unit,
      currency,
      period,
      applyUrl: `https://${at}.example/jobs`,
    });
  }
};
