import React, { useContext, useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@knotyard/contract/tokens';
import { TAB_BAR_HEIGHT } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { ToastContext } from './ToastHost';

interface ToastOutletProps {
  edge: 'top' | 'bottom';
}

export const ToastOutlet: React.FC<ToastOutletProps> = ({ edge }) => {
  const id = useId();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { message, outlets, setOutlets } = useContext(ToastContext);

  useEffect(() => {
    setOutlets?.(ids => [...ids, id]);
    return () => setOutlets?.(ids => ids.filter(other => other !== id));
  }, [id, setOutlets]);

  const shown = outlets.at(-1) === id ? message : undefined;
  useAnnouncement(shown);
  if (!shown) {
    return null;
  }
  const place =
    edge === 'top' || Keyboard.isVisible()
      ? { top: top + space.xs }
      : { bottom: bottom + TAB_BAR_HEIGHT + space.gutter };

  return (
    <Animated.View entering={FadeIn} style={[styles.toast, place]}>
      <Text role="alert" tone="onInk">
        {shown}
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
