import React from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { brand } from '@knotyard/contract/tokens';
import { AppTheme } from '../styles/AppTheme';
import { useOverlayEntry } from './overlayStack';
import { PinnedTextContext } from './Text';
import { ToastOutlet } from './Toast/ToastOutlet';

interface OverlayProps {
  label: string;
  /** Called by a tap outside, Android's Back and the Escape key. */
  onClose: () => void;
  children: React.ReactNode;
}

/** A dimmed window above the app, for as long as it is mounted. */
export const Overlay: React.FC<OverlayProps> = ({
  label,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const { isOnTop } = useOverlayEntry('modal', onClose);

  // iOS silently refuses to present a Modal while a sibling is presented.
  if (!isOnTop) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      {/* Resets the palette and text scale of a header that opened it. */}
      <AppTheme>
        <GestureHandlerRootView>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onClose()}
            style={[StyleSheet.absoluteFill, styles.scrim]}
          />
          <PinnedTextContext value={false}>
            {children}
            <ToastOutlet edge="top" />
          </PinnedTextContext>
        </GestureHandlerRootView>
      </AppTheme>
    </Modal>
  );
};

const styles = StyleSheet.create({ scrim: { backgroundColor: brand.scrim } });
