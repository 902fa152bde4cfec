import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Founder } from '@knotyard/contract/api/founders';
import { monthOf } from '@knotyard/contract/calendar';
import { space } from '@knotyard/contract/tokens';
import { Card } from '../../../components/Card';
import { KnotsExplainer } from '../../../components/community/KnotsExplainer';
import { LabelledValue } from '../../../components/LabelledValue';
import { layout } from '../../../styles/layout';
import { formatMonth } from '../../../utils/formatDate';
import { formatNumber } from '../../../utils/formatNumber';

interface FounderStatsProps {
  founder: Founder;
}

export const FounderStats: React.FC<FounderStatsProps> = ({ founder }) => {
  const { t } = useTranslation();
  return (
    <Card style={layout.spread}>
      <LabelledValue
        label={t('community.founder.products')}
        value={formatNumber(founder.productCount)}
      />
      <LabelledValue
        label={t('community.founder.joined')}
        value={formatMonth(monthOf(new Date(founder.createdAt)))}
      />
      <View style={styles.knots}>
        <LabelledValue
          label={t('community.leaderboards.knots')}
          value={formatNumber(founder.knots)}
        />
        <KnotsExplainer iconOnly />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  knots: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
});
