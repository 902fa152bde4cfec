import { ConnectionError, ForeignKeyConstraintError } from 'sequelize';
import { notFound, Refusal } from './refusal';

// SQLSTATE classes: connection exception, insufficient resources, shutdown.
const UNAVAILABLE_SQLSTATE = /^(08|53|57P)/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNABORTED',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg throws these without a `code`.
const PG_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered)/;

interface ThrownError extends Error {
  code?: string;
  syscall?: string;
  /** `FATAL` when PostgreSQL refuses or ends the connection. */
  severity?: string;
  /** HTTP status, set by Express and its body parsers. */
  status?: number;
  /** The driver error that Sequelize wrapped. */
  original?: ThrownError;
}

export const isConnectionError = (error: ThrownError): boolean => {
  const { code = '', message, severity, syscall } = error.original ?? error;
  return (
    error instanceof ConnectionError ||
    syscall === 'connect' ||
    severity === 'FATAL' ||
    NETWORK_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    PG_CONNECTION_MESSAGE.test(message)
  );
};

/** Maps any error to a client-facing one. Code `internal` indicates a bug. */
export const toRefusal = (error: ThrownError): Refusal => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.status === 413) {
    return new Refusal('too_large', 'That request is too large.');
  }
  if (error.status && error.status < 500) {
    return new Refusal('invalid', 'That request can’t be read.');
  }
  // The referenced row was deleted concurrently.
  if (error instanceof ForeignKeyConstraintError) {
    return notFound('record');
  }
  return isConnectionError(error)
    ? new Refusal('unavailable', 'Knotyard is briefly away. Try again soon.', {
        retryAfterSeconds: 5,
      })
    : new Refusal('internal', 'Something went wrong on our side.');
};
