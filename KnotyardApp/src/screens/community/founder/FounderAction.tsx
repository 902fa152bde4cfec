import React from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useBlockedIds, useUnblock } from '../../../hooks/useBlocks';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useViewerId } from '../../../hooks/useSession';
import { MessageButton } from '../../shared/MessageButton';
import { useWebsiteAction } from '../../shared/useWebsiteAction';

interface FounderActionProps {
  id: string;
}

/** Message, or what takes its place for oneself and for someone blocked. */
export const FounderAction: React.FC<FounderActionProps> = ({ id }) => {
  const { t } = useTranslation();
  const editProfileAction = useWebsiteAction('profile');
  const viewerId = useViewerId();
  const isOffline = useIsOffline();
  const isBlocked = useBlockedIds().has(id);
  const unblock = useUnblock();

  if (viewerId === id) {
    return (
      <Button
        variant="outlined"
        icon="pen"
        disabled={isOffline}
        {...editProfileAction}
      />
    );
  }
  if (isBlocked) {
    return (
      <>
        <Notice icon="ban" title={t('community.founder.blockedTitle')} />
        <Button
          variant="outlined"
          label={t('reports.unblock')}
          disabled={unblock.disabled}
          onPress={() => unblock.mutate({ blockedId: id })}
        />
      </>
    );
  }

  return (
    <MessageButton label={t('community.founder.message')} recipientId={id} />
  );
};
