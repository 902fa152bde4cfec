import {
  type Job,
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

const createWorkerLogger = ({ logger }: Context): Logger =>
  new Logger(() => (level, message, meta) => {
    if (meta?.failure) {
      // Not `message`, which embeds the error and so would bypass its redaction.
      const { id, task_identifier: task, attempts } = meta.job as Job;
      logger.warn({ err: meta.error, jobId: id, task, attempts }, 'Job failed');
    } else if (level === 'error' || level === 'warning') {
      logger.warn(message);
    }
  });

const createWorkerOptions = (context: Context): RunnerOptions => {
  const taskEntries = Object.entries(tasks).map(
    ([name, task]): [string, Task] => [
      name,
      payload => task(context, payload as never),
    ],
  );
  return {
    pgPool: context.db.sidePool,
    noHandleSignals: true,
    taskList: {
      ...Object.fromEntries(taskEntries),
      sweep: () => runSweeps(context),
    },
    logger: createWorkerLogger(context),
  };
};

export const startWorker = (context: Context): Promise<Runner> =>
  run({
    ...createWorkerOptions(context),
    concurrency: 3,
    // A delayed job is found only by polling.
    pollInterval: 500,
    crontab: '* * * * * sweep ?max=1&jobKey=sweep',
  });

/** Runs the sweeps and every due job once, without starting a worker. */
export const runDueWork = async (context: Context): Promise<void> => {
  await runSweeps(context);
  await runOnce(createWorkerOptions(context));
  // Called directly, because its job is throttled and not due for another second.
  await refreshStackFigures(context);
};
