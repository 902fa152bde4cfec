import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import morgan from 'morgan';
import type { Logger } from 'pino';

export const REQUEST_ID = 'X-Request-Id';

// Never the query string, which is where tickets and codes travel.
morgan.token<Request>('path', ({ originalUrl }) => originalUrl.split('?')[0]);

const describe = morgan.compile(':method :path :status :response-time[1] ms');

/** Gives each request an id, and a line in the log once it is answered. */
export const accessLog = (logger: Logger): RequestHandler => {
  const logAnswer = morgan((tokens, request, response) => {
    logger.info(
      { requestId: response.getHeader(REQUEST_ID) },
      describe(tokens, request, response) ?? '',
    );
    return undefined;
  });
  return (request, response, next) => {
    response.setHeader(REQUEST_ID, randomUUID());
    logAnswer(request, response, next);
  };
};
