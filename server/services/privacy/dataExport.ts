import { personalData } from '../../db/queries/personalData';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { found } from '../refusal';

/** All that is stored about a person, as JSON that a person can read. */
export const exportPersonalData = async (
  { db, rateLimiter }: Context,
  userId: string,
): Promise<string> => {
  await rateLimiter.spend('exports', userId);
  const data = found(await db.read(personalData, { userId }), 'account');
  return JSON.stringify(parseJson(data), null, 2);
};
