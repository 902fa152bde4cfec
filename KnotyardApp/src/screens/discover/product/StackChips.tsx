import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StackEntry } from '@knotyard/contract/api/products';
import { Chip } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { layout } from '../../../styles/layout';

interface StackChipsProps {
  stack: StackEntry[];
}

export const StackChips: React.FC<StackChipsProps> = ({ stack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (stack.length === 0) {
    return null;
  }
  return (
    <Section title={t('product.stack')}>
      <View style={[layout.wrap, styles.chips]}>
        {stack.map(({ toolId, name }) => (
          <Chip
            key={toolId}
            label={name}
            onPress={() => navigation.navigate('Tool', { id: toolId })}
          />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
