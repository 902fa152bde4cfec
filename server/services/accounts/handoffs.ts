import type { Person } from '@knotyard/contract/api/people';
import type { Context } from '../context';
import { Refusal, refuseField } from '../refusal';
import { type Client, nameDevice } from './client';
import { readAccount } from './profile';
import { type Caller, startSession } from './sessions';
import { issueTicket, spendTicket } from './tickets';

export const HANDOFF_PATH = '/handoff';

/** The path as a browser would read it, unless that leads off our website. */
export const toOwnPath = (
  { settings }: Context,
  path: string,
): string | undefined => {
  if (!path.startsWith('/') || !URL.canParse(path, settings.PUBLIC_URL)) {
    return undefined;
  }
  const { origin, pathname, search, hash } = new URL(path, settings.PUBLIC_URL);
  // `/.//elsewhere.example` stays with us only until its dot is tidied away.
  return origin === settings.PUBLIC_URL && !pathname.startsWith('//')
    ? pathname + search + hash
    : undefined;
};

export const createHandoff = async (
  context: Context,
  caller: Caller,
  path: string,
): Promise<{ url: string }> => {
  const ownPath = toOwnPath(context, path);
  if (!ownPath) {
    throw refuseField(
      'path',
      'Give a path on this website, such as /products/new.',
    );
  }
  const ticket = await issueTicket(context, caller, 'handoff', ownPath);
  return {
    url: `${context.settings.PUBLIC_URL}${HANDOFF_PATH}?ticket=${ticket}`,
  };
};

export type Arrival =
  | { outcome: 'signedIn'; path: string; token: string }
  | { outcome: 'alreadySignedIn'; path: string }
  /** Ask first. If they agree, sign `current` out and redeem the new `ticket`. */
  | { outcome: 'someoneElse'; path: string; arriving: Person; ticket: string };

/** `current` is whoever the browser is signed in as already. */
export const redeemHandoff = async (
  context: Context,
  ticket: string,
  client: Client,
  current?: Caller,
): Promise<Arrival> => {
  const spent = await spendTicket(context, 'handoff', ticket);
  if (!spent) {
    throw new Refusal(
      'expired',
      'That link has lapsed. Open it from the app again.',
    );
  }
  const { subject: path, userId, sessionId } = spent;
  if (current?.userId === userId) {
    return { outcome: 'alreadySignedIn', path };
  }
  if (current) {
    return {
      outcome: 'someoneElse',
      path,
      arriving: await readAccount(context, userId),
      ticket: await issueTicket(context, spent, 'handoff', path),
    };
  }
  const token = await startSession(context, {
    userId,
    parentId: sessionId,
    device: nameDevice(client),
  });
  return { outcome: 'signedIn', path, token };
};
