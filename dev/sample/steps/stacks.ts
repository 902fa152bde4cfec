import { shiftDay } from '@knotyard/contract/calendar';
import {
  setStack,
  type UsageInput,
} from '@knotyard/server/services/listings/stack';
import {
  savePriceChange,
  saveTool,
} from '@knotyard/server/services/stacks/catalog';
import { type ProductKey, PRODUCTS } from '../content/products';
import { SWITCHES } from '../content/switches';
import { PRICE_CHANGES, TOOLS } from '../content/tools';
import {
  toListingRef,
  toCents,
  getEntries,
  type SeedState,
} from '../seedContext';

const buildStackHistory = (seed: SeedState, key: ProductKey): UsageInput[] => {
  const { age, stack } = PRODUCTS[key];
  const since = seed.getPastMonth(age);
  return stack.flatMap(name => {
    const move = SWITCHES.find(
      ({ to, monthsAgo }) => to === name && key in monthsAgo,
    );
    if (!move) {
      return { name, since };
    }
    const month = seed.getPastMonth(move.monthsAgo[key] ?? 0);
    return [
      { name: move.from, since, until: month },
      { name, since: month },
    ];
  });
};

export const addStacks = async (seed: SeedState): Promise<void> => {
  const { context } = seed;
  seed.setClock(seed.now);
  for (const [category, names] of Object.entries(TOOLS)) {
    for (const name of names) {
      await saveTool(context, { name, category });
    }
  }
  for (const [
    index,
    { tool, monthsAgo, dollars, note },
  ] of PRICE_CHANGES.entries()) {
    await savePriceChange(context, {
      tool,
      date: shiftDay(`${seed.getPastMonth(monthsAgo)}-01`, index),
      oldPrice: toCents(dollars[0]),
      newPrice: toCents(dollars[1]),
      note,
    });
  }
  for (const [key, product] of getEntries(seed.products)) {
    await setStack(
      context,
      toListingRef(product),
      buildStackHistory(seed, key),
    );
  }
};
