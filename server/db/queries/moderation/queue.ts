import type { Person } from '@knotyard/contract/api/people';
import type { Report } from '@knotyard/contract/api/reports';
import type { Page } from '@knotyard/contract/fields';
import { statement } from '../../statement';
import { type Fields, isoInstant, jsonArray, jsonObject } from '../json';
import { type PageQuery, pageQuery } from '../page';
import { type Content, CONTENT, selectContentJson } from './content';
import { selectPersonJson } from './accounts';

/** A case is all open reports on one target, or a single reviewed report. */
const FROM_CASE_REPORTS = `from reports other where (other.id = report.id or (
  report.status = 'open' and other.status = 'open'
  and (other.target_type, other.target_id) = (report.target_type, report.target_id)))`;

export interface CaseSummary extends Pick<
  Report,
  'id' | 'targetType' | 'targetId' | 'reason' | 'status' | 'createdAt'
> {
  /** Null for a person, a conversation, or content that has been deleted. */
  title: string | null;
  accused: Person | null;
  reportCount: number;
}

export interface CaseReport extends Pick<
  Report,
  'id' | 'reason' | 'note' | 'createdAt'
> {
  reporter: Person | null;
}

export interface Case extends CaseSummary {
  content: Content | null;
  /** Oldest first. */
  reports: CaseReport[];
}

const SUMMARY: Fields<CaseSummary> = {
  id: 'report.id::text',
  targetType: 'report.target_type',
  targetId: 'report.target_id::text',
  // One report of abuse marks the whole case.
  reason: `(select other.reason ${FROM_CASE_REPORTS}
    order by other.reason = 'abuse' desc, other.id limit 1)`,
  status: 'report.status',
  createdAt: isoInstant('report.created_at'),
  title: `(select title from ${CONTENT}
    where content.kind = report.target_type and content.id = report.target_id)`,
  accused: selectPersonJson('report.accused_id'),
  reportCount: `(select count(*) ${FROM_CASE_REPORTS})`,
};

const buildCaseQuery = (
  where: string,
  direction: 'asc' | 'desc',
): PageQuery<object, Page<CaseSummary>> =>
  pageQuery({
    item: jsonObject(SUMMARY),
    from: 'reports report',
    where,
    key: { 'report.id': 'bigint' },
    direction,
  });

export const casePages = {
  open: buildCaseQuery(
    `report.status = 'open' and report.id <= all (select other.id ${FROM_CASE_REPORTS})`,
    'asc',
  ),
  reviewed: buildCaseQuery("report.status = 'reviewed'", 'desc'),
};

export const caseByReportId = statement<{ id: string }, { reportCase: Case }>(`
  select ${jsonObject<Case>({
    ...SUMMARY,
    content: selectContentJson('report.target_type', 'report.target_id'),
    reports: jsonArray(
      jsonObject<CaseReport>({
        id: 'other.id::text',
        reason: 'other.reason',
        note: 'other.note',
        createdAt: isoInstant('other.created_at'),
        reporter: selectPersonJson('other.reporter_id'),
      }),
      `${FROM_CASE_REPORTS} order by other.id`,
    ),
  })} as "reportCase"
  from reports report where id = $id`);

/** Reports newer than `id` stay open, because the operator has not seen them. */
export const markReviewedUpTo = statement<{ id: string }, object>(`
  update reports set status = 'reviewed'
  where status = 'open' and id <= $id
    and (target_type, target_id) = (select target_type, target_id from reports where id = $id)
  returning id`);

/** The share lock blocks a concurrent review until the read is logged. */
export const openReportOnConversation = statement<
  { conversationId: string },
  { id: string }
>(`
  select id from reports
  where target_type = 'conversation' and target_id = $conversationId and status = 'open'
  order by id limit 1 for share`);

export interface ReportedMessage {
  id: string;
  sender: Person | null;
  body: string;
  sentAt: string;
}

export const reportedMessagePages = pageQuery<
  { conversationId: string },
  Page<ReportedMessage>
>({
  item: jsonObject<ReportedMessage>({
    id: 'message.id::text',
    sender: selectPersonJson('message.sender_id'),
    body: 'message.body',
    sentAt: isoInstant('message.sent_at'),
  }),
  from: 'messages message',
  where: 'message.conversation_id = $conversationId',
  key: { 'message.id': 'bigint' },
  direction: 'desc',
});
