import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import {
  AFTERMATH_MONTHS,
  type FollowedPriceChange,
  type PriceChange,
} from '@knotyard/contract/api/tools';
import { monthOf, startOf } from '@knotyard/contract/calendar';
import { formatDay, formatMonth } from '../../utils/formatDate';
import { formatMoney } from '../../utils/formatNumber';

const describePrice = (cents: number): string =>
  cents === 0 ? t('stacks.prices.free') : formatMoney(cents);

export const describePrices = ({ oldPrice, newPrice }: PriceChange): string =>
  t('stacks.prices.change', {
    from: describePrice(oldPrice),
    to: describePrice(newPrice),
  });

export const isUpcoming = ({ date }: PriceChange, today: string): boolean =>
  date > today;

export const describeDate = (change: PriceChange, today: string): string => {
  const day = formatDay(change.date);
  return isUpcoming(change, today) ? t('stacks.prices.upcoming', { day }) : day;
};

export const describeLeavers = (
  { date, leftCount: count }: FollowedPriceChange,
  today: string,
): string => {
  const lastMonth = format(
    addMonths(parseISO(date), AFTERMATH_MONTHS),
    'yyyy-MM',
  );
  return lastMonth < monthOf(startOf(today))
    ? t('stacks.prices.leftBy', { count, month: formatMonth(lastMonth) })
    : t('stacks.prices.leftSince', { count });
};
