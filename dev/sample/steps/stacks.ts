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
import { asOwner, centsOf, entriesOf, type Scene } from '../stage';

const stackHistory = (scene: Scene, key: ProductKey): UsageInput[] => {
  const { age, stack } = PRODUCTS[key];
  const since = scene.monthsAgo(age);
  return stack.flatMap(name => {
    const move = SWITCHES.find(
      ({ to, monthsAgo }) => to === name && key in monthsAgo,
    );
    if (!move) {
      return { name, since };
    }
    const month = scene.monthsAgo(move.monthsAgo[key] ?? 0);
    return [
      { name: move.from, since, until: month },
      { name, since: month },
    ];
  });
};

export const addStacks = async (scene: Scene): Promise<void> => {
  const { context } = scene;
  scene.travelTo(scene.now);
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
      date: shiftDay(`${scene.monthsAgo(monthsAgo)}-01`, index),
      oldPrice: centsOf(dollars[0]),
      newPrice: centsOf(dollars[1]),
      note,
    });
  }
  for (const [key, product] of entriesOf(scene.products)) {
    await setStack(context, asOwner(product), stackHistory(scene, key));
  }
};
