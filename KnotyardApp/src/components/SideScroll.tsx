import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';

interface SideScrollProps {
  ref?: React.Ref<ScrollView>;
  children: React.ReactNode;
}

/** A row inside the gutters that scrolls out to the screen's edges. */
export const SideScroll: React.FC<SideScrollProps> = props => (
  <ScrollView
    horizontal
    alwaysBounceHorizontal={false}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  content: { flexGrow: 1, paddingHorizontal: space.gutter },
});
