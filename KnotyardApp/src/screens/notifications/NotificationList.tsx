import React, { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_UNREAD_COUNT,
  type Notification,
} from '@knotyard/contract/api/notifications';
import { size } from '@knotyard/contract/tokens';
import { Chip } from '../../components/Chip';
import { ItemList } from '../../components/ItemList/ItemList';
import { Text } from '../../components/Text';
import {
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
} from '../../hooks/useNotifications';
import { layout } from '../../styles/layout';
import { NotificationRow } from './NotificationRow';

interface UnreadBarProps {
  count: number;
  newestId: string;
}

const UnreadBar: React.FC<UnreadBarProps> = ({ count, newestId }) => {
  const { t } = useTranslation();
  const markAll = useMarkAllRead();
  const unread =
    count < MAX_UNREAD_COUNT
      ? t('notifications.unreadCount', { count })
      : t('notifications.manyUnread', { count: count - 1 });

  return (
    <View style={[layout.spread, styles.bar]}>
      <Text variant="label" tone="muted">
        {count ? unread : t('notifications.caughtUp')}
      </Text>
      {count > 0 && (
        <Chip
          icon="check"
          label={t('notifications.markAllRead')}
          disabled={markAll.disabled}
          onPress={() => markAll.mutate({ throughId: newestId })}
        />
      )}
    </View>
  );
};

export const NotificationList: React.FC = () => {
  const { t } = useTranslation();
  const read = useNotifications();
  const open = useOpenNotification();
  const newest = read.data?.[0];

  const renderRow = useCallback(
    (item: Notification) => (
      <NotificationRow notification={item} onOpen={open} />
    ),
    [open],
  );

  return (
    <ItemList
      read={read}
      keyOf={({ id }) => id}
      renderItem={renderRow}
      controls={
        newest && (
          <UnreadBar
            count={read.firstPage?.unreadCount ?? 0}
            newestId={newest.id}
          />
        )
      }
      empty={{
        icon: 'bell',
        title: t('notifications.emptyTitle'),
        body: t('notifications.emptyBody'),
      }}
    />
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: size.target, alignContent: 'center' },
});
