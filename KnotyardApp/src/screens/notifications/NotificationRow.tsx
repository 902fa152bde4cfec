import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '@knotyard/contract/api/notifications';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { UnreadDot } from '../../components/UnreadDot';
import { layout } from '../../styles/layout';
import { formatAgo } from '../../utils/formatDate';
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

  return (
    <Row
      leading={<KindDisc kind={kind} />}
      title={title}
      subtitle={detail}
      onPress={() => onOpen(notification)}>
      <View style={layout.row}>
        {!readAt && <UnreadDot label={t('notifications.unread')} />}
        <Text
          variant={readAt ? 'caption' : 'tag'}
          tone={readAt ? 'muted' : 'link'}>
          {formatAgo(createdAt)}
        </Text>
      </View>
    </Row>
  );
};
