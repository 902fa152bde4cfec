import React from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { UnreadDot } from './UnreadDot';
import { useIsSingleColumn, useIsStacked } from './useIsNarrow';

const ARROWS = {
  screen: 'chevron-right',
  website: 'arrow-up-right-from-square',
} as const;

export interface RowProps {
  title: string;
  /** Overrides the line limit of `title`; 0 is unlimited. */
  titleLines?: number;
  /** Beside the title. */
  badge?: React.ReactNode;
  subtitle?: string;
  /** Overrides the line limit of `subtitle`. */
  subtitleLines?: number;
  /** Under the subtitle. */
  children?: React.ReactNode;
  rank?: number;
  leading?: React.ReactNode;
  /** Follows the text, or moves below it in a single-column layout. */
  trailing?: React.ReactNode;
  /** Aligns `leading` with the title, for rows with several lines of text. */
  alignTop?: boolean;
  /** Shows an unread indicator with this accessible name. */
  unreadLabel?: string;
  /** An arrow that says where a press leads. */
  leadsTo?: keyof typeof ARROWS;
  /** A control of its own, kept outside the row's pressable part. */
  action?: React.ReactNode;
  onPress?: () => void;
}

export const Row: React.FC<RowProps> = ({
  title,
  titleLines,
  badge,
  subtitle,
  subtitleLines,
  children,
  rank,
  leading,
  trailing,
  alignTop,
  unreadLabel,
  leadsTo,
  action,
  onPress,
}) => {
  const isSingleColumn = useIsSingleColumn();
  const maxLines = isSingleColumn ? 4 : 2;
  // Stacked, `leading` and `action` share a line above the full-width text.
  const isStacked = useIsStacked() && Boolean(leading);
  const style = [
    styles.body,
    Boolean(action) && !isStacked && styles.beforeAction,
  ];
  const prefix = (
    <>
      {rank !== undefined && (
        <Text variant="label" tone="muted" style={styles.rank}>
          {rank}
        </Text>
      )}
      {alignTop ? <View style={styles.top}>{leading}</View> : leading}
    </>
  );
  const content = (
    <>
      {!isStacked && prefix}
      <View style={styles.textColumn}>
        {isStacked && (
          <View
            style={[
              styles.prefixLine,
              Boolean(action) && styles.prefixLineWithAction,
            ]}>
            {prefix}
          </View>
        )}
        <View style={styles.titleLine}>
          <Text
            variant="rowTitle"
            numberOfLines={titleLines ?? maxLines}
            style={layout.shrink}>
            {title}
          </Text>
          {badge}
        </View>
        {subtitle ? (
          <Text tone="muted" numberOfLines={subtitleLines ?? maxLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {trailing && isSingleColumn && (
          <View style={layout.wrap}>{trailing}</View>
        )}
      </View>
      {trailing && !isSingleColumn && (
        <View style={styles.trailing}>{trailing}</View>
      )}
      {unreadLabel ? <UnreadDot label={unreadLabel} /> : null}
      {leadsTo && <Icon name={ARROWS[leadsTo]} size={14} tone="muted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {action && (
        <View style={[styles.action, isStacked && styles.stackedAction]}>
          {action}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  beforeAction: { paddingRight: space.xs },
  rank: { minWidth: 18, marginRight: -6 },
  top: { alignSelf: 'flex-start', paddingTop: 2 },
  prefixLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  prefixLineWithAction: { minHeight: size.button + space.sm },
  textColumn: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  trailing: { alignItems: 'flex-end', maxWidth: '45%' },
  action: { paddingRight: space.md, paddingVertical: space.sm },
  stackedAction: { position: 'absolute', top: 0, right: 0 },
});
