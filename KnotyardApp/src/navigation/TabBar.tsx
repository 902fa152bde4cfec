import React from 'react';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { brand, space } from '@knotyard/contract/tokens';
import { CountBadge } from '../components/CountBadge';
import { GradientDisc } from '../components/GradientDisc';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { useInboxBadge } from '../hooks/useInboxBadge';
import { layout, TAB_BAR_HEIGHT } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import type { TabParams } from '../types/routes';

const ICONS: Record<keyof TabParams, IconName> = {
  Discover: 'compass',
  Community: 'user-group',
  Search: 'magnifying-glass',
  Inbox: 'inbox',
  Me: 'circle-user',
};

export const TabBar: React.FC<BottomTabBarProps> = ({
  state,
  navigation,
  insets,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = useInboxBadge();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const label = t(`tabs.${name}`);
        const count = name === 'Inbox' ? unread : 0;
        const isChosen = index === state.index;
        const tone = isChosen ? 'ink' : 'muted';

        const handlePress = (): void => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isChosen}
            aria-label={
              count ? t('common.withUnread', { label, count }) : label
            }
            // The labels have no room to grow, so iOS enlarges them on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={handlePress}
            style={({ pressed }) => [styles.tab, pressed && layout.pressed]}>
            {name === 'Search' ? (
              <GradientDisc icon={ICONS[name]} size={42} />
            ) : (
              <View style={styles.icon}>
                <Icon name={ICONS[name]} size={19} tone={tone} />
                <CountBadge count={count} />
              </View>
            )}
            <Text
              variant={isChosen ? 'tag' : 'caption'}
              tone={tone}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    // Separates the bar from cards of the same colour in the dark theme.
    borderTopWidth: 1,
    borderTopColor: colors.page,
    backgroundColor: colors.card,
    boxShadow: brand.cardShadow,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    height: TAB_BAR_HEIGHT,
    paddingBottom: 6,
  },
  icon: { paddingHorizontal: space.sm + 1, paddingVertical: 3 },
  label: { flexShrink: 0, fontSize: 11 },
}));
