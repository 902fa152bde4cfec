import React from 'react';
import { View } from 'react-native';
import { brand, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import { Paragraph } from './Paragraph';
import { Text } from './Text';

interface TimelineProps {
  entries: { caption: string; text: string }[];
}

export const Timeline: React.FC<TimelineProps> = ({ entries }) => {
  const styles = useStyles();
  return (
    <View role="list">
      {entries.map(({ caption, text }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <View key={index} accessible role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <View style={styles.dot} />
              {!isLast && <View style={styles.thread} />}
            </View>
            <View style={[layout.fill, !isLast && styles.spaced]}>
              <Text variant="caption" tone="muted">
                {caption}
              </Text>
              <Paragraph>{text}</Paragraph>
            </View>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  entry: { flexDirection: 'row', gap: space.sm },
  rail: { top: space.xxs, alignItems: 'center' },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: brand.timelineDot,
  },
  thread: { flex: 1, width: 1, backgroundColor: colors.hairline },
  spaced: { paddingBottom: space.md },
}));
