import type { Report, ReportTarget } from '@knotyard/contract/api/reports';
import type { ValidInputOf } from '@knotyard/contract/endpoints';
import {
  accusedOf,
  reportSharedConversations,
  saveReport,
} from '../../db/queries/reports';
import type { Context } from '../context';
import { queueReportMails } from '../moderation/reportMail';
import { found, Refusal } from '../refusal';

type ReportInput = ValidInputOf<'fileReport'>;

const targetOf = ({
  conversationId,
  targetType,
  targetId,
}: ReportInput): ReportTarget => {
  if (conversationId && !targetType && !targetId) {
    return { targetType: 'conversation', targetId: conversationId };
  }
  if (!conversationId && targetType && targetId) {
    return { targetType, targetId };
  }
  throw new Refusal(
    'invalid',
    'Give either a conversationId, or a targetType and a targetId.',
  );
};

export const fileReport = async (
  context: Context,
  reporterId: string,
  input: ReportInput,
): Promise<Report> => {
  const { db, rateLimiter } = context;
  const receivedAt = context.clock();
  const { targetType, targetId } = targetOf(input);
  await rateLimiter.consume('reports', reporterId);

  return db.transaction(async () => {
    const [target] = await db.query(accusedOf[targetType], {
      targetId,
      reporterId,
    });
    const { accusedId } = found(target, targetType);
    if (accusedId === reporterId) {
      throw new Refusal('invalid', 'You can’t report yourself.');
    }

    const report = { ...input, targetType, targetId, reporterId, accusedId };
    const [row] = await db.query(saveReport, report);
    if (targetType === 'person') {
      // A block hides these, and must not put them out of a report's reach.
      await db.query(reportSharedConversations, report);
    }
    const { saved } = found(row, 'report');
    // A repeated report updates the earlier row, which keeps its `createdAt`.
    if (new Date(saved.createdAt) >= receivedAt) {
      await queueReportMails(context, saved.id);
    }
    return saved;
  });
};
