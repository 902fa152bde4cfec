import type { ReportTargetType } from '@knotyard/contract/api/reports';
import type { Page } from '@knotyard/contract/fields';
import { NOW, statement } from '../../statement';
import { isoInstant, jsonObject } from '../json';
import { pageQuery } from '../page';
import type { ContentKind } from './content';

export type SubjectType =
  ContentKind | ReportTargetType | 'investor' | 'tool' | 'price' | 'bar';

export interface AuditEvent {
  action:
    | 'review'
    | 'read'
    | 'remove'
    | 'restore'
    | 'suspend'
    | 'reinstate'
    | 'approve'
    | 'decline'
    | 'create'
    | 'update'
    | 'delete';
  subjectType: SubjectType;
  /** For `subjectType: 'price'`, the id of the tool. */
  subjectId?: string;
  /** The subject's name or title when the action was taken. */
  subject?: string;
  /** The affected user. Deleting that user clears `subject` and `note`. */
  personId?: string | null;
  note?: string;
}

export const insertAuditEvent = statement<
  AuditEvent & { operatorEmail: string | null }
>(`
  insert into operator_actions
    (operator_email, action, subject_type, subject_id, subject, person_id, note, created_at)
  values ($operatorEmail, $action, $subjectType, $subjectId, $subject, $personId,
    nullif($note, ''), ${NOW})`);

export interface AuditLogEntry extends Pick<
  AuditEvent,
  'action' | 'subjectType'
> {
  id: string;
  operatorEmail: string;
  subjectId: string | null;
  subject: string | null;
  personId: string | null;
  note: string | null;
  createdAt: string;
}

export const auditLogPages = pageQuery<
  { personId?: string },
  Page<AuditLogEntry>
>({
  item: jsonObject<AuditLogEntry>({
    id: 'id::text',
    operatorEmail: 'operator_email',
    action: 'action',
    subjectType: 'subject_type',
    subjectId: 'subject_id::text',
    subject: 'subject',
    personId: 'person_id::text',
    note: 'note',
    createdAt: isoInstant('created_at'),
  }),
  from: 'operator_actions',
  where: '$personId::bigint is null or person_id = $personId',
  key: { id: 'bigint' },
  direction: 'desc',
});
