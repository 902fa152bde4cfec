import { StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';

export const TAB_BAR_HEIGHT = 60;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  gutter: { paddingHorizontal: space.gutter },
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    rowGap: space.xxs,
  },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // No row gap: a chip's touch target already extends above and below it.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  rightAligned: { textAlign: 'right' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
