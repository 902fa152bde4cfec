import { utc } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

// Knotyard's days (YYYY-MM-DD) and months (YYYY-MM) are always those of UTC.

export const dayOf = (moment: Date): string =>
  moment.toISOString().slice(0, 10);

export const monthOf = (moment: Date): string =>
  moment.toISOString().slice(0, 7);

/** The first instant of a day or a month. */
export const startOf = (dayOrMonth: string): Date =>
  new Date(`${dayOrMonth.padEnd(10, '-01')}T00:00:00Z`);

export const shiftDay = (day: string, days: number): string =>
  dayOf(addDays(startOf(day), days, { in: utc }));

export const shiftMonth = (month: string, months: number): string =>
  monthOf(addMonths(startOf(month), months, { in: utc }));
