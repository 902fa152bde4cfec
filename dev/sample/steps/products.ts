import type { PricingTier } from '@knotyard/contract/api/products';
import { shiftDay, startOf } from '@knotyard/contract/calendar';
import { createListing } from '@knotyard/server/services/listings/listings';
import { addTimelineNote } from '@knotyard/server/services/listings/notes';
import { seededRandom } from '../../seededRandom';
import { type ProductKey, PRODUCTS } from '../content/products';
import type { SampleProduct } from '../content/types';
import { drawLogo } from '../drawLogo';
import {
  toListingRef,
  type SeededUsers,
  toCents,
  getEntries,
  type SeedState,
  type SeedContext,
} from '../seedContext';

/** One of the first `days` days of a month. */
const pickDayInMonth = (
  month: string,
  days: number,
  randomSeed: string,
): string =>
  shiftDay(`${month}-01`, Math.floor(seededRandom(randomSeed)() * days));

/** Early in its month, so that even the newest listing is two weeks old. */
export const getListingDate = (seed: SeedContext, key: ProductKey): Date =>
  startOf(pickDayInMonth(seed.getPastMonth(PRODUCTS[key].age), 14, key));

const buildPricingTiers = ({ pricing = {} }: SampleProduct): PricingTier[] =>
  getEntries(pricing).flatMap(([interval, prices]) =>
    getEntries(prices).map(([name, dollars]) => ({
      name,
      priceCents: toCents(dollars),
      interval,
    })),
  );

export const addProducts = async (
  seed: SeedContext,
  { people }: SeededUsers,
): Promise<SeedState['products']> => {
  const { context } = seed;
  const products = {} as SeedState['products'];
  for (const [key, sample] of getEntries(PRODUCTS)) {
    const { name, tagline, logo, selfReportedCost = 0, notes = {} } = sample;
    seed.setClock(getListingDate(seed, key));
    products[key] = await createListing(context, people[key], {
      name,
      tagline,
      websiteUrl: `${key}.example`,
      logo: logo && (await drawLogo(...logo)),
      pricing: buildPricingTiers(sample),
      statedCloudCost: toCents(selfReportedCost),
    });

    for (const [months, text] of Object.entries(notes)) {
      const date = pickDayInMonth(seed.getPastMonth(Number(months)), 28, text);
      seed.setClock(startOf(date));
      await addTimelineNote(context, toListingRef(products[key]), {
        date,
        text,
      });
    }
  }
  return products;
};
