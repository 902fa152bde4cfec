import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { brand, radius, space } from '@knotyard/contract/tokens';
import { GridCard } from '../../components/GridCard';
import { IconDisc } from '../../components/IconDisc';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { useDestinations } from '../shared/useDestinations';

export const DestinationGrid: React.FC = () => {
  const { t } = useTranslation();
  const destinations = useDestinations();
  return (
    <Section title={t('search.browse')}>
      <View style={layout.grid}>
        {destinations.map(({ icon, label, onPress }, index) => (
          <GridCard key={label} flush>
            <Touchable onPress={onPress} style={styles.tile}>
              <IconDisc icon={icon} tint={brand.pastels[index]} />
              <Text variant="label" style={layout.fill}>
                {label}
              </Text>
            </Touchable>
          </GridCard>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  tile: {
    ...layout.row,
    minHeight: 64,
    padding: space.sm,
    borderRadius: radius.card,
  },
});
