import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  type CodeProof,
  codeProof,
  codeRequest,
} from '@knotyard/contract/api/auth';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import { Op } from 'sequelize';
import { lockAddress } from '../../db/queries/accounts';
import type { Context } from '../context';
import { parseInput, Refusal, refuseField } from '../refusal';
import { attemptKey, type Intent, whereOpen } from './attempts';
import type { Client } from './client';
import { mailCode } from './codeMail';
import { hashEmail, keyedHash, newToken } from './tokens';

const TRIES_FOR_CODE = 5;
const FAILURES_FOR_ADDRESS = 20;
export const FAILURE_WINDOW_HOURS = 6;

const hashCode = (context: Context, attempt: string, code: string): string =>
  keyedHash(context, 'code', `${attempt}:${code}`);

/** Mails a code, and gives the attempt that it is good for. */
export const requestCode = async (
  context: Context,
  intent: Intent,
  input: { email: string },
  client: Client,
): Promise<{ attempt: string }> => {
  const { email } = parseInput(codeRequest, input);
  await context.rateLimiter.consume('codesFromAddress', client.address);
  await context.rateLimiter.consume('codesForEmail', hashEmail(context, email));

  const attempt = newToken();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await context.db.models.Attempt.create({
    keyHash: attemptKey(context, intent, email, attempt),
    emailHash: hashEmail(context, email),
    codeHash: hashCode(context, attempt, code),
    createdAt: context.clock(),
  });
  await mailCode(context, intent, email, code);
  return { attempt };
};

const refuseIfGuessedAt = async (
  { db, clock }: Context,
  emailHash: string,
): Promise<void> => {
  const windowStart = subHours(clock(), FAILURE_WINDOW_HOURS);
  const failed = await db.models.Attempt.findAll({
    where: {
      emailHash,
      failures: { [Op.gt]: 0 },
      createdAt: { [Op.gt]: windowStart },
    },
    order: ['createdAt'],
  });
  const [oldest] = failed;
  const total = failed.reduce((sum, { failures }) => sum + failures, 0);
  if (oldest && total >= FAILURES_FOR_ADDRESS) {
    throw new Refusal(
      'rate_limited',
      'Too many wrong codes were entered for this address.',
      {
        retryAfterSeconds: differenceInSeconds(oldest.createdAt, windowStart, {
          roundingMethod: 'ceil',
        }),
      },
    );
  }
};

/**
 * Spends a code, and gives the address that it proves. Call it outside any
 * transaction: a rollback would forget the wrong tries.
 */
export const proveCode = async (
  context: Context,
  intent: Intent,
  proof: CodeProof,
): Promise<string> => {
  const { db } = context;
  const { attempt, email, code } = parseInput(codeProof, proof);
  const emailHash = hashEmail(context, email);

  const tried = await db.transaction(async () => {
    await db.query(lockAddress, { emailHash });
    await refuseIfGuessedAt(context, emailHash);
    const open = await db.models.Attempt.findOne({
      where: whereOpen(context, attemptKey(context, intent, email, attempt)),
    });
    if (!open || open.failures >= TRIES_FOR_CODE) {
      throw refuseField(
        'code',
        'That code no longer works. Ask for a new one.',
        'expired',
      );
    }
    return open.update(
      open.codeHash === hashCode(context, attempt, code)
        ? { spent: true }
        : { failures: open.failures + 1 },
    );
  });

  if (!tried.spent) {
    const advice =
      tried.failures < TRIES_FOR_CODE
        ? 'Check the newest email from us.'
        : 'Ask for a new one.';
    throw refuseField('code', `That code isn’t right. ${advice}`, 'wrong_code');
  }
  return email;
};
