import type { Context } from '../services/context';
import type { JobPayloads } from '../services/jobQueue';

type Tasks = {
  [Name in keyof JobPayloads]: (
    context: Context,
    payload: JobPayloads[Name],
  ) => Promise<void>;
};

export const tasks: Partial<Tasks> = {};
