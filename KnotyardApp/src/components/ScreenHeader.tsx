import React from 'react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brand, size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { usePalette } from '../styles/theme';
import { IconButton } from './IconButton';
import { PinnedTextContext, Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Beside the title. */
  badge?: React.ReactNode;
  /** A pushed screen: a Back button and a smaller title. */
  back?: boolean;
  actions?: React.ReactNode;
  /** Under the title's row. */
  children?: React.ReactNode;
}

export const ScreenHeader: React.FC<ScreenHeaderProps> = ({
  title,
  subtitle,
  badge,
  back,
  actions,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const isOnLight = usePalette().ink === brand.ink;

  return (
    <PinnedTextContext value>
      <View
        style={[
          styles.header,
          { paddingTop: Math.max(top, space.xs) + space.xs },
        ]}>
        {isFocused && (
          <StatusBar barStyle={isOnLight ? 'dark-content' : 'light-content'} />
        )}
        <View style={styles.bar}>
          {back && (
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <View style={layout.fill}>
            <View style={layout.row}>
              {title ? (
                <Text
                  role="heading"
                  variant={back ? 'heading' : 'title'}
                  numberOfLines={2}
                  style={layout.shrink}>
                  {title}
                </Text>
              ) : null}
              {badge}
            </View>
            {subtitle ? (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions && <View style={layout.row}>{actions}</View>}
        </View>
        {children}
      </View>
    </PinnedTextContext>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
  },
});
