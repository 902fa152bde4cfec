import { clearBandFigures, storeBandFigures } from '../../db/queries/bands';
import {
  lockFigures,
  storeAftermaths,
  storeProductCounts,
  storeToolFigures,
  takeStaleFigures,
} from '../../db/queries/toolFigures';
import type { Context } from '../context';
import { UNSORTED_CATEGORY } from '../listings/stack';

/** Works out again the stored figures that a write or a new month has outdated. */
export const refreshStackFigures = ({ db }: Context): Promise<void> =>
  db.transaction(async () => {
    await db.query(lockFigures, {});
    const stale = await db.query(takeStaleFigures, {});
    const toolIds = stale.flatMap(({ toolId }) => toolId ?? []);

    if (toolIds.length > 0) {
      const batch = { toolIds, unsorted: UNSORTED_CATEGORY };
      await db.query(storeToolFigures, batch);
      await db.query(storeAftermaths, batch);
      await db.query(storeProductCounts, batch);
    }
    if (stale.some(({ toolId }) => toolId === null)) {
      await db.query(clearBandFigures, {});
      await db.query(storeBandFigures, {});
    }
  });
