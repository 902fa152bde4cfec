import type { AnswerOf } from '@knotyard/contract/endpoints';
import { ping } from '../db/queries/health';
import type { JsonText } from '../db/statement';
import type { Context } from './context';
import { found } from './refusal';

export const checkHealth = async ({
  db,
}: Context): Promise<JsonText<AnswerOf<'checkHealth'>>> =>
  found(await db.read(ping, {}), 'database');
