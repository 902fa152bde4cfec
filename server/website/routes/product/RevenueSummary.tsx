import { faCircleCheck } from '@fortawesome/free-solid-svg-icons';
import type { Product } from '@knotyard/contract/api/products';
import type React from 'react';
import { Tag } from '../../components/Tag';
import { formatGrowth, formatMrr, writeAgo } from '../../format';
import { MrrChart } from './MrrChart';

interface RevenueSummaryProps {
  product: Product;
  now: Date;
}

export const RevenueSummary: React.FC<RevenueSummaryProps> = ({
  product: { verifiedMrr, mrrGrowthPct, mrrHistory, revenueSources },
  now,
}) =>
  verifiedMrr !== null && (
    <>
      <div>
        <h2 className="muted">Monthly recurring revenue</h2>
        <p className="cluster">
          <span className="figure">{formatMrr(verifiedMrr)}</span>
          {mrrGrowthPct !== null && (
            <Tag tone={mrrGrowthPct < 0 ? 'bad' : 'good'}>
              {formatGrowth(mrrGrowthPct)}
            </Tag>
          )}
        </p>
      </div>
      {mrrHistory.length > 1 && <MrrChart points={mrrHistory} />}
      <p className="cluster">
        {revenueSources.map(({ name, lastHeardAt }) => (
          <Tag key={name} tone="good" icon={faCircleCheck}>
            Verified by {name} {writeAgo(new Date(lastHeardAt), now)}
          </Tag>
        ))}
      </p>
    </>
  );
