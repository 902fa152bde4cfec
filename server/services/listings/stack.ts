import { monthOf } from '@knotyard/contract/calendar';
import { line, month } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';
import { addMissingTools, toolsNamed } from '../../db/queries/listings';
import type { Context } from '../context';
import { found, parseInput, refuseField } from '../refusal';
import { refreshCompleteness } from './completeness';
import { changeListing, type ListingRef } from './ownership';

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

/** Checks a stack and finds its tools, adding those that are new. */
const resolveStack = async (
  { db, clock }: Context,
  productId: string,
  input: UsageInput[],
): Promise<Usage[]> => {
  const { stack } = parseInput(stackInput, { stack: input });
  const names = stack.map(({ name }) => name);
  await db.query(addMissingTools, { names, category: UNSORTED_CATEGORY });
  const tools = await db.query(toolsNamed, { names });
  const toolIds = new Map(tools.map(({ wanted, id }) => [wanted, id]));
  const usages = stack.map(usage => ({
    ...usage,
    productId,
    toolId: found(toolIds.get(usage.name), 'tool'),
  }));
  checkMonths(usages, monthOf(clock()));
  return usages;
};

/** Replaces a product's stack, past and present. */
export const setStack = (
  context: Context,
  listing: ListingRef,
  input: UsageInput[],
): Promise<void> =>
  changeListing(context, listing, async ({ id: productId }) => {
    const { ToolUsage } = context.db.models;
    const usages = await resolveStack(context, productId, input);
    await ToolUsage.destroy({ where: { productId } });
    await ToolUsage.bulkCreate(usages);
  });

/** For an import: adds the tools that the product has never listed. */
export const addToStack = async (
  context: Context,
  productId: string,
  input: UsageInput[],
): Promise<void> => {
  const { ToolUsage } = context.db.models;
  const usages = await resolveStack(context, productId, input);
  const listed = await ToolUsage.findAll({ where: { productId } });
  await ToolUsage.bulkCreate(
    usages.filter(
      usage => !listed.some(({ toolId }) => toolId === usage.toolId),
    ),
  );
  await refreshCompleteness(context, productId);
};
