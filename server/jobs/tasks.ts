import type { Context } from '../services/context';
import type { JobPayloads } from '../services/jobQueue';
import { mailReport } from '../services/moderation/reportMail';
import { mailNotification } from '../services/notifications/mail';
import { pushNotification } from '../services/notifications/push';
import { refreshRevenue } from '../services/revenue/refresh';
import { refreshStackFigures } from '../services/stacks/refresh';

type Tasks = {
  [Name in keyof JobPayloads]: (
    context: Context,
    payload: JobPayloads[Name],
  ) => Promise<void>;
};

export const tasks: Tasks = {
  mailNotification,
  mailReport,
  pushNotification,
  refreshRevenue,
  refreshStackFigures,
};
