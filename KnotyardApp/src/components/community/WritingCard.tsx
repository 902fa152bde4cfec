import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Person } from '@knotyard/contract/api/people';
import { radius, size, space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import { Card } from '../Card';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsStacked } from '../useIsNarrow';

interface WritingCardProps {
  author: Person;
  /** After the author's handle, or above it with large text. */
  details: string;
  /** A control of its own, in the upper right corner. */
  action?: React.ReactNode;
  onPress: () => void;
  onAuthorPress: (author: Person) => void;
  children: React.ReactNode;
}

/** An article or a thread in a list. */
export const WritingCard: React.FC<WritingCardProps> = ({
  author,
  details,
  action,
  onPress,
  onAuthorPress,
  children,
}) => {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const detailsText = (
    <Text variant="caption" tone="muted">
      {details}
    </Text>
  );

  return (
    <Card flush>
      <View style={styles.top}>
        <Touchable onPress={onPress} style={styles.body}>
          {children}
          {isStacked && detailsText}
        </Touchable>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      <View style={styles.foot}>
        <Pressable
          role="button"
          onPress={() => onAuthorPress(author)}
          style={({ pressed }) => [styles.author, pressed && layout.pressed]}>
          <Logo
            round
            size={20}
            name={author.displayName}
            url={author.avatarUrl}
          />
          <Text variant="tag" numberOfLines={1} style={layout.shrink}>
            {t('community.handle', { handle: author.handle })}
          </Text>
        </Pressable>
        {!isStacked && <View style={styles.details}>{detailsText}</View>}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row' },
  body: {
    flex: 1,
    gap: space.xxs,
    padding: space.md,
    paddingBottom: size.target,
    borderRadius: radius.card,
  },
  action: {
    marginLeft: -space.xs,
    paddingTop: space.md,
    paddingRight: space.md,
  },
  // Lies over the body, so that a press beside the author still opens the card.
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -size.target,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  author: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minWidth: size.target,
    minHeight: size.target,
  },
  details: { maxWidth: '65%', pointerEvents: 'none' },
});
