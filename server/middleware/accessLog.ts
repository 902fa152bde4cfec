import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import morgan from 'morgan';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

// Omits the query string, which can contain tickets and authorization codes.
morgan.token<Request>('path', ({ originalUrl }) => originalUrl.split('?')[0]);

const formatLine = morgan.compile(':method :path :status :response-time[1] ms');

/** Assigns each request an id, and logs one line when its response ends. */
export const createAccessLog = (logger: Logger): RequestHandler => {
  const logResponse = morgan((tokens, request, response) => {
    logger.info(
      { requestId: response.getHeader(REQUEST_ID_HEADER) },
      formatLine(tokens, request, response) ?? '',
    );
    // Tells morgan not to write the line to stdout as well.
    return undefined;
  });
  return (request, response, next) => {
    response.setHeader(REQUEST_ID_HEADER, randomUUID());
    logResponse(request, response, next);
  };
};
