import { sessionByToken } from '../../db/queries/sessions';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { hashToken, newToken } from './tokens';

/** Who is making a request, and through which sign-in. */
export interface Caller {
  userId: string;
  sessionId: string;
}

interface SessionStart {
  userId: string;
  device: string;
  /** The app's session, when this one comes of a hand-off. */
  parentId?: string;
}

/** Gives the new session's token. */
export const startSession = async (
  { db, clock }: Context,
  start: SessionStart,
): Promise<string> => {
  const token = newToken();
  const now = clock();
  await db.models.Session.create({
    ...start,
    tokenHash: hashToken(token),
    confirmedAt: start.parentId ? null : now,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
};

export const findCaller = async (
  { db, clock }: Context,
  token: string,
): Promise<Caller | undefined> => {
  const session = await db.read(sessionByToken, {
    tokenHash: hashToken(token),
  });
  if (!session) {
    return undefined;
  }
  const { needsTouch, ...caller } = parseJson(session);
  if (needsTouch) {
    await db.models.Session.update(
      { lastUsedAt: clock() },
      { where: { id: caller.sessionId } },
    );
  }
  return caller;
};

/** Its sockets, push registration and hand-offs end with it. */
export const endSession = async (
  { db }: Context,
  { userId, sessionId }: Caller,
): Promise<void> => {
  await db.models.Session.destroy({ where: { id: sessionId, userId } });
};
