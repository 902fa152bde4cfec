import { setTimeout as delay } from 'node:timers/promises';
import {
  claimSubmission,
  deleteOldSubmissions,
  finishedSubmission,
  finishSubmission,
  releaseSubmission,
} from '../db/queries/submissions';
import { keyedHash } from './accounts/tokens';
import type { Context } from './context';
import { decryptJson, encryptJson } from './encryption';
import { Refusal } from './refusal';

const POLL_INTERVAL_MS = 100;
const MAX_POLLS = 150;

interface Submission<Outcome> {
  /** The same, as JSON, for a submission and its repeats. */
  fingerprint: unknown;
  work: () => Promise<Outcome>;
  /** False for an outcome that can't be stored; a repeat then runs `work` again. */
  isReplayable: (outcome: Outcome) => boolean;
}

/**
 * Gives a repeat the outcome of the first, in any process. The work isn't put
 * in a transaction with the claim, as some services must outlast a refusal.
 */
export const submitOnce = async <Outcome>(
  context: Context,
  { fingerprint, work, isReplayable }: Submission<Outcome>,
): Promise<Outcome> => {
  const { db } = context;
  const request = JSON.stringify(fingerprint);
  const keyHash = keyedHash(context, 'submission', request);
  // An outcome can hold a session token, so only the same request can read it.
  const outcomeKey = Buffer.from(
    keyedHash(context, 'submission outcome', request),
    'base64url',
  );

  for (let pollCount = 0; pollCount < MAX_POLLS; pollCount++) {
    const [isFirst] = await db.query(claimSubmission, { keyHash });
    if (isFirst) {
      try {
        const outcome = await work();
        if (isReplayable(outcome)) {
          await db.query(finishSubmission, {
            keyHash,
            outcome: encryptJson(outcomeKey, outcome),
          });
        }
        return outcome;
      } finally {
        await db.query(releaseSubmission, { keyHash });
      }
    }
    const [finished] = await db.query(finishedSubmission, { keyHash });
    if (finished) {
      return decryptJson(outcomeKey, finished.outcome) as Outcome;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Refusal(
    'conflict',
    'This was already sent. Check whether it was saved before you send it again.',
  );
};

export const forgetOldSubmissions = async ({ db }: Context): Promise<void> => {
  await db.query(deleteOldSubmissions, {});
};
