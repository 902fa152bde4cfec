import type { Report } from '@knotyard/contract/api/reports';
import type { Page } from '@knotyard/contract/fields';
import {
  type Case,
  caseByReportId,
  casePages,
  type CaseSummary,
  openReportOnConversation,
  type ReportedMessage,
  reportedMessagePages,
  markReviewedUpTo,
} from '../../db/queries/moderation/queue';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { found, Refusal } from '../refusal';
import { type AuditEvent, runAudited, type Operator } from './auditLog';

export type { Case, CaseSummary };

/** Open cases come oldest first, reviewed ones newest first. */
export const listCases = async (
  context: Context,
  status: Report['status'],
  cursor?: string,
): Promise<Page<CaseSummary>> =>
  parseJson(await readPage(context, casePages[status], { cursor }));

export const getCase = async (
  { db }: Context,
  reportId: string,
): Promise<Case> => {
  const [row] = await db.query(caseByReportId, { id: reportId });
  return found(row, 'report').reportCase;
};

const toAuditEvent = (
  action: AuditEvent['action'],
  { targetType, targetId, title, accused }: Case,
): AuditEvent => ({
  action,
  subjectType: targetType,
  ...(accused && {
    subjectId: targetId,
    subject: title ?? accused.displayName,
    personId: accused.id,
  }),
});

/** Marks `reportId` and all earlier open reports on its target as reviewed. */
export const reviewCase = (
  context: Context,
  operator: Operator,
  reportId: string,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    const reportCase = await getCase(context, reportId);
    const updatedRows = await context.db.query(markReviewedUpTo, {
      id: reportId,
    });
    if (updatedRows.length === 0) {
      throw new Refusal('conflict', 'That report is already reviewed.');
    }
    return toAuditEvent('review', reportCase);
  });

/** Newest first. Requires an open report, and logs every page request. */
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
    await runAudited(context, operator, async () =>
      toAuditEvent('read', await getCase(context, report.id)),
    );
    const messages = await readPage(context, reportedMessagePages, page);
    return { ...parseJson(messages), reportId: report.id };
  });
