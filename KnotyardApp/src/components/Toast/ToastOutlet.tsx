import React, { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@knotyard/contract/tokens';
import { TAB_BAR_HEIGHT } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';
import { Text } from '../Text';

export const ToastMessageContext = createContext<string | undefined>(undefined);

interface ToastOutletProps {
  edge: 'top' | 'bottom';
}

/** A modal covers the app's window, so each of them renders its own outlet. */
export const ToastOutlet: React.FC<ToastOutletProps> = ({ edge }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const message = useContext(ToastMessageContext);

  if (!message) {
    return null;
  }
  const position =
    edge === 'top' || Keyboard.isVisible()
      ? { top: top + space.xs }
      : { bottom: bottom + TAB_BAR_HEIGHT + space.gutter };

  return (
    <Animated.View entering={FadeIn} style={[styles.toast, position]}>
      <Text role="alert" tone="onInk">
        {message}
      </Text>
    </Animated.View>
  );
};

const useStyles = themedStyles(colors => ({
  toast: {
    position: 'absolute',
    right: space.gutter,
    left: space.gutter,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
