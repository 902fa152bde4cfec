import type { Request, RequestHandler } from 'express';
import morgan from 'morgan';
import type { Logger } from 'pino';

// Never the query string, which is where tickets and codes travel.
morgan.token<Request>('path', ({ originalUrl }) => originalUrl.split('?')[0]);

export const accessLog = (logger: Logger): RequestHandler =>
  morgan(':method :path :status :response-time[1] ms', {
    stream: { write: line => logger.info(line.trimEnd()) },
  });
