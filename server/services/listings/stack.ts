import { monthOf } from '@knotyard/contract/calendar';
import { line, month } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';
import {
  addMissingTools,
  stackHistory,
  toolsNamed,
} from '../../db/queries/listings';
import type { Context } from '../context';
import { found, parseInput, refuseField } from '../refusal';
import { refreshCompleteness } from './completeness';
import { assertOwnListing, changeListing, type ListingRef } from './ownership';

export const MAX_STACK_ENTRIES = 60;

/** Where a tool waits until an operator gives it a category. */
export const UNSORTED_CATEGORY = 'Other';

const usageInput = z.object({
  name: line(MAX_LENGTH.toolName),
  since: month,
  until: month.nullable().default(null),
});
export type UsageInput = z.input<typeof usageInput>;

const stackInput = z.object({
  stack: z
    .array(usageInput)
    .max(MAX_STACK_ENTRIES, `List at most ${MAX_STACK_ENTRIES} tools.`),
});

type Usage = z.output<typeof usageInput> & {
  productId: string;
  toolId: string;
};

const startsDuring = (one: Usage, other: Usage): boolean =>
  one.since === other.since ||
  (one.since > other.since && (!other.until || one.since < other.until));

const overlaps = (one: Usage, other: Usage): boolean =>
  one.toolId === other.toolId &&
  (startsDuring(one, other) || startsDuring(other, one));

const checkMonths = (usages: Usage[], thisMonth: string): void =>
  usages.forEach((usage, index) => {
    const { since, until } = usage;
    const field = `stack.${index}`;
    if (since > thisMonth) {
      throw refuseField(`${field}.since`, 'That month hasn’t come yet.');
    }
    if (until && (until < since || until > thisMonth)) {
      throw refuseField(`${field}.until`, `Use a month from ${since} to now.`);
    }
    if (usages.slice(0, index).some(other => overlaps(usage, other))) {
      throw refuseField(
        `${field}.name`,
        'This tool is listed twice for the same months.',
      );
    }
  });

interface Stack {
  productId: string;
  stack: UsageInput[];
}

/** Checks stacks and finds their tools, adding those that are new. */
const resolveStacks = async (
  { db, clock }: Context,
  inputs: Stack[],
): Promise<Usage[]> => {
  const stacks = inputs.map(input => ({
    ...input,
    ...parseInput(stackInput, input),
  }));
  const names = [
    ...new Set(stacks.flatMap(({ stack }) => stack.map(({ name }) => name))),
  ];
  await db.query(addMissingTools, { names, category: UNSORTED_CATEGORY });
  const tools = await db.query(toolsNamed, { names });
  const toolIds = new Map(tools.map(({ wanted, id }) => [wanted, id]));

  return stacks.flatMap(({ productId, stack }) => {
    const usages = stack.map(usage => ({
      ...usage,
      productId,
      toolId: found(toolIds.get(usage.name), 'tool'),
    }));
    checkMonths(usages, monthOf(clock()));
    return usages;
  });
};

/** A product's stack, past and present, as `setStack` takes it. */
export const listOwnStack = async (
  context: Context,
  listing: ListingRef,
): Promise<UsageInput[]> => {
  await assertOwnListing(context, listing);
  return context.db.query(stackHistory, listing);
};

/** Replaces a product's stack, past and present. */
export const setStack = (
  context: Context,
  listing: ListingRef,
  stack: UsageInput[],
): Promise<void> =>
  changeListing(context, listing, async ({ id: productId }) => {
    const { ToolUsage } = context.db.models;
    const usages = await resolveStacks(context, [{ productId, stack }]);
    await ToolUsage.destroy({ where: { productId } });
    await ToolUsage.bulkCreate(usages);
  });

const pairOf = ({ productId, toolId }: Omit<Usage, 'name'>): string =>
  `${productId} ${toolId}`;

/** For an import: adds the tools that each product has never listed. */
export const addToStacks = async (
  context: Context,
  stacks: Stack[],
): Promise<void> => {
  const { ToolUsage } = context.db.models;
  const productIds = stacks.map(({ productId }) => productId);
  const usages = await resolveStacks(context, stacks);
  const listed = await ToolUsage.findAll({ where: { productId: productIds } });
  const listedPairs = new Set(listed.map(pairOf));
  await ToolUsage.bulkCreate(
    usages.filter(usage => !listedPairs.has(pairOf(usage))),
  );
  await refreshCompleteness(context, ...productIds);
};
