import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '@knotyard/contract/api/inbox';
import { InvestorBadge } from '../../components/inbox/InvestorBadge';
import { otherPartyName } from '../../components/inbox/otherPartyName';
import type { MenuItem } from '../../components/Menu/MenuPopover';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsNarrow } from '../../components/useIsNarrow';
import { isInvestor } from '../../utils/isInvestor';
import { joinDetails } from '../../utils/joinDetails';
import { ReportMenu } from '../shared/ReportMenu/ReportMenu';

interface ConversationHeaderProps {
  conversation: Conversation | undefined;
}

export const ConversationHeader: React.FC<ConversationHeaderProps> = ({
  conversation,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  if (!conversation) {
    return <ScreenHeader back title={t('inbox.conversation')} />;
  }

  const { id, otherParty, productId, productName } = conversation;
  const name = otherPartyName(conversation);
  const details = [
    isNarrow && isInvestor(otherParty) && t('inbox.investor'),
    productName && t('inbox.about', { name: productName }),
  ];
  const links: MenuItem[] = [];
  if (otherParty) {
    links.push({
      icon: 'user',
      label: t('inbox.viewProfile'),
      onPress: () => navigation.navigate('Founder', { id: otherParty.id }),
    });
  }
  if (productId) {
    links.push({
      icon: 'cube',
      label: t('inbox.viewProduct'),
      onPress: () => navigation.navigate('Product', { id: productId }),
    });
  }

  return (
    <ScreenHeader
      back
      title={name}
      subtitle={joinDetails(details)}
      badge={!isNarrow && <InvestorBadge of={otherParty} />}
      actions={
        <ReportMenu
          targetType="conversation"
          targetId={id}
          name={name}
          person={otherParty ?? undefined}
          items={links}
          onBlocked={navigation.goBack}
        />
      }
    />
  );
};
