import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AgainstBand, BandComparison } from '@knotyard/contract/api/tools';
import { space } from '@knotyard/contract/tokens';
import { formatPercent, formatRatio } from '../../utils/formatNumber';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Text } from '../Text';

const FORMATS = { growth: formatPercent, efficiency: formatRatio };
const TONES = { above: 'rising', level: 'muted', below: 'falling' } as const;

interface MeasureRowProps extends AgainstBand {
  measure: keyof typeof FORMATS;
}

const MeasureRow: React.FC<MeasureRowProps> = ({
  measure,
  own,
  median,
  productCount: total,
}) => {
  const { t } = useTranslation();
  const format = FORMATS[measure];
  const title = t(`stacks.comparison.${measure}`);

  if (own === null) {
    return (
      <Row title={title} subtitle={t(`stacks.comparison.missing.${measure}`)} />
    );
  }
  const figure = <Text variant="section">{format(own)}</Text>;
  if (median === null) {
    return (
      <Row
        title={title}
        subtitle={t('stacks.comparison.tooFew', { total })}
        trailing={figure}
      />
    );
  }

  const side = own > median ? 'above' : 'below';
  const place = format(own) === format(median) ? 'level' : side;
  return (
    <Row
      title={title}
      subtitle={t('stacks.comparison.median', {
        median: format(median),
        total,
      })}
      trailing={
        <>
          {figure}
          <Pill tone={TONES[place]} label={t(`stacks.comparison.${place}`)} />
        </>
      }
    />
  );
};

interface BandComparisonCardProps {
  comparison: BandComparison;
}

export const BandComparisonCard: React.FC<BandComparisonCardProps> = ({
  comparison: { band, growth, efficiency },
}) => {
  const { t } = useTranslation();
  return (
    <Section
      title={t('stacks.comparison.title')}
      definition={t('stacks.comparison.definition')}>
      <RowGroup>
        <Text tone="muted" style={styles.band}>
          {t('stacks.comparison.band', { band: t(`stacks.band.${band}`) })}
        </Text>
        <MeasureRow measure="growth" {...growth} />
        <MeasureRow measure="efficiency" {...efficiency} />
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
