import React from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { brand, size } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { themedStyles } from '../styles/theme';

const THUMB = 20;
const INSET = 3;
const TRAVEL = size.target - THUMB - 2 * INSET;
const SLIDE = { duration: 150 };

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Its last change is being saved. */
  busy?: boolean;
  disabled?: boolean;
}

export const Toggle: React.FC<ToggleProps> = ({
  label,
  isOn,
  onChange,
  busy,
  disabled,
}) => {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? TRAVEL : 0, SLIDE) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled || busy}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [
        styles.target,
        pressed && layout.pressed,
        disabled && layout.disabled,
      ]}>
      <View style={[styles.track, isOn && styles.on]}>
        <Animated.View style={[styles.thumb, position]} />
      </View>
    </Pressable>
  );
};

const useStyles = themedStyles(colors => ({
  target: { justifyContent: 'center', width: size.target, height: size.target },
  track: {
    padding: INSET,
    borderRadius: THUMB,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: brand.progress },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: brand.white,
  },
}));
