import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dashboard } from '@knotyard/contract/api/listings';
import {
  type ChecklistItem,
  COMPLETE_STACK_SIZE,
} from '@knotyard/contract/api/products';
import { brand, space } from '@knotyard/contract/tokens';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Text } from '../Text';
import { ThinBar } from '../ThinBar';

interface FillInNextProps {
  dashboard: Dashboard;
  onFillIn: (item: ChecklistItem) => void;
}

export const FillInNext: React.FC<FillInNextProps> = ({
  dashboard: { completeness: percent, missingItems, stackSize },
  onFillIn,
}) => {
  const { t } = useTranslation();
  const isComplete = missingItems.length === 0;
  const stack = {
    listed: stackSize,
    needed: COMPLETE_STACK_SIZE,
    count: COMPLETE_STACK_SIZE - stackSize,
  };

  return (
    <Section
      title={t('listings.fillIn')}
      action={
        <Pill
          tone={isComplete ? 'rising' : 'muted'}
          label={t('listings.percent', { percent })}
          spoken={t('listings.percentComplete', { percent })}
        />
      }>
      <RowGroup>
        <View style={styles.progress}>
          <ThinBar share={percent / 100} color={brand.progress} />
          <Text tone="muted">
            {t(isComplete ? 'listings.complete' : 'listings.fillInWhy')}
          </Text>
        </View>
        {missingItems.map(item => (
          <Row
            key={item}
            title={t(`listings.items.${item}`, stack)}
            subtitle={t(`listings.hints.${item}`, stack)}
            leadsTo="website"
            onPress={() => onFillIn(item)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  progress: { gap: space.xs, padding: space.md, paddingBottom: space.sm },
});
