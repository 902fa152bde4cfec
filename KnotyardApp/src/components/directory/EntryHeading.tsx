import React from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsStacked } from '../useIsNarrow';

interface EntryHeadingProps {
  logo: React.ReactNode;
  title: string;
  subtitle: string;
  trailing?: React.ReactNode;
  onPress?: () => void;
}

/** Unlike a `Row` it cuts nothing short, as no other page has these words. */
export const EntryHeading: React.FC<EntryHeadingProps> = ({
  logo,
  title,
  subtitle,
  trailing,
  onPress,
}) => {
  const isStacked = useIsStacked();
  const content = (
    <>
      {!isStacked && logo}
      <View style={layout.fill}>
        {isStacked && logo}
        <Text variant="rowTitle">{title}</Text>
        <Text tone="muted">{subtitle}</Text>
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.heading}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.heading}>{content}</View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  trailing: { alignSelf: 'center' },
});
