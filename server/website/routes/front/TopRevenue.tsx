import type { RankingEntry } from '@knotyard/contract/api/rankings';
import type React from 'react';
import { ProductRow } from '../../components/ProductRow';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { formatGrowth } from '../../format';

const ROW_COUNT = 5;

interface TopRevenueProps {
  entries: RankingEntry[];
}

export const TopRevenue: React.FC<TopRevenueProps> = ({ entries }) =>
  entries.length > 0 && (
    <Section title="Top revenue" hint="Monthly, verified by billing sources.">
      <Rows>
        {entries.slice(0, ROW_COUNT).map(({ rank, product }) => (
          <ProductRow
            key={product.id}
            rank={rank}
            product={product}
            detail={
              product.mrrGrowthPct !== null &&
              formatGrowth(product.mrrGrowthPct)
            }
          />
        ))}
      </Rows>
    </Section>
  );
