import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Conversation } from '@knotyard/contract/api/inbox';
import { joinDetails } from '../../utils/joinDetails';
import { useTimeAgo } from '../../utils/useClock';
import { Logo } from '../Logo';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { InvestorBadge } from './InvestorBadge';
import { otherPartyName } from './otherPartyName';

interface ConversationRowProps {
  conversation: Conversation;
  onPress: (id: string) => void;
}

export const ConversationRow: React.FC<ConversationRowProps> = ({
  conversation,
  onPress,
}) => {
  const { t } = useTranslation();
  const { otherParty, productName, lastMessage, unreadCount } = conversation;
  const timeAgo = useTimeAgo(conversation.lastMessageAt);
  const name = otherPartyName(conversation);
  const body = lastMessage.body.replace(/\s+/g, ' ');
  const isOwn = lastMessage.senderId === conversation.participantIds[0];
  const details = [
    timeAgo,
    productName && t('inbox.about', { name: productName }),
  ];

  return (
    <Row
      title={name}
      badge={
        <>
          <InvestorBadge of={otherParty} />
          {conversation.state === 'reported' && (
            <Pill icon="flag" label={t('inbox.reported')} />
          )}
        </>
      }
      leading={<Logo round name={name} url={otherParty?.avatarUrl} />}
      alignTop
      unreadLabel={
        unreadCount > 0 ? t('inbox.unread', { count: unreadCount }) : undefined
      }
      onPress={() => onPress(conversation.id)}>
      <Text tone={unreadCount > 0 ? 'ink' : 'muted'} numberOfLines={2}>
        {isOwn ? t('inbox.ownPreview', { body }) : body}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        style={styles.details}>
        {joinDetails(details)}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({ details: { marginTop: 2 } });
