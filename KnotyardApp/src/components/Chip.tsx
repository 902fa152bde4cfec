import React from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { radius, size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useIsSingleColumn } from './useIsNarrow';

interface ChipProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  filled?: boolean;
  disabled?: boolean;
}

/** A small rounded button. Its target is taller than it looks. */
export const Chip: React.FC<ChipProps> = ({
  label,
  onPress,
  icon,
  filled,
  ...props
}) => {
  const styles = useStyles();
  const maxLines = useIsSingleColumn() ? 3 : 1;
  const tone = filled ? 'onInk' : 'ink';
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        pressed && layout.pressed,
        props.disabled && layout.disabled,
      ]}
      {...props}>
      <View style={[styles.chip, filled && styles.filled]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text
          variant="label"
          tone={tone}
          numberOfLines={maxLines}
          style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
};

const useStyles = themedStyles(colors => ({
  target: {
    justifyContent: 'center',
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    paddingVertical: space.xxs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 7,
    borderRadius: radius.chip,
    backgroundColor: colors.well,
  },
  filled: { backgroundColor: colors.ink },
}));
