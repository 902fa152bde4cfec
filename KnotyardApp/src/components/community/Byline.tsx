import React from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Person } from '@knotyard/contract/api/people';
import { size } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { useIsSingleColumn } from '../useIsNarrow';

interface BylineProps {
  author: Person;
  /** Under the name. */
  details: string;
  /** Beside the details. */
  badge?: React.ReactNode;
  onPress: (author: Person) => void;
}

export const Byline: React.FC<BylineProps> = ({
  author,
  details,
  badge,
  onPress,
}) => {
  const maxNameLines = useIsSingleColumn() ? 2 : 1;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(author)}
      style={({ pressed }) => [
        layout.row,
        styles.byline,
        pressed && layout.pressed,
      ]}>
      <Logo round size={36} name={author.displayName} url={author.avatarUrl} />
      <View style={layout.shrink}>
        <View style={layout.row}>
          <Text
            variant="label"
            numberOfLines={maxNameLines}
            style={layout.shrink}>
            {author.displayName}
          </Text>
        </View>
        <View style={layout.wrap}>
          {badge}
          <Text variant="caption" tone="muted" style={layout.shrink}>
            {details}
          </Text>
        </View>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  byline: { flexGrow: 1, flexShrink: 1, minHeight: size.target },
});
