import type { Report } from '@knotyard/contract/api/reports';
import type { Page } from '@knotyard/contract/fields';
import {
  type Case,
  caseOfReport,
  casePages,
  type CaseSummary,
  openReportOnConversation,
  type ReportedMessage,
  reportedMessagePages,
  reviewThrough,
} from '../../db/queries/moderation/queue';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { found, Refusal } from '../refusal';
import { type Deed, onRecord, type Operator } from './record';

export type { Case, CaseSummary };

/** Open cases come oldest first, reviewed ones newest first. */
export const listCases = async (
  context: Context,
  status: Report['status'],
  cursor?: string,
): Promise<Page<CaseSummary>> =>
  parseJson(await readPage(context, casePages[status], { cursor }));

export const findCase = async (
  { db }: Context,
  reportId: string,
): Promise<Case> => {
  const [row] = await db.query(caseOfReport, { id: reportId });
  return found(row, 'report').found;
};

const deedOn = (
  action: Deed['action'],
  { targetType, targetId, title, accused }: Case,
): Deed => ({
  action,
  subjectType: targetType,
  ...(accused && {
    subjectId: targetId,
    subject: title ?? accused.displayName,
    personId: accused.id,
  }),
});

/** Closes a report, and the earlier ones on the same target. */
export const reviewCase = (
  context: Context,
  operator: Operator,
  reportId: string,
): Promise<Deed> =>
  onRecord(context, operator, async () => {
    const reviewed = await findCase(context, reportId);
    const closed = await context.db.query(reviewThrough, { id: reportId });
    if (closed.length === 0) {
      throw new Refusal('conflict', 'That report is already reviewed.');
    }
    return deedOn('review', reviewed);
  });

/** Newest first. Each page that is read goes on the record. */
export const readReportedConversation = (
  context: Context,
  operator: Operator,
  page: { conversationId: string; cursor?: string },
): Promise<Page<ReportedMessage> & { reportId: string }> =>
  context.db.transaction(async () => {
    const [report] = await context.db.query(openReportOnConversation, page);
    if (!report) {
      throw new Refusal(
        'forbidden',
        'A conversation can be read only while a report on it is open.',
      );
    }
    await onRecord(context, operator, async () =>
      deedOn('read', await findCase(context, report.id)),
    );
    const messages = await readPage(context, reportedMessagePages, page);
    return { ...parseJson(messages), reportId: report.id };
  });
