import { type DestinationStream, type Logger, pino } from 'pino';

// SQLSTATE class 22, whose messages quote the invalid value.
const DATA_EXCEPTION_SQLSTATE = /^22\w{3}$/;

interface LoggedError extends Error {
  code?: string;
  /** The driver error that Sequelize wrapped. */
  original?: LoggedError;
}

// An allowlist, because a database error's other fields hold the SQL parameters.
const serializeError = (error: LoggedError): object => {
  const { name, message, stack } = error;
  const { code } = error.original ?? error;
  if (DATA_EXCEPTION_SQLSTATE.test(code ?? '')) {
    return { name, code, stack: stack?.replace(message, '[redacted]') };
  }
  return { name, code, message, stack };
};

// Buffered, because one write per line is a measurable share of a cached read.
const createStdoutDestination = (): DestinationStream =>
  pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });

export const createLogger = (
  level = 'info',
  destination = createStdoutDestination(),
): Logger => pino({ level, serializers: { err: serializeError } }, destination);
