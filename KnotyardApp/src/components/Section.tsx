import React from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** At the end of the title's line: a `Chip`, `Pill` or `Definition`. */
  action?: React.ReactNode;
  children?: React.ReactNode;
}

export const Section: React.FC<SectionProps> = ({
  title,
  action,
  children,
}) => (
  <View style={styles.section}>
    <View style={[layout.spread, styles.titleLine]}>
      <Text
        role="heading"
        aria-level={2}
        variant="section"
        style={layout.shrink}>
        {title}
      </Text>
      {action}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.xxs },
  titleLine: { alignContent: 'center', minHeight: size.target },
});
