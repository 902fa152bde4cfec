import React from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { Definition } from './Definition';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Explains the section's figures, from an icon beside the title. */
  definition?: string;
  /** At the end of the title's line: a `Chip` or a `Pill`. */
  action?: React.ReactNode;
  children?: React.ReactNode;
}

export const Section: React.FC<SectionProps> = ({
  title,
  definition,
  action,
  children,
}) => (
  <View style={styles.section}>
    <View style={[layout.spread, styles.titleLine]}>
      <View style={styles.title}>
        <Text
          role="heading"
          aria-level={2}
          variant="section"
          style={layout.shrink}>
          {title}
        </Text>
        {definition ? <Definition title={title} body={definition} /> : null}
      </View>
      {action}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.xxs },
  title: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  titleLine: { alignContent: 'center', minHeight: size.target },
});
