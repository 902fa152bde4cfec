import { cents, day, line } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';
import type { ToolRow } from '../../db/models/tool';
import type { ToolPriceChangeRow } from '../../db/models/toolPriceChange';
import { addMissingTools, toolsNamed } from '../../db/queries/listings';
import { categorySpelling } from '../../db/queries/toolCatalog';
import type { Context } from '../context';
import { refuseDuplicate } from '../duplicates';
import { refreshCompleteness } from '../listings/completeness';
import { UNSORTED_CATEGORY } from '../listings/stack';
import { found, parseInput } from '../refusal';

// The operator's upkeep of tools and their prices. Callers check who is asking.

const toolName = line(MAX_LENGTH.toolName);

export const toolInput = z.object({
  name: toolName,
  category: line(MAX_LENGTH.toolCategory),
});
export type ToolInput = z.input<typeof toolInput>;

const priceChangeInput = z
  .object({
    date: day,
    oldPrice: cents,
    newPrice: cents,
    note: line(MAX_LENGTH.note, 0).optional(),
  })
  .refine(({ oldPrice, newPrice }) => oldPrice !== newPrice, {
    path: ['newPrice'],
    error: 'This is the same as the old price.',
  });
export type PriceChangeInput = z.input<typeof priceChangeInput>;

const namedPriceChangeInput = priceChangeInput.safeExtend({ tool: toolName });

export const findTool = async ({ db }: Context, id: string): Promise<ToolRow> =>
  found(await db.models.Tool.findByPk(id), 'tool');

const findOrAddTool = async (
  context: Context,
  name: string,
  categoryIfNew = UNSORTED_CATEGORY,
): Promise<ToolRow> => {
  const names = [name];
  await context.db.query(addMissingTools, {
    names,
    category: categoryIfNew,
  });
  const [tool] = await context.db.query(toolsNamed, { names });
  return findTool(context, found(tool, 'tool').id);
};

/** "hosting" joins "Hosting", so that one category never becomes two. */
const spellCategory = async (
  { db }: Context,
  tool: ToolInput,
): Promise<string> => {
  if (tool.category.toLowerCase() === UNSORTED_CATEGORY.toLowerCase()) {
    return UNSORTED_CATEGORY;
  }
  const [known = tool] = await db.query(categorySpelling, tool);
  return known.category;
};

export const updateTool = async (
  context: Context,
  id: string,
  input: ToolInput,
): Promise<ToolRow> => {
  const { name, category } = parseInput(toolInput, input);
  const tool = await findTool(context, id);
  return tool
    .update({
      name,
      category: await spellCategory(context, { name: tool.name, category }),
    })
    .catch(refuseDuplicate('name', 'Another tool has that name.'));
};

/** Adds a tool, or updates the one of that name in any letter case. */
export const saveTool = (
  context: Context,
  input: ToolInput,
): Promise<ToolRow> =>
  context.db.transaction(async () => {
    const { name, category } = parseInput(toolInput, input);
    const { id } = await findOrAddTool(context, name, category);
    return updateTool(context, id, input);
  });

/** Also takes the tool out of every stack. */
export const deleteTool = (context: Context, id: string): Promise<void> =>
  context.db.transaction(async () => {
    const tool = await findTool(context, id);
    const usages = await context.db.models.ToolUsage.findAll({
      where: { toolId: id, until: null },
      order: ['productId'],
    });
    await tool.destroy();
    for (const { productId } of usages) {
      await refreshCompleteness(context, productId);
    }
  });

/** Adds a change, or updates that day's. `tool` is a name, added if it is new. */
export const savePriceChange = (
  context: Context,
  input: PriceChangeInput & { tool: string },
): Promise<ToolPriceChangeRow> =>
  context.db.transaction(async () => {
    const { tool, note, ...fields } = parseInput(namedPriceChangeInput, input);
    const { id: toolId } = await findOrAddTool(context, tool);
    const [change] = await context.db.models.ToolPriceChange.findOrBuild({
      where: { toolId, date: fields.date },
    });
    return change.set({ ...fields, note: note ?? change.note ?? '' }).save();
  });

export const findPriceChange = async (
  { db }: Context,
  id: string,
): Promise<ToolPriceChangeRow> =>
  found(await db.models.ToolPriceChange.findByPk(id), 'price change');

const refuseDuplicateDate = refuseDuplicate(
  'date',
  'This tool already has a change that day.',
);

/** Unlike `savePriceChange`, never overwrites a change with the same date. */
export const createPriceChange = async (
  context: Context,
  toolId: string,
  input: PriceChangeInput,
): Promise<ToolPriceChangeRow> => {
  const { note = '', ...fields } = parseInput(priceChangeInput, input);
  await findTool(context, toolId);
  return context.db.models.ToolPriceChange.create({
    ...fields,
    toolId,
    note,
  }).catch(refuseDuplicateDate);
};

export const updatePriceChange = async (
  context: Context,
  id: string,
  input: PriceChangeInput,
): Promise<ToolPriceChangeRow> =>
  (await findPriceChange(context, id))
    .update(parseInput(priceChangeInput, input))
    .catch(refuseDuplicateDate);

export const deletePriceChange = async (
  context: Context,
  id: string,
): Promise<void> => (await findPriceChange(context, id)).destroy();
