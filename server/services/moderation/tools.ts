import type { ToolRow } from '../../db/models/tool';
import type { ToolPriceChangeRow } from '../../db/models/toolPriceChange';
import { toolsNamed } from '../../db/queries/listings';
import type { Context } from '../context';
import { parseInput, refuseField } from '../refusal';
import * as catalog from '../stacks/catalog';
import { type AuditEvent, runAudited, type Operator } from './auditLog';

const toToolEvent = (
  action: AuditEvent['action'],
  { id, name, category }: ToolRow,
): AuditEvent => ({
  action,
  subjectType: 'tool',
  subjectId: action === 'delete' ? undefined : id,
  subject: `${name} (${category})`,
});

const toPriceEvent = async (
  context: Context,
  action: AuditEvent['action'],
  { toolId, date }: ToolPriceChangeRow,
): Promise<AuditEvent> => ({
  action,
  subjectType: 'price',
  subjectId: toolId,
  subject: `${(await catalog.findTool(context, toolId)).name}, ${date}`,
});

export const createTool = (
  context: Context,
  operator: Operator,
  input: catalog.ToolInput,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    // `saveTool` upserts, which would overwrite an existing tool's category.
    const [duplicate] = await context.db.query(toolsNamed, {
      names: [parseInput(catalog.toolInput, input).name],
    });
    if (duplicate) {
      throw refuseField('name', 'Another tool has that name.', 'conflict');
    }
    return toToolEvent('create', await catalog.saveTool(context, input));
  });

export const updateTool = (
  context: Context,
  operator: Operator,
  id: string,
  input: catalog.ToolInput,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () =>
    toToolEvent('update', await catalog.updateTool(context, id, input)),
  );

export const deleteTool = (
  context: Context,
  operator: Operator,
  id: string,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    const tool = await catalog.findTool(context, id);
    await catalog.deleteTool(context, id);
    return toToolEvent('delete', tool);
  });

export const createPriceChange = (
  context: Context,
  operator: Operator,
  toolId: string,
  input: catalog.PriceChangeInput,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    const change = await catalog.createPriceChange(context, toolId, input);
    return toPriceEvent(context, 'create', change);
  });

export const updatePriceChange = (
  context: Context,
  operator: Operator,
  id: string,
  input: catalog.PriceChangeInput,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () =>
    toPriceEvent(
      context,
      'update',
      await catalog.updatePriceChange(context, id, input),
    ),
  );

export const deletePriceChange = (
  context: Context,
  operator: Operator,
  id: string,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    const change = await catalog.findPriceChange(context, id);
    await catalog.deletePriceChange(context, id);
    return toPriceEvent(context, 'delete', change);
  });
