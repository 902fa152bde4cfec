import { instant, opaque } from '@knotyard/contract/fields';
import { z } from 'zod';
import type { KeyType, PageQuery } from '../db/queries/page';
import type { JsonText } from '../db/statement';
import type { Context } from './context';
import { found, refuseField } from './refusal';

const KEY_SCHEMAS: Record<KeyType, z.ZodType> = {
  bigint: z.int(),
  float8: z.number(),
  timestamptz: instant,
  text: opaque(200),
};

const parseCursor = (cursor: string, keyTypes: KeyType[]): object => {
  try {
    const decoded = Buffer.from(cursor, 'base64url').toString();
    const [passed, ...key]: unknown[] = JSON.parse(decoded);
    const named = keyTypes.map((type, index) => [
      `key${index}`,
      KEY_SCHEMAS[type].parse(key[index]),
    ]);
    return { passed: z.uint32().parse(passed), ...Object.fromEntries(named) };
  } catch {
    throw refuseField('cursor', 'That cursor doesn’t belong to this list.');
  }
};

export const readPage = async <Parameters extends object, Answer>(
  { db }: Context,
  { first, next, keyTypes }: PageQuery<Parameters, Answer>,
  parameters: NoInfer<Parameters> & { cursor?: string },
): Promise<JsonText<Answer>> => {
  const { cursor } = parameters;
  const page = await db.read(cursor ? next : first, {
    passed: 0,
    ...parameters,
    ...(cursor && parseCursor(cursor, keyTypes)),
  });
  return found(page, 'list');
};
