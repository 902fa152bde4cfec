import type { User } from '@knotyard/contract/api/people';
import { type Page, prose } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';
import {
  type AuditEvent,
  insertAuditEvent,
  type AuditLogEntry,
  auditLogPages,
  type SubjectType,
} from '../../db/queries/moderation/auditLog';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { parseInput } from '../refusal';

export type { AuditEvent, AuditLogEntry, SubjectType };

/** The acting operator and an audit `note`. The caller checks authorization. */
export interface Operator extends Pick<User, 'email'> {
  note?: string;
}

const noteInput = z.object({ note: prose(MAX_LENGTH.note, 0).optional() });

/** Runs `operation` and logs the event it returns, in one transaction. */
export const runAudited = (
  { db }: Context,
  operator: Operator,
  operation: () => Promise<AuditEvent>,
): Promise<AuditEvent> =>
  db.transaction(async () => {
    const { note } = parseInput(noteInput, operator);
    const event = await operation();
    await db.query(insertAuditEvent, {
      note,
      ...event,
      operatorEmail: operator.email,
    });
    return event;
  });

/** Newest first. `filter.personId` limits the entries to one affected user. */
export const listAuditLog = async (
  context: Context,
  filter: { personId?: string; cursor?: string },
): Promise<Page<AuditLogEntry>> =>
  parseJson(await readPage(context, auditLogPages, filter));
