import React from 'react';
import { useTranslation } from 'react-i18next';
import type { FounderSummary } from '@knotyard/contract/api/founders';
import { Logo } from './Logo';
import { Row, type RowProps } from './Row';

interface FounderRowProps extends Partial<Omit<RowProps, 'onPress'>> {
  founder: FounderSummary;
  onPress: (founder: FounderSummary) => void;
}

/** Picture, name, Knots and products; any of `Row`'s props replaces a part. */
export const FounderRow: React.FC<FounderRowProps> = ({
  founder,
  onPress,
  ...parts
}) => {
  const { t } = useTranslation();
  const { displayName, avatarUrl, knots, productCount } = founder;
  return (
    <Row
      title={displayName}
      subtitle={t('community.pair', {
        first: t('community.knots.count', { count: knots }),
        second: t('community.founder.productCount', { count: productCount }),
      })}
      leading={<Logo round name={displayName} url={avatarUrl} />}
      leadsTo={parts.trailing ? undefined : 'screen'}
      onPress={() => onPress(founder)}
      {...parts}
    />
  );
};
