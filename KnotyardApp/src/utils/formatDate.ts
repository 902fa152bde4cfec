import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

type Moment = Date | string | number;

/** A UTC day (YYYY-MM-DD), which reads the same in every zone: Nov 3, 2026 */
export const formatDay = (day: string, pattern = 'MMM d, yyyy'): string =>
  format(parseISO(day), pattern);

/** A UTC month (YYYY-MM): Nov 2026 */
export const formatMonth = (month: string, pattern = 'MMM yyyy'): string =>
  formatDay(month, pattern);

/** In the viewer's zone: 4:00 PM, with a non-breaking space. */
export const formatTime = (moment: Moment): string =>
  format(moment, 'p').replace(' ', '\u00A0');

/** In the viewer's zone: Nov 3, 2026 */
export const formatDate = (moment: Moment): string => format(moment, 'PP');

/** "2 h ago", and after a week the date. */
export const formatAgo = (moment: Moment, now: number): string => {
  const minutes = differenceInMinutes(now, moment);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);

  if (minutes < 1) {
    return t('time.justNow');
  }
  if (hours < 1) {
    return t('time.minutesAgo', { count: minutes });
  }
  if (days < 1) {
    return t('time.hoursAgo', { count: hours });
  }
  return days < 7 ? t('time.daysAgo', { count: days }) : formatDate(moment);
};
