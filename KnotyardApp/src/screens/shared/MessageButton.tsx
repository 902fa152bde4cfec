import React from 'react';
import { useTranslation } from 'react-i18next';
import { websitePaths } from '@knotyard/contract/website';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import { useWebsite } from '../../hooks/useWebsite';

interface MessageButtonProps extends Pick<
  React.ComponentProps<typeof Button>,
  'label' | 'variant'
> {
  recipientId: string;
  productId?: string;
}

/** Starts a conversation with `recipientId` on the website. */
export const MessageButton: React.FC<MessageButtonProps> = ({
  recipientId,
  productId,
  ...buttonProps
}) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { requireSignIn } = useSession();
  const { openWebsite } = useWebsite();

  const startConversation = (senderId: string): void => {
    if (senderId !== recipientId) {
      void openWebsite(websitePaths.newConversation(recipientId, productId));
    }
  };

  // The app needs its own session, or the reply would not reach its Inbox.
  const handlePress = (): void =>
    requireSignIn({
      reason: t('community.founder.signIn'),
      onSignedIn: startConversation,
    });

  return (
    <Button
      icon="paper-plane"
      disabled={isOffline}
      onPress={handlePress}
      {...buttonProps}
    />
  );
};
