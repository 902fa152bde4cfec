import { faCircleCheck } from '@fortawesome/free-solid-svg-icons';
import type { MrrPoint, Product } from '@knotyard/contract/api/products';
import { brand } from '@knotyard/contract/tokens';
import type React from 'react';
import { dated, percent, signed } from '../../../services/stacks/reportWords';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { writeAgo, writeMoney } from '../../format';

// Cents matter only on a small amount.
const writeMrr = (cents: number): string =>
  writeMoney(cents < 100_00 ? cents : Math.round(cents / 100) * 100);

interface HistoryProps {
  points: MrrPoint[];
}

const History: React.FC<HistoryProps> = ({ points }) => {
  const peak = Math.max(1, ...points.map(({ mrrCents }) => mrrCents));
  const width = points.length - 1;
  const line = points
    .map(({ mrrCents }, index) => `${index},${1 - mrrCents / peak}`)
    .join(' ');
  const ends = points
    .filter((_, index) => index === 0 || index === width)
    .map(
      ({ month, mrrCents }) =>
        `${dated(month, 'MMM yyyy')} · ${writeMrr(mrrCents)}`,
    );
  return (
    <figure>
      <svg
        className="chart"
        viewBox={`0 0 ${width} 1`}
        preserveAspectRatio="none"
        aria-hidden>
        <linearGradient id="fade" x2={0} y2={1}>
          {brand.chartFill.map((colour, offset) => (
            <stop key={colour} offset={offset} stopColor={colour} />
          ))}
        </linearGradient>
        <polygon points={`0,1 ${line} ${width},1`} fill="url(#fade)" />
        <polyline
          points={line}
          fill="none"
          stroke={brand.chartLine}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </svg>
      <figcaption className="spread caption">
        {ends.map(end => (
          <span key={end}>{end}</span>
        ))}
      </figcaption>
    </figure>
  );
};

interface RevenueCardProps {
  product: Product;
  now: Date;
}

export const RevenueCard: React.FC<RevenueCardProps> = ({
  product: { verifiedMrr, mrrGrowthPct, mrrHistory, revenueSources },
  now,
}) =>
  verifiedMrr !== null && (
    <Card>
      <div>
        <h2 className="muted">Monthly recurring revenue</h2>
        <p className="cluster">
          <span className="figure">{writeMrr(verifiedMrr)}</span>
          {mrrGrowthPct !== null && (
            <Tag tone={mrrGrowthPct < 0 ? 'bad' : 'good'}>
              {signed(mrrGrowthPct, percent)} in 3 months
            </Tag>
          )}
        </p>
      </div>
      {mrrHistory.length > 1 && <History points={mrrHistory} />}
      <p className="cluster">
        {revenueSources.map(({ name, lastHeardAt }) => (
          <Tag key={name} tone="good" icon={faCircleCheck}>
            Verified by {name} {writeAgo(new Date(lastHeardAt), now)}
          </Tag>
        ))}
      </p>
    </Card>
  );
