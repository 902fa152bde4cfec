import { type IncomingMessage, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { LIVE_PATH } from '@knotyard/contract/api/live';
import { API_ROOT } from '@knotyard/contract/endpoint';
import { ERROR_STATUS, type ErrorAnswer } from '@knotyard/contract/errors';
import addressOf from 'proxy-addr';
import type { Caller } from '../services/accounts/sessions';
import { spendTicket } from '../services/accounts/tickets';
import type { Context } from '../services/context';
import { normalizeClientIp } from '../services/clientIp';
import { notFound, Refusal } from '../services/refusal';
import { SOCKET_LIMITS } from './limits';
import { createQuota } from './quota';

const PATHS = [LIVE_PATH, API_ROOT + LIVE_PATH];

/** Says who is asking for a socket, if anyone signed in, or refuses them. */
type Admit = (request: IncomingMessage) => Promise<Caller | undefined>;

export const createAdmission = (context: Context): Admit => {
  const countForAddress = createQuota(SOCKET_LIMITS.fromAddress);
  const countForAccount = createQuota(SOCKET_LIMITS.forAccount);
  const isOurProxy = (_address: string, hop: number): boolean =>
    hop < context.settings.TRUST_PROXY;

  return async request => {
    const [path = '', query] = request.url?.split('?') ?? [];
    if (!PATHS.includes(path)) {
      throw notFound('address');
    }
    countForAddress(
      normalizeClientIp(addressOf(request, isOurProxy)),
      request.socket,
    );

    const ticket = new URLSearchParams(query).get('token');
    if (!ticket) {
      return undefined;
    }
    const caller = await spendTicket(context, 'live', ticket);
    if (!caller) {
      throw new Refusal('signed_out', 'That ticket is used or out of date.');
    }
    countForAccount(caller.userId, request.socket);
    return caller;
  };
};

export const turnAway = (
  connection: Duplex,
  { code, message, details }: Refusal,
): void => {
  const status = ERROR_STATUS[code];
  const answer: ErrorAnswer = { error: message, code };
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    details.retryAfterSeconds && `Retry-After: ${details.retryAfterSeconds}`,
  ].filter(Boolean);
  connection.end(`${head.join('\r\n')}\r\n\r\n${JSON.stringify(answer)}`, () =>
    connection.destroy(),
  );
};
