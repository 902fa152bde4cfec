import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '@knotyard/contract/api/notifications';
import { forceLeftToRight } from '@knotyard/contract/bidi';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useTimeAgo } from '../../utils/useClock';
import { KindDisc } from './KindDisc';

interface NotificationRowProps {
  notification: Notification;
  onOpen: (notification: Notification) => void;
}

export const NotificationRow: React.FC<NotificationRowProps> = ({
  notification,
  onOpen,
}) => {
  const { t } = useTranslation();
  const { kind, title, detail, createdAt, readAt } = notification;
  const timeAgo = useTimeAgo(createdAt);

  return (
    <Row
      alignTop
      leading={<KindDisc kind={kind} />}
      title={forceLeftToRight(title)}
      titleLines={0}
      subtitle={detail}
      unreadLabel={readAt ? undefined : t('notifications.unread')}
      onPress={() => onOpen(notification)}>
      <Text variant="caption" tone="muted">
        {timeAgo}
      </Text>
    </Row>
  );
};
