import { ConnectionError, ForeignKeyConstraintError } from 'sequelize';
import { notFound, Refusal } from './refusal';

// PostgreSQL's classes for lost connections, exhausted resources and shutdown,
// then the operating system's.
const OUTAGE_CODE =
  /^(08|53|57P|E(CONN|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN))/;
// pg reports these with no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered)/;

interface Failure extends Error {
  code?: string;
  syscall?: string;
  /** Set by Express and its body parsers. */
  status?: number;
  /** What Sequelize wrapped. */
  original?: Failure;
}

export const isOutage = (failure: Failure): boolean => {
  const { code = '', message, syscall } = failure.original ?? failure;
  return (
    failure instanceof ConnectionError ||
    syscall === 'connect' ||
    OUTAGE_CODE.test(code) ||
    OUTAGE_MESSAGE.test(message)
  );
};

/** What to tell the user about any error. Code `internal` means a bug. */
export const explainFailure = (failure: Failure): Refusal => {
  if (failure instanceof Refusal) {
    return failure;
  }
  if (failure.status === 413) {
    return new Refusal('too_large', 'That request is too large.');
  }
  if (failure.status && failure.status < 500) {
    return new Refusal('invalid', 'That request can’t be read.');
  }
  // What the write points to was deleted a moment before.
  if (failure instanceof ForeignKeyConstraintError) {
    return notFound('record');
  }
  return isOutage(failure)
    ? new Refusal('unavailable', 'Knotyard is briefly away. Try again soon.', {
        retryAfterSeconds: 5,
      })
    : new Refusal('internal', 'Something went wrong on our side.');
};
