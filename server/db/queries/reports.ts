import type {
  Complaint,
  Report,
  ReportTarget,
  ReportTargetType,
} from '@knotyard/contract/api/reports';
import { NOW, type Statement, statement } from '../statement';
import { isoInstant, jsonObject } from './json';

type AccusedQuery = Statement<
  { targetId: string; reporterId: string },
  { accusedId: string }
>;

const accused = (column: string, rest: string): AccusedQuery =>
  statement(`select ${column} as "accusedId" ${rest}`);

const IN_VIEW = 'target.id = $targetId and target.hidden_by is null';

/** Who answers for a target. No row if the reporter can't know of it. */
export const accusedOf: Record<ReportTargetType, AccusedQuery> = {
  // The lock makes an account's deletion wait, and so see this report.
  conversation: accused(
    'other_id',
    `from inbox_entries join conversations on id = conversation_id
    where id = $targetId and user_id = $reporterId
    for key share of conversations`,
  ),
  product: accused('owner_id', `from products target where ${IN_VIEW}`),
  thread: accused('author_id', `from threads target where ${IN_VIEW}`),
  post: accused('author_id', `from posts target where ${IN_VIEW}`),
  article: accused('author_id', `from articles target where ${IN_VIEW}`),
  job: accused(
    'company.owner_id',
    `from jobs target join products company on company.id = target.product_id
    where ${IN_VIEW} and company.hidden_by is null`,
  ),
  person: accused('id', 'from users where id = $targetId'),
};

type NewReport = Complaint & { reporterId: string; accusedId: string };

const INSERT = `insert into reports as report
  (target_type, target_id, reporter_id, accused_id, reason, note, created_at)`;

const COMPLAINT = `$reporterId::bigint, $accusedId::bigint, $reason, nullif($note, ''), ${NOW}`;

export const saveReport = statement<
  NewReport & ReportTarget,
  { saved: Report }
>(`
  ${INSERT} values ($targetType, $targetId, ${COMPLAINT})
  on conflict (target_type, target_id, reporter_id) where status = 'open'
  do update set reason = excluded.reason, note = coalesce(excluded.note, report.note)
  returning ${jsonObject<Report>({
    id: 'id::text',
    reporterId: 'reporter_id::text',
    targetType: 'target_type',
    targetId: 'target_id::text',
    conversationId: 'conversation_id::text',
    reason: 'reason',
    note: 'note',
    status: 'status',
    createdAt: isoInstant('created_at'),
  })} as saved`);

export const reportSharedConversations = statement<NewReport>(`
  ${INSERT} select 'conversation', id, ${COMPLAINT}
  from inbox_entries join conversations on id = conversation_id
  where user_id = $reporterId and other_id = $accusedId
  for key share of conversations
  on conflict do nothing`);
