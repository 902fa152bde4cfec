import {
  Logger,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type Task,
} from 'graphile-worker';
import type { Context } from '../services/context';
import { refreshStackFigures } from '../services/stacks/refresh';
import { runSweeps } from './sweeps';
import { tasks } from './tasks';

const workerOptions = (context: Context): RunnerOptions => {
  const queued = Object.entries(tasks).map(([name, task]): [string, Task] => [
    name,
    payload => task(context, payload as never),
  ]);
  return {
    pgPool: context.db.sidePool,
    noHandleSignals: true,
    taskList: {
      ...Object.fromEntries(queued),
      sweep: () => runSweeps(context),
    },
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') {
        context.logger.warn(message);
      }
    }),
  };
};

export const startWorker = (context: Context): Promise<Runner> =>
  run({
    ...workerOptions(context),
    concurrency: 3,
    // A delayed job is found only by polling.
    pollInterval: 500,
    crontab: '* * * * * sweep ?max=1&jobKey=sweep',
  });

/** Does all that is due now, for a caller that can't wait for the worker. */
export const runDueWork = async (context: Context): Promise<void> => {
  await runSweeps(context);
  await runOnce(workerOptions(context));
  // Its own job, if the work above queued one, isn't due for another second.
  await refreshStackFigures(context);
};
