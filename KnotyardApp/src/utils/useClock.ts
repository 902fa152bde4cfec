import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '@knotyard/contract/calendar';
import { formatAgo } from './formatDate';

const MINUTE_MS = 60_000;

const subscribeToMinutes = (notify: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const handleTick = (): void => {
    notify();
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  handleTick();
  // Timers are suspended while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', notify);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
};

/** Calls `getValue` each minute, and re-renders only if its result changed. */
export const useClockValue = <Value extends string | number>(
  getValue: (now: number) => Value,
): Value =>
  useSyncExternalStore(subscribeToMinutes, () => getValue(Date.now()));

/** The start of the current minute, in epoch milliseconds. */
export const useMinute = (): number =>
  useClockValue(now => Math.floor(now / MINUTE_MS) * MINUTE_MS);

/** The current UTC day. */
export const useToday = (): string =>
  useClockValue(now => dayOf(new Date(now)));

/** Such as "2 h ago", updated as time passes. */
export const useTimeAgo = (timestamp: string | number): string =>
  useClockValue(now => formatAgo(timestamp, now));
