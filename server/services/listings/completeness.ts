import { recountCompleteness } from '../../db/queries/listings';
import type { Context } from '../context';

/** Call it after changing anything that the checklist looks at. */
export const refreshCompleteness = async (
  { db }: Context,
  ...productIds: string[]
): Promise<void> => {
  await db.query(recountCompleteness, { productIds });
};
