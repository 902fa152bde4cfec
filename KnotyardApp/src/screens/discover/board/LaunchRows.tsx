import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardEntry } from '@knotyard/contract/api/launches';
import { MrrBadge } from '../../../components/MrrBadge';
import { ProductRow } from '../../../components/ProductRow';
import { Text } from '../../../components/Text';
import { useOpenPage } from '../../../hooks/useSummaries';
import { formatCompactMoney } from '../../../utils/formatNumber';
import { Upvote } from '../../shared/Upvote';

interface LaunchRowProps {
  entry: BoardEntry;
}

export const LaunchRow: React.FC<LaunchRowProps> = memo(({ entry }) => (
  <ProductRow
    rank={entry.rank}
    product={entry.product}

    action={
      <Upvote
        targetType="launch"
        target={entry}
        name={entry.product.name}
        ownerId={entry.product.ownerId}
      />
    }
    onPress={useOpenPage('Product')}
  />
));

export const ThenAndNowRow: React.FC<LaunchRowProps> = memo(
  ({ entry: { product, rank, mrrAtLaunch } }) => {
    const { t } = useTranslation();
    const then = product.revenueVerified
      ? mrrAtLaunch !== null &&
        t('discover.board.mrrThen', {
          amount: formatCompactMoney(mrrAtLaunch),
        })
      : t('discover.board.unverified');

    return (
      <ProductRow
        product={product}
        subtitle={t('discover.board.launchRank', { rank })}
        badge={null}
        trailing={
          <>
            <MrrBadge named cents={product.verifiedMrr} />
            <Text variant="caption" tone="muted">
              {then}
            </Text>
          </>
        }
        onPress={useOpenPage('Product')}
      />
    );
  },
);
