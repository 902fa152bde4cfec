import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes, space } from '@knotyard/contract/tokens';
import { forceLeftToRight } from '@knotyard/contract/bidi';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { PushMessage } from '../../services/pushGateway';
import { PaletteContext, useScheme } from '../../styles/theme';
import { KindDisc } from './KindDisc';

const SHOWN_FOR_MS = 5000;

interface PushBannerProps {
  message: PushMessage;
  onOpen: (message: PushMessage) => void;
  onClose: () => void;
}

export const PushBanner: React.FC<PushBannerProps> = ({
  message,
  onOpen,
  onClose,
}) => {
  const { t } = useTranslation();
  // Like a toast, it stands out by wearing the other theme.
  const palette = useScheme() === 'dark' ? palettes.light : palettes.dark;
  const { top } = useSafeAreaInsets();

  useAnnouncement(message.title);
  useEffect(() => {
    const timer = setTimeout(onClose, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [message, onClose]);

  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.banner, { top: top + space.xs }]}>
      <PaletteContext value={palette}>
        <Card flush>
          <Row
            leading={<KindDisc kind={message.kind} />}
            title={forceLeftToRight(message.title)}
            onPress={() => onOpen(message)}
            action={
              <IconButton
                plain
                icon="xmark"
                label={t('notifications.dismiss')}
                onPress={onClose}
              />
            }
          />
        </Card>
      </PaletteContext>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  banner: { position: 'absolute', right: space.sm, left: space.sm },
});
