import { type LiveSession, sessionsByToken } from '../../db/queries/sessions';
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

/** Concurrent requests share one query. */
const findSession = async (
  { db, batcher }: Context,
  tokenHash: string,
): Promise<LiveSession | undefined> => {
  const sessions = await batcher.add(
    'sessions',
    tokenHash,
    async tokenHashes => {
      const json = await db.read(sessionsByToken, { tokenHashes });
      return json && parseJson(json);
    },
  );
  return sessions?.[tokenHash];
};

export const findCaller = async (
  context: Context,
  token: string,
): Promise<Caller | undefined> => {
  const { db, clock } = context;
  const session = await findSession(context, hashToken(token));
  if (!session) {
    return undefined;
  }
  const { needsTouch, ...caller } = session;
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
