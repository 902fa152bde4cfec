import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FollowedPriceChange } from '@knotyard/contract/api/tools';
import { space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import { joinDetails } from '../../utils/joinDetails';
import { useToday } from '../../utils/useClock';
import { Chip } from '../Chip';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Text } from '../Text';
import { PricePill } from './PricePill';
import {
  describeDate,
  describeLeavers,
  describePrices,
  isUpcoming,
} from './priceWords';
import { QuietCard } from './QuietCard';

interface PriceHistoryProps {
  changes: FollowedPriceChange[];
  onOpenTool: (id: string) => void;
}

export const PriceHistory: React.FC<PriceHistoryProps> = ({
  changes,
  onOpenTool,
}) => {
  const { t } = useTranslation();
  const today = useToday();
  const title = t('stacks.prices.title');

  return (
    <Section title={title} definition={t('stacks.prices.definition')}>
      {changes.length === 0 ? (
        <QuietCard>{t('stacks.prices.none')}</QuietCard>
      ) : (
        <RowGroup>
          {changes.map(change => (
            <View key={change.id} style={styles.change}>
              <View style={layout.spread}>
                <Text variant="rowTitle">{describePrices(change)}</Text>
                <PricePill change={change} />
              </View>
              <Text tone="muted">
                {joinDetails([describeDate(change, today), change.note])}
              </Text>
              {!isUpcoming(change, today) && (
                <Text>{describeLeavers(change, today)}</Text>
              )}
              <View style={layout.chips}>
                {change.leftFor.map(({ id, name, count }) => (
                  <Chip
                    key={id}
                    label={t('stacks.prices.leftFor', { name, total: count })}
                    onPress={() => onOpenTool(id)}
                  />
                ))}
              </View>
            </View>
          ))}
        </RowGroup>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  change: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
});
