import { addSeconds } from 'date-fns/addSeconds';
import { deleteTicket, type SpentTicket } from '../../db/queries/sessions';
import type { Context } from '../context';
import type { Caller } from './sessions';
import { hashToken, newToken } from './tokens';

// A ticket stands for a session in a URL, where its token must never be.

const TICKET_SECONDS = 60;

type Purpose = 'live' | 'handoff';

export const issueTicket = async (
  { db, clock, rateLimiter }: Context,
  { userId, sessionId }: Caller,
  purpose: Purpose,
  subject = '',
): Promise<string> => {
  await rateLimiter.consume('tickets', userId);
  const ticket = newToken();
  await db.models.Ticket.create({
    tokenHash: hashToken(ticket),
    purpose,
    sessionId,
    subject,
    expiresAt: addSeconds(clock(), TICKET_SECONDS),
  });
  return ticket;
};

export const spendTicket = async (
  { db }: Context,
  purpose: Purpose,
  ticket: string,
): Promise<SpentTicket | undefined> => {
  const [spent] = await db.query(deleteTicket, {
    tokenHash: hashToken(ticket),
    purpose,
  });
  return spent;
};
