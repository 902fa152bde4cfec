import { deleteLapsedSignIns } from '../services/accounts/sweep';
import type { Context } from '../services/context';
import { maintainJobQueue } from '../services/jobQueue';
import { announceDueLaunches } from '../services/launches/announce';
import { closeEndedBoards } from '../services/launches/board';
import { dropAbandonedLinks } from '../services/revenue/connecting';
import { queueDueRefreshes } from '../services/revenue/schedule';
import { refreshStackFigures } from '../services/stacks/refresh';
import { writeDueReports } from '../services/stacks/reports';
import { forgetOldSubmissions } from '../services/submissions';

// Run every minute. Each is idempotent and processes everything that is due, so
// it catches up after downtime.
const SWEEPS = [
  maintainJobQueue,
  closeEndedBoards,
  announceDueLaunches,
  deleteLapsedSignIns,
  forgetOldSubmissions,
  queueDueRefreshes,
  dropAbandonedLinks,
  refreshStackFigures,
  writeDueReports,
];

export const runSweeps = async (context: Context): Promise<void> => {
  for (const sweep of SWEEPS) {
    await sweep(context).catch(err =>
      context.logger.error({ err }, `Sweep ${sweep.name} failed`),
    );
  }
};
