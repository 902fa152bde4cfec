import React, { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { radius, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import { ErrorText } from './ErrorText';
import { Overlay } from './Overlay';
import { Text } from './Text';

const INITIAL_OFFSET_Y = 320;
const CLOSE_THRESHOLD_Y = 80;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Mounted only while the sheet is visible. */
  children: React.ReactNode;
}

const Panel: React.FC<SheetProps> = ({ title, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const offsetY = useSharedValue(INITIAL_OFFSET_Y);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const drag = usePanGesture({
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, canceled }) => {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (!canceled && translationY > CLOSE_THRESHOLD_Y) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.dock, { paddingTop: top + space.xl * 2 }]}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, position]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={layout.gutter}>
            <View style={styles.grabber} />
            <Text role="heading" variant="section" numberOfLines={3}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: bottom + space.gutter },
          ]}>
          <ErrorBoundary
            fallback={<ErrorText message={t('errors.unexpected')} />}>
            {children}
          </ErrorBoundary>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

export const Sheet: React.FC<SheetProps> = props =>
  props.visible && (
    <Overlay label={props.title} onClose={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );

const useStyles = themedStyles(colors => ({
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.xs,
    marginBottom: space.gutter,
    borderRadius: 2,
    backgroundColor: colors.hairline,
  },
  content: {
    gap: space.sm,
    paddingTop: space.xs,
    paddingHorizontal: space.gutter,
  },
}));
