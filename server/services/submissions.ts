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
import { Refusal } from './refusal';

const LOOK_EVERY_MS = 100;
const MOST_LOOKS = 150;

interface Submission<Outcome> {
  /** The same, as JSON, for a submission and its repeats. */
  fingerprint: unknown;
  work: () => Promise<Outcome>;
  /** False for an outcome that mustn't be stored; a repeat then works anew. */
  isWorthKeeping: (outcome: Outcome) => boolean;
}

/**
 * Gives a repeat the outcome of the first, in any process. The work isn't put
 * in a transaction with the claim, as some services must outlast a refusal.
 */
export const submitOnce = async <Outcome>(
  context: Context,
  { fingerprint, work, isWorthKeeping }: Submission<Outcome>,
): Promise<Outcome> => {
  const { db } = context;
  const keyHash = keyedHash(context, 'submission', JSON.stringify(fingerprint));

  for (let looks = 0; looks < MOST_LOOKS; looks++) {
    const [isFirst] = await db.query(claimSubmission, { keyHash });
    if (isFirst) {
      try {
        const outcome = await work();
        if (isWorthKeeping(outcome)) {
          await db.query(finishSubmission, {
            keyHash,
            outcome: JSON.stringify(outcome),
          });
        }
        return outcome;
      } finally {
        await db.query(releaseSubmission, { keyHash });
      }
    }
    const [finished] = await db.query(finishedSubmission, { keyHash });
    if (finished) {
      return finished.outcome as Outcome;
    }
    await delay(LOOK_EVERY_MS);
  }
  throw new Refusal(
    'conflict',
    'This was already sent. Check whether it was saved before you send it again.',
  );
};

export const forgetOldSubmissions = async ({ db }: Context): Promise<void> => {
  await db.query(deleteOldSubmissions, {});
};
