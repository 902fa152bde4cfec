import React, { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { brand, radius, size, space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

interface MenuPopoverProps {
  anchor: React.RefObject<View | null>;
  label: string;
  items: MenuItem[];
  onClose: () => void;
}

export const MenuPopover: React.FC<MenuPopoverProps> = ({
  anchor,
  label,
  items,
  onClose,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const cover = useRef<View>(null);
  const [place, setPlace] = useState<ViewStyle>(styles.unplaced);

  // Below its button, or above it in the lower half of the screen.
  useLayoutEffect(() => {
    cover.current?.measureInWindow((_left, coverTop, _width, coverHeight) =>
      anchor.current?.measureInWindow((_x, y) => {
        const top = y - coverTop;
        setPlace(
          top < coverHeight / 2
            ? { top: top + size.target }
            : { bottom: coverHeight - top },
        );
      }),
    );
  }, [anchor]);

  // VoiceOver keeps its focus on the hidden anchor until it receives an event.
  useEffect(() => {
    if (Platform.OS === 'ios' && cover.current) {
      AccessibilityInfo.sendAccessibilityEvent(cover.current, 'focus');
    }
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <View
      ref={cover}
      aria-modal
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={styles.scrim}
      />
      <Card flush role="menu" style={[styles.menu, place]}>
        {items.map(item => {
          const tone = item.danger ? 'falling' : 'ink';
          return (
            <Touchable
              key={item.label}
              role="menuitem"
              disabled={item.disabled}
              onPress={() => {
                onClose();
                item.onPress();
              }}
              style={styles.item}>
              <View style={styles.icon}>
                <Icon name={item.icon} tone={tone} />
              </View>
              <Text
                variant="reading"
                tone={tone}
                numberOfLines={2}
                style={layout.shrink}>
                {item.label}
              </Text>
            </Touchable>
          );
        })}
      </Card>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  // Sets the menu apart from cards of the same colour behind it.
  scrim: { flex: 1, opacity: 0.5, backgroundColor: brand.scrim },
  menu: {
    position: 'absolute',
    right: space.gutter,
    minWidth: 210,
    maxWidth: '85%',
    marginVertical: space.xxs,
    padding: space.xxs,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  unplaced: { bottom: '100%' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.button,
  },
  icon: { alignItems: 'center', width: space.gutter },
}));
