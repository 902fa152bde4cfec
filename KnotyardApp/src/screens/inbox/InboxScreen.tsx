import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { websitePaths } from '@knotyard/contract/website';
import { IconButton } from '../../components/IconButton';
import { ConversationRow } from '../../components/inbox/ConversationRow';
import { ItemList } from '../../components/ItemList/ItemList';
import { Masthead } from '../../components/Masthead';
import { useConversations } from '../../hooks/useConversations';
import { useViewerId } from '../../hooks/useSession';
import { useWebsite } from '../../hooks/useWebsite';
import { MembersOnly } from './MembersOnly';

export const InboxScreen: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewerId = useViewerId();
  const read = useConversations();
  const { openWebsite } = useWebsite();

  const compose = {
    label: t('inbox.newConversation'),
    onPress: () => openWebsite(websitePaths.newConversation()),
  };
  const handleOpen = (id: string): void =>
    navigation.navigate('Conversation', { id });

  return (
    <>
      <Masthead
        title={t('tabs.Inbox')}
        actions={viewerId && <IconButton icon="pen-to-square" {...compose} />}
      />
      <MembersOnly>
        <ItemList
          read={read}
          keyOf={({ id }) => id}
          renderItem={conversation => (
            <ConversationRow conversation={conversation} onPress={handleOpen} />
          )}
          empty={{
            icon: 'inbox',
            title: t('inbox.emptyTitle'),
            body: t('inbox.emptyBody'),
            action: compose,
          }}
        />
      </MembersOnly>
    </>
  );
};
