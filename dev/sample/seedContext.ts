import { utc } from '@date-fns/utc';
import {
  dayOf,
  monthOf,
  shiftDay,
  shiftMonth,
  startOf,
} from '@knotyard/contract/calendar';
import type { ProductRow } from '@knotyard/server/db/models/product';
import type { Context } from '@knotyard/server/services/context';
import type { ListingRef } from '@knotyard/server/services/listings/ownership';
import { sub } from 'date-fns';
import type { Backend } from '../backend';
import type { PersonKey } from './content/people';
import type { ProductKey } from './content/products';
import type { RelativeTime } from './content/types';

/** The server context, with date helpers relative to `now`. */
export interface SeedContext {
  context: Context;
  now: Date;
  /** Sets the server's clock, which dates whatever is done next. */
  setClock(instant: Date): void;
  getPastInstant(when: RelativeTime): Date;
  getPastDay(days: number): string;
  getPastMonth(months: number): string;
}

/** User ids. */
export interface SeededUsers {
  people: Record<PersonKey, string>;
  voterIds: string[];
}

export interface SeedState extends SeedContext, SeededUsers {
  products: Record<ProductKey, ProductRow>;
}

export const interpolateDate = (
  start: Date,
  end: Date,
  fraction: number,
): Date =>
  new Date(start.getTime() + fraction * (end.getTime() - start.getTime()));

export const createSeedContext = ({
  context,
  clock,
}: Pick<Backend, 'context' | 'clock'>): SeedContext => {
  const now = clock.now();
  return {
    context,
    now,
    setClock: clock.set,
    getPastInstant: when =>
      'throughToday' in when
        ? interpolateDate(startOf(dayOf(now)), now, when.throughToday)
        : new Date(sub(now, when, { in: utc })),
    getPastDay: days => shiftDay(dayOf(now), -days),
    getPastMonth: months => shiftMonth(monthOf(now), -months),
  };
};

export const toListingRef = ({ id, ownerId }: ProductRow): ListingRef => ({
  productId: id,
  userId: ownerId,
});

/** `Object.entries`, keeping the type of the keys. */
export const getEntries = <Key extends string, Value>(
  record: Partial<Record<Key, Value>>,
): [Key, Value][] => Object.entries(record) as [Key, Value][];

export const toCents = (dollars: number): number => dollars * 100;
