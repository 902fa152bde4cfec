import type { MrrPoint } from '@knotyard/contract/api/products';
import { monthOf, shiftMonth, startOf } from '@knotyard/contract/calendar';
import type { MrrStep } from '../../db/queries/revenue';

const GROWTH_MONTHS = 3;

type MonthlyMrr = Omit<MrrPoint, 'productId'>;

export const mrrAt = (steps: MrrStep[], moment: Date | number): number =>
  steps.findLast(([from]) => from <= Number(moment))?.[1] ?? 0;

/** When MRR first stood at `cents` or more, if it has by `now`. */
export const firstReached = (
  steps: MrrStep[],
  cents: number,
  now: Date,
): Date | undefined => {
  const [from] = steps.find(([, mrrCents]) => mrrCents >= cents) ?? [Infinity];
  return from <= now.getTime() ? new Date(from) : undefined;
};

/** Each month's closing MRR, from the first paying month to the current one. */
export const monthlyHistory = (steps: MrrStep[], now: Date): MonthlyMrr[] => {
  const history: MonthlyMrr[] = [];
  let month = monthOf(firstReached(steps, 1, now) ?? now);
  while (month <= monthOf(now)) {
    const next = shiftMonth(month, 1);
    const lastInstant = Math.min(startOf(next).getTime() - 1, now.getTime());
    const mrrCents = mrrAt(steps, lastInstant);
    if (mrrCents > 0 || history.length > 0) {
      history.push({ month, mrrCents });
    }
    month = next;
  }
  return history;
};

export const growthPct = (history: MonthlyMrr[]): number | null => {
  const latest = history.at(-1)?.mrrCents ?? 0;
  const earlier = history.at(-1 - GROWTH_MONTHS)?.mrrCents;
  return earlier ? ((latest - earlier) * 100) / earlier : null;
};
