import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '@knotyard/contract/api/notifications';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { themedStyles } from '../../styles/theme';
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
  const styles = useStyles();
  const { kind, title, detail, createdAt, readAt } = notification;

  return (
    <Row
      leading={<KindDisc kind={kind} />}
      title={title}
      subtitle={detail}
      trailing={
        !readAt && (
          <View
            role="img"
            aria-label={t('notifications.unread')}
            style={styles.dot}
          />
        )
      }
      onPress={() => onOpen(notification)}>
      <Text variant="caption" tone="muted">
        {formatAgo(createdAt)}
      </Text>
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.link },
}));
