import { formatChange } from '../utils/formatNumber';

const TREND_STYLES = {
  rising: { tone: 'rising', icon: 'arrow-trend-up' },
  falling: { tone: 'falling', icon: 'arrow-trend-down' },
  unchanged: { tone: 'muted', icon: 'arrow-right-long' },
} as const;

type TrendStyle = (typeof TREND_STYLES)[keyof typeof TREND_STYLES];

/** A `change` that displays as 0 at `digits` decimal places is unchanged. */
export const getTrendStyle = (change: number, digits?: number): TrendStyle => {
  if (formatChange(change, digits) === '0') {
    return TREND_STYLES.unchanged;
  }
  return change < 0 ? TREND_STYLES.falling : TREND_STYLES.rising;
};
