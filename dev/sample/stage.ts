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
import type { When } from './content/types';

/** The server, and a calendar that counts back from the moment of filling. */
export interface Stage {
  context: Context;
  now: Date;
  /** Sets the server's clock, which dates whatever is done next. */
  travelTo(moment: Date): void;
  momentOf(when: When): Date;
  daysAgo(days: number): string;
  monthsAgo(months: number): string;
}

/** User ids. */
export interface Cast {
  people: Record<PersonKey, string>;
  crowd: string[];
}

/** The stage, once everyone has an account and every product is listed. */
export interface Scene extends Stage, Cast {
  products: Record<ProductKey, ProductRow>;
}

export const between = (start: Date, end: Date, share: number): Date =>
  new Date(start.getTime() + share * (end.getTime() - start.getTime()));

export const setStage = ({
  context,
  clock,
}: Pick<Backend, 'context' | 'clock'>): Stage => {
  const now = clock.now();
  return {
    context,
    now,
    travelTo: clock.set,
    momentOf: when =>
      'throughToday' in when
        ? between(startOf(dayOf(now)), now, when.throughToday)
        : new Date(sub(now, when, { in: utc })),
    daysAgo: days => shiftDay(dayOf(now), -days),
    monthsAgo: months => shiftMonth(monthOf(now), -months),
  };
};

export const asOwner = ({ id, ownerId }: ProductRow): ListingRef => ({
  productId: id,
  userId: ownerId,
});

/** `Object.entries`, keeping the type of the keys. */
export const entriesOf = <Key extends string, Value>(
  record: Partial<Record<Key, Value>>,
): [Key, Value][] => Object.entries(record) as [Key, Value][];

export const centsOf = (dollars: number): number => dollars * 100;
