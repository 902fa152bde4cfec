import { utc } from '@date-fns/utc';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

export interface SettableClock {
  now: () => Date;
  /** Stops the clock at a moment. */
  set(moment: Date | string): void;
  advance(duration: Duration): void;
  /** Lets it follow real time again, as it does at first. */
  release(): void;
}

export const createSettableClock = (): SettableClock => {
  let stoppedAt: Date | string | undefined;
  const now = (): Date => (stoppedAt ? new Date(stoppedAt) : new Date());
  return {
    now,
    set: moment => {
      stoppedAt = moment;
    },
    advance: duration => {
      stoppedAt = add(now(), duration, { in: utc });
    },
    release: () => {
      stoppedAt = undefined;
    },
  };
};
