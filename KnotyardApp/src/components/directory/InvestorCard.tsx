import React from 'react';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Investor } from '@knotyard/contract/api/directory';
import { space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import { formatMoneyRange } from '../../utils/formatMoneyRange';
import { Amount } from '../Amount';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { EntryHeading } from './EntryHeading';

const HOLDINGS_AT_FIRST = 5;

interface InvestorCardProps {
  investor: Investor;
  /** Omit it on the investor’s own page. */
  onOpenPerson?: (userId: string) => void;
  onOpenProduct: (id: string) => void;
}

export const InvestorCard: React.FC<InvestorCardProps> = ({
  investor,
  onOpenPerson,
  onOpenProduct,
}) => {
  const { t } = useTranslation();
  const { userId, name, type, portfolioProducts } = investor;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [investor.id]);
  const holdings = isExpanded
    ? portfolioProducts
    : portfolioProducts.slice(0, HOLDINGS_AT_FIRST);
  const rest = portfolioProducts.length - holdings.length;

  return (
    <Card flush>
      <EntryHeading
        title={name}
        subtitle={t(`directory.investors.type.${type}`)}
        logo={<Logo round name={name} url={investor.avatarUrl} />}
        {...(userId &&
          onOpenPerson && {
            trailing: <Icon name="chevron-right" size={14} tone="muted" />,
            onPress: () => onOpenPerson(userId),
          })}
      />
      <View style={styles.body}>
        <Amount
          value={formatMoneyRange(
            investor.checkMinCents,
            investor.checkMaxCents,
          )}
          unit={t('directory.investors.perCheck')}
        />
        {holdings.length > 0 && (
          <View>
            <Text variant="caption" tone="muted">
              {t('directory.investors.portfolio')}
            </Text>
            <View style={layout.chips}>
              {holdings.map(product => (
                <Chip
                  key={product.id}
                  label={product.name}
                  onPress={() => onOpenProduct(product.id)}
                />
              ))}
              {rest > 0 && (
                <Chip
                  icon="plus"
                  label={t('directory.investors.moreHoldings', { total: rest })}
                  onPress={() => setIsExpanded(true)}
                />
              )}
            </View>
          </View>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  body: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
});
