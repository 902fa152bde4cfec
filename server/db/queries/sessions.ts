import { type JsonText, NOW, statement } from '../statement';
import { jsonObject } from './json';

export interface LiveSession {
  sessionId: string;
  userId: string;
  /** True when `last_used_at` is old enough to be worth a write. */
  needsTouch: boolean;
}

export const isLiveSession = (session: string): string => `(
  ${session}.last_used_at > ${NOW} - interval '30 days'
  and ${session}.created_at > ${NOW} - interval '1 year')`;

/** The live sessions among `tokenHashes`, keyed by token hash. */
export const sessionsByToken = statement<
  { tokenHashes: string[] },
  JsonText<Partial<Record<string, LiveSession>>>
>(`
  select json_object_agg(session.token_hash, ${jsonObject<LiveSession>({
    sessionId: 'session.id::text',
    userId: 'session.user_id::text',
    needsTouch: `session.last_used_at < ${NOW} - interval '1 hour'`,
  })})
  from sessions session
  join users on users.id = session.user_id and users.suspended_at is null
  left join sessions parent on parent.id = session.parent_id
  where session.token_hash = any ($tokenHashes::text[]) and ${isLiveSession('session')}
    and (parent.id is null or ${isLiveSession('parent')})
  having count(*) > 0`);

export interface SpentTicket {
  sessionId: string;
  userId: string;
  subject: string;
}

export const deleteTicket = statement<
  { tokenHash: string; purpose: string },
  SpentTicket
>(`
  delete from tickets using sessions session
  where session.id = tickets.session_id and tickets.token_hash = $tokenHash
    and purpose = $purpose and expires_at > ${NOW}
  returning session.id as "sessionId", session.user_id as "userId", subject`);

export interface SignedInDevice {
  sessionId: string;
  name: string;
  isCurrent: boolean;
  /** Opened by a hand-off, so it ends with the app's own session. */
  isFromApp: boolean;
  signedInAt: Date;
  lastUsedAt: Date;
}

export const devicesOfUser = statement<
  { userId: string; sessionId: string },
  SignedInDevice
>(`
  select id as "sessionId", device as name, id = $sessionId as "isCurrent",
    parent_id is not null as "isFromApp",
    created_at as "signedInAt", last_used_at as "lastUsedAt"
  from sessions where user_id = $userId and ${isLiveSession('sessions')}
  order by "isCurrent" desc, last_used_at desc, id desc`);

export const deleteLapsedSessions = statement<object>(
  `delete from sessions where not ${isLiveSession('sessions')}`,
);
