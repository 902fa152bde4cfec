import React from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { themedStyles, usePalette } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { filled: 'onInk', outlined: 'ink', danger: 'falling' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button: React.FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  disabled,
  loading,
  style,
}) => {
  const styles = useStyles();
  const color = usePalette()[TONES[variant]];
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}>
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !loading && <Icon name={icon} color={color} />}
      <Text
        centered
        variant="rowTitle"
        tone={TONES[variant]}
        style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  filled: { backgroundColor: colors.ink },
  outlined: { borderWidth: 1, borderColor: colors.hairline },
  danger: { backgroundColor: colors.fallingTint },
}));
