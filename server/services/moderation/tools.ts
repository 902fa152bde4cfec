import type { ToolRow } from '../../db/models/tool';
import type { ToolPriceChangeRow } from '../../db/models/toolPriceChange';
import type { Context } from '../context';
import * as catalog from '../stacks/catalog';
import { type Deed, onRecord, type Operator } from './record';

const deedOnTool = (
  action: Deed['action'],
  { id, name, category }: ToolRow,
): Deed => ({
  action,
  subjectType: 'tool',
  subjectId: action === 'delete' ? undefined : id,
  subject: `${name} (${category})`,
});

const deedOnPrice = async (
  context: Context,
  action: Deed['action'],
  { toolId, date }: ToolPriceChangeRow,
): Promise<Deed> => ({
  action,
  subjectType: 'price',
  subjectId: toolId,
  subject: `${(await catalog.findTool(context, toolId)).name}, ${date}`,
});

export const addTool = (
  context: Context,
  operator: Operator,
  input: catalog.ToolInput,
): Promise<Deed> =>
  onRecord(context, operator, async () =>
    deedOnTool('save', await catalog.saveTool(context, input)),
  );

export const editTool = (
  context: Context,
  operator: Operator,
  id: string,
  input: catalog.ToolInput,
): Promise<Deed> =>
  onRecord(context, operator, async () =>
    deedOnTool('save', await catalog.updateTool(context, id, input)),
  );

export const dropTool = (
  context: Context,
  operator: Operator,
  id: string,
): Promise<Deed> =>
  onRecord(context, operator, async () => {
    const tool = await catalog.findTool(context, id);
    await catalog.deleteTool(context, id);
    return deedOnTool('delete', tool);
  });

export const addPriceChange = (
  context: Context,
  operator: Operator,
  toolId: string,
  input: catalog.PriceChangeInput,
): Promise<Deed> =>
  onRecord(context, operator, async () => {
    const { name } = await catalog.findTool(context, toolId);
    const change = await catalog.savePriceChange(context, {
      ...input,
      tool: name,
    });
    return deedOnPrice(context, 'save', change);
  });

export const editPriceChange = (
  context: Context,
  operator: Operator,
  id: string,
  input: catalog.PriceChangeInput,
): Promise<Deed> =>
  onRecord(context, operator, async () =>
    deedOnPrice(
      context,
      'save',
      await catalog.updatePriceChange(context, id, input),
    ),
  );

export const dropPriceChange = (
  context: Context,
  operator: Operator,
  id: string,
): Promise<Deed> =>
  onRecord(context, operator, async () => {
    const change = await catalog.findPriceChange(context, id);
    await catalog.deletePriceChange(context, id);
    return deedOnPrice(context, 'delete', change);
  });
