import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '@knotyard/contract/calendar';

const MINUTE_MS = 60_000;

const onEachMinute = (notify: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    notify();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  // Timers stand still while the app is in the background.
  const foreground = AppState.addEventListener('change', notify);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
};

/** The start of the current minute, in epoch milliseconds. */
export const useMinute = (): number =>
  useSyncExternalStore(
    onEachMinute,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );

/** The current UTC day. */
export const useToday = (): string =>
  useSyncExternalStore(onEachMinute, () => dayOf(new Date()));
