import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type CostBand, mrrBand } from '@knotyard/contract/api/tools';
import { space } from '@knotyard/contract/tokens';
import { formatCompactMoney, formatRatio } from '../../utils/formatNumber';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Text } from '../Text';
import { QuietCard } from './QuietCard';

// Above this font scale, words no longer fit the three columns.
const MAX_FONT_SCALE = 1.4;

const NO_PRODUCTS = {
  productCount: 0,
  medianCloudCost: null,
  medianEfficiency: null,
};

const CellText: typeof Text = props => (
  <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />
);

const BandRow: React.FC<CostBand> = ({
  band,
  productCount,
  medianCloudCost,
  medianEfficiency,
}) => {
  const { t } = useTranslation();
  return (
    <View role="row" style={styles.row}>
      <View role="rowheader" style={styles.band}>
        <CellText variant="label">{t(`stacks.band.${band}`)}</CellText>
        <CellText variant="caption" tone="muted">
          {t('stacks.products', { count: productCount })}
        </CellText>
      </View>
      {medianCloudCost === null || medianEfficiency === null ? (
        <CellText role="cell" tone="muted" style={[styles.figure, styles.wide]}>
          {t('stacks.notEnough')}
        </CellText>
      ) : (
        <>
          <CellText role="cell" variant="rowTitle" style={styles.figure}>
            {formatCompactMoney(medianCloudCost)}
          </CellText>
          <CellText role="cell" variant="rowTitle" style={styles.figure}>
            {formatRatio(medianEfficiency)}
          </CellText>
        </>
      )}
    </View>
  );
};

interface CostBandsProps {
  bands: CostBand[];
}

export const CostBands: React.FC<CostBandsProps> = ({ bands }) => {
  const { t } = useTranslation();
  const title = t('stacks.costs.title');

  return (
    <Section title={title} definition={t('stacks.costs.definition')}>
      {bands.some(({ medianCloudCost }) => medianCloudCost !== null) ? (
        <View role="table" aria-label={title}>
          <RowGroup>
            <View role="row" style={styles.row}>
              {(['mrr', 'cost', 'efficiency'] as const).map(column => (
                <CellText
                  key={column}
                  role="columnheader"
                  variant="caption"
                  tone="muted"
                  style={column === 'mrr' ? styles.band : styles.figure}>
                  {t(`stacks.costs.${column}`)}
                </CellText>
              ))}
            </View>
            {mrrBand.options.map(band => (
              <BandRow
                key={band}
                band={band}
                {...NO_PRODUCTS}
                {...bands.find(figures => figures.band === band)}
              />
            ))}
          </RowGroup>
        </View>
      ) : (
        <QuietCard>{t('stacks.costs.none')}</QuietCard>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
  },
  band: { flex: 1.1 },
  figure: { flex: 1, textAlign: 'right' },
  wide: { flex: 2 },
});
