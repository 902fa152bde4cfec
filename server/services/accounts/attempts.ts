import { ATTEMPT_MINUTES } from '@knotyard/contract/api/auth';
import { subMinutes } from 'date-fns/subMinutes';
import { Op, type WhereOptions } from 'sequelize';
import type { AttemptRow } from '../../db/models/attempt';
import type { Context } from '../context';
import type { Caller } from './sessions';
import { keyedHash } from './tokens';

/** What a code or a provider's answer is wanted for. It serves nothing else. */
export type Intent =
  | { purpose: 'signIn'; sessionId?: undefined }
  | { purpose: 'confirm' | 'add'; sessionId: string };

export const SIGN_IN: Intent = { purpose: 'signIn' };

export const toConfirm = ({ sessionId }: Caller): Intent => ({
  purpose: 'confirm',
  sessionId,
});

/** To give the caller's account a new address or identity. */
export const toAdd = ({ sessionId }: Caller): Intent => ({
  purpose: 'add',
  sessionId,
});

/** `party` is the mail address, or the provider's id. */
export const attemptKey = (
  context: Context,
  { purpose, sessionId }: Intent,
  party: string,
  attempt: string,
): string =>
  keyedHash(
    context,
    'attempt',
    JSON.stringify([purpose, sessionId, party, attempt]),
  );

export const whereOpen = (
  { clock }: Context,
  keyHash: string,
): WhereOptions<AttemptRow> => ({
  keyHash,
  spent: false,
  createdAt: { [Op.gt]: subMinutes(clock(), ATTEMPT_MINUTES) },
});
