import React from 'react';
import { useTranslation } from 'react-i18next';
import { brand, radius, size, space } from '@knotyard/contract/tokens';
import { themedStyles, usePalette } from '../styles/theme';
import { formatCompact } from '../utils/formatNumber';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below this, the count is exact, so that a voter sees it move.
const COMPACT_FROM = 10_000;

interface UpvoteButtonProps {
  name: string;
  upvotes: number;
  voted: boolean;
  isOwn: boolean;
  disabled: boolean;
  onPress: () => void;
}

export const UpvoteButton: React.FC<UpvoteButtonProps> = ({
  name,
  upvotes,
  voted,
  isOwn,
  disabled,
  onPress,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ink } = usePalette();
  const color = voted ? brand.ink : ink;

  return (
    <Touchable
      aria-label={t('votes.upvote', { name, count: upvotes })}
      accessibilityHint={isOwn ? t('votes.own') : undefined}
      // Phones announce a toggle as selected, and browsers as pressed.
      accessibilityState={{ selected: voted }}
      aria-pressed={voted}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, voted && styles.voted]}>
      <Icon name="caret-up" color={color} />
      <Text variant="label" style={{ color }}>
        {upvotes < COMPACT_FROM ? upvotes : formatCompact(upvotes)}
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: size.button,
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
  voted: { backgroundColor: brand.vote },
}));
