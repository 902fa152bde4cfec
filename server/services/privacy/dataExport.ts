import { personalData } from '../../db/queries/personalData';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { found } from '../refusal';

/** Returns the data stored about `userId` as indented JSON. */
export const exportPersonalData = async (
  { db, rateLimiter }: Context,
  userId: string,
): Promise<string> => {
  await rateLimiter.consume('exports', userId);
  const data = found(await db.read(personalData, { userId }), 'account');
  return JSON.stringify(parseJson(data), null, 2);
};
