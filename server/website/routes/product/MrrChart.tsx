import type { MrrPoint } from '@knotyard/contract/api/products';
import { brand } from '@knotyard/contract/tokens';
import type React from 'react';
import { dated } from '../../../services/stacks/reportWords';
import { formatMrr, writeShortDollars } from '../../format';

const MIN_TICK_CENTS = 10_00;
const TICK_MULTIPLES = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** The smallest round tick interval of which two reach `maxCents`. */
const getTickInterval = (maxCents: number): number => {
  const minInterval = Math.max(MIN_TICK_CENTS, maxCents / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const intervals = TICK_MULTIPLES.map(multiple => multiple * magnitude);
  return Math.min(...intervals.filter(interval => interval >= minInterval));
};

interface MrrChartProps {
  /** At least two, oldest first. */
  points: MrrPoint[];
}

export const MrrChart: React.FC<MrrChartProps> = ({ points }) => {
  const values = points.map(({ mrrCents }) => mrrCents);
  const tickInterval = getTickInterval(Math.max(...values));
  const axisMax = 2 * tickInterval;
  const lastIndex = points.length - 1;
  const line = values
    .map((cents, index) => `${index},${1 - cents / axisMax}`)
    .join(' ');
  const endpoints = [...points.slice(0, 1), ...points.slice(-1)];
  const description = endpoints
    .map(
      ({ month, mrrCents }) =>
        `${formatMrr(mrrCents)} in ${dated(month, 'MMMM yyyy')}`,
    )
    .join(' to ');

  return (
    <div
      className="chart caption"
      role="img"
      aria-label={`MRR from ${description}`}>
      <div className="y-axis">
        {[axisMax, tickInterval, 0].map(cents => (
          <span key={cents}>{writeShortDollars(cents)}</span>
        ))}
      </div>
      <svg viewBox={`0 0 ${lastIndex} 1`} preserveAspectRatio="none">
        <linearGradient id="fade" x2={0} y2={1}>
          {brand.chartFill.map((color, offset) => (
            <stop key={color} offset={offset} stopColor={color} />
          ))}
        </linearGradient>
        {[0, 0.5, 1].map(y => (
          <line key={y} x2={lastIndex} y1={y} y2={y} />
        ))}
        <polygon points={`0,1 ${line} ${lastIndex},1`} fill="url(#fade)" />
        <polyline points={line} />
      </svg>
      <div className="x-axis spread">
        {endpoints.map(({ month }) => (
          <span key={month}>{dated(month, 'MMM yyyy')}</span>
        ))}
      </div>
    </div>
  );
};
