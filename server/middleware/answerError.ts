import { ERROR_STATUS, type ErrorAnswer } from '@knotyard/contract/errors';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Context } from '../services/context';
import { explainFailure } from '../services/failures';
import type { Refusal } from '../services/refusal';
import { REQUEST_ID } from './accessLog';

type Present = (refusal: Refusal, response: Response, request: Request) => void;

/** Sets the status and headers for any error, then has `present` send a body. */
export const answerError =
  ({ logger }: Context, present: Present): ErrorRequestHandler =>
  (err, request, response, _next) => {
    const refusal = explainFailure(err);
    const status = ERROR_STATUS[refusal.code];
    if (status >= 500) {
      logger[status === 500 ? 'error' : 'warn'](
        { err, requestId: response.getHeader(REQUEST_ID) },
        'Request failed',
      );
    }
    const { retryAfterSeconds } = refusal.details;
    if (retryAfterSeconds) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(status).set('Cache-Control', 'no-store');
    present(refusal, response, request);
  };

export const presentAsJson: Present = (
  { message, code, details },
  response,
) => {
  const [field] = Object.keys(details.faults ?? {});
  const answer: ErrorAnswer = { error: message, code, field };
  response.json(answer);
};
