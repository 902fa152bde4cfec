import { ERROR_STATUS, type ErrorAnswer } from '@knotyard/contract/errors';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Context } from '../services/context';
import { toRefusal } from '../services/errors';
import type { Refusal } from '../services/refusal';
import { REQUEST_ID_HEADER } from './accessLog';

type SendErrorBody = (
  refusal: Refusal,
  response: Response,
  request: Request,
) => void;

/** Logs a 5xx error, sets the status and headers, then calls `sendBody`. */
export const createErrorHandler =
  ({ logger }: Context, sendBody: SendErrorBody): ErrorRequestHandler =>
  (err, request, response, _next) => {
    const refusal = toRefusal(err);
    const status = ERROR_STATUS[refusal.code];
    if (status >= 500) {
      logger[status === 500 ? 'error' : 'warn'](
        { err, requestId: response.getHeader(REQUEST_ID_HEADER) },
        'Request failed',
      );
    }
    const { retryAfterSeconds } = refusal.details;
    if (retryAfterSeconds) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(status).set('Cache-Control', 'no-store');
    sendBody(refusal, response, request);
  };

export const sendJsonError: SendErrorBody = (
  { message, code, details },
  response,
) => {
  const [field] = Object.keys(details.faults ?? {});
  const body: ErrorAnswer = { error: message, code, field };
  response.json(body);
};
