import type { Person } from '@knotyard/contract/api/people';
import type { Report } from '@knotyard/contract/api/reports';
import type { Page } from '@knotyard/contract/fields';
import { statement } from '../../statement';
import { type Fields, isoInstant, jsonArray, jsonObject } from '../json';
import { type PageQuery, pageQuery } from '../page';
import { type Content, CONTENT, contentOrNull } from './content';
import { personOrNull } from './people';

/** The open reports on one target are one case. A reviewed one stands alone. */
const OF_SAME_CASE = `from reports other where (other.id = report.id or (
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

export interface Filing extends Pick<
  Report,
  'id' | 'reason' | 'note' | 'createdAt'
> {
  reporter: Person | null;
}

export interface Case extends CaseSummary {
  content: Content | null;
  /** Oldest first. */
  filings: Filing[];
}

const SUMMARY: Fields<CaseSummary> = {
  id: 'report.id::text',
  targetType: 'report.target_type',
  targetId: 'report.target_id::text',
  reason: 'report.reason',
  status: 'report.status',
  createdAt: isoInstant('report.created_at'),
  title: `(select title from ${CONTENT}
    where content.kind = report.target_type and content.id = report.target_id)`,
  accused: personOrNull('report.accused_id'),
  reportCount: `(select count(*) ${OF_SAME_CASE})`,
};

const cases = (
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
  open: cases(
    `report.status = 'open' and report.id <= all (select other.id ${OF_SAME_CASE})`,
    'asc',
  ),
  reviewed: cases("report.status = 'reviewed'", 'desc'),
};

export const caseOfReport = statement<{ id: string }, { found: Case }>(`
  select ${jsonObject<Case>({
    ...SUMMARY,
    content: contentOrNull('report.target_type', 'report.target_id'),
    filings: jsonArray(
      jsonObject<Filing>({
        id: 'other.id::text',
        reason: 'other.reason',
        note: 'other.note',
        createdAt: isoInstant('other.created_at'),
        reporter: personOrNull('other.reporter_id'),
      }),
      `${OF_SAME_CASE} order by other.id`,
    ),
  })} as found
  from reports report where id = $id`);

/** A report that came after `id` hasn't been seen, and stays open. */
export const reviewThrough = statement<{ id: string }, object>(`
  update reports set status = 'reviewed'
  where status = 'open' and id <= $id
    and (target_type, target_id) = (select target_type, target_id from reports where id = $id)
  returning id`);

/** The lock keeps it open until the reading is on record. */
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
    sender: personOrNull('message.sender_id'),
    body: 'message.body',
    sentAt: isoInstant('message.sent_at'),
  }),
  from: 'messages message',
  where: 'message.conversation_id = $conversationId',
  key: { 'message.id': 'bigint' },
  direction: 'desc',
});
