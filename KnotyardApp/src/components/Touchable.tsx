import React from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { layout } from '../styles/layout';

interface TouchableProps extends Omit<
  PressableProps,
  `on${string}` | 'children'
> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

/** A surface that answers a press as its platform does. A button by default. */
export const Touchable: React.FC<TouchableProps> = ({
  onPress,
  style,
  children,
  ...props
}) => (
  <TouchableRipple
    borderless
    role="button"
    onPress={() => onPress()}
    style={[props.disabled && layout.disabled, style]}
    {...props}>
    <>{children}</>
  </TouchableRipple>
);
