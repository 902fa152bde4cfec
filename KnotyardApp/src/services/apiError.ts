import type { ErrorCode } from '@knotyard/contract/errors';

/** The server's codes, and those for a call that it never answered properly. */
export type FailureCode =
  ErrorCode | 'timeout' | 'unreachable' | 'unreadable' | 'session_ended';

interface FailureDetails {
  status?: number;
  /** The server's own explanation, written for people. */
  sentence?: string;
  field?: string;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  /** A `FailureCode`, or a code from a newer server. */
  readonly code: string;
  readonly details: FailureDetails;

  constructor(code: string, details: FailureDetails = {}) {
    super(details.sentence ?? code);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]): boolean =>
  error instanceof ApiError && codes.some(code => code === error.code);

/** True if no retry can load the record. `invalid` is a malformed deep link. */
export const isGoneError = (error: unknown): boolean =>
  failedWith(error, 'not_found', 'forbidden', 'invalid');
