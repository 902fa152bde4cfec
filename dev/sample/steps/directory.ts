import { minorUnitDigits } from '@knotyard/server/services/currency';
import { applyAsInvestor } from '@knotyard/server/services/directory/applications';
import { saveInvestor } from '@knotyard/server/services/directory/investors';
import { postJob } from '@knotyard/server/services/directory/jobs';
import { watchProduct } from '@knotyard/server/services/directory/watches';
import { APPLICATION, INVESTORS } from '../content/investors';
import { JOBS } from '../content/jobs';
import { asOwner, centsOf, entriesOf, type Scene } from '../stage';

export const addInvestors = async (scene: Scene): Promise<void> => {
  const { context, people, products } = scene;
  for (const [key, investor] of entriesOf(INVESTORS)) {
    const {
      person,
      fund,
      checkDollars,
      portfolio,
      watchingSince = {},
    } = investor;
    const userId = people[key];
    scene.travelTo(scene.momentOf({ days: 45 }));
    await saveInvestor(context, {
      userId,
      name: fund ?? person,
      type: fund ? 'fund' : 'angel',
      checkMinCents: centsOf(checkDollars[0]),
      checkMaxCents: centsOf(checkDollars[1]),
      portfolio: portfolio.map(product => products[product].id),
    });
    for (const [product, since] of entriesOf(watchingSince)) {
      scene.travelTo(scene.momentOf(since));
      await watchProduct(context, { userId, productId: products[product].id });
    }
  }

  scene.travelTo(scene.momentOf({ hours: 18 }));
  await applyAsInvestor(context, people.applicant, APPLICATION);
};

export const addJobs = async (scene: Scene): Promise<void> => {
  for (const { at, pay, daysAgo, ...job } of JOBS) {
    const [least, most, currency, period] = pay;
    const unit = 10 ** minorUnitDigits(currency);
    scene.travelTo(scene.momentOf({ days: daysAgo }));
    await postJob(scene.context, asOwner(scene.products[at]), {
      ...job,
      payMinCents: least * unit,
      payMaxCents: most * unit,
      currency,
      period,
      applyUrl: `https://${at}.example/jobs`,
    });
  }
};
