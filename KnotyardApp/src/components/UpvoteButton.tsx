import React from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { brand, radius, size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { themedStyles, usePalette } from '../styles/theme';
import { formatCompact } from '../utils/formatNumber';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below this, the count is exact, so that a voter sees it move.
const COMPACT_FROM = 10_000;

const BOUNCE_OFFSET = -6;
const BOUNCE_TIMING = { duration: 130 };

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
  const colors = usePalette();
  const color = voted ? brand.ink : colors[disabled ? 'muted' : 'ink'];
  const arrowOffset = useSharedValue(0);
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: arrowOffset.get() }],
  }));

  const handlePress = (): void => {
    if (!voted) {
      arrowOffset.set(
        withSequence(
          withTiming(BOUNCE_OFFSET, BOUNCE_TIMING),
          withTiming(0, BOUNCE_TIMING),
        ),
      );
    }
    onPress();
  };

  return (
    <Touchable
      aria-label={t('votes.upvote', { name, count: upvotes })}
      accessibilityHint={isOwn ? t('votes.own') : undefined}
      // Phones announce a toggle as selected, and browsers as pressed.
      accessibilityState={{ selected: voted }}
      aria-pressed={voted}
      disabled={disabled}
      onPress={handlePress}
      style={[
        styles.button,
        voted ? styles.voted : disabled && styles.disabled,
      ]}>
      <Animated.View style={[arrowStyle, disabled && layout.disabled]}>
        <Icon name="caret-up" color={color} />
      </Animated.View>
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
  // Only the arrow fades, so that the count stays legible.
  disabled: {
    opacity: 1,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  voted: { backgroundColor: brand.vote },
}));
