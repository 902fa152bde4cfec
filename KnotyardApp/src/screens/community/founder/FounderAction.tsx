import React from 'react';
import { useTranslation } from 'react-i18next';
import { websitePaths } from '@knotyard/contract/website';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useBlockedIds, useUnblock } from '../../../hooks/useBlocks';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useViewerId } from '../../../hooks/useSession';
import { useWebsite } from '../../../hooks/useWebsite';
import { MessageButton } from '../../shared/MessageButton';

interface FounderActionProps {
  id: string;
}

/** Message, or what takes its place for oneself and for someone blocked. */
export const FounderAction: React.FC<FounderActionProps> = ({ id }) => {
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();
  const viewerId = useViewerId();
  const isOffline = useIsOffline();
  const isBlocked = useBlockedIds().has(id);
  const unblock = useUnblock();

  if (viewerId === id) {
    return (
      <Button
        variant="outlined"
        icon="pen"
        label={t('me.editProfile')}
        disabled={isOffline}
        onPress={() => openWebsite(websitePaths.profile)}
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
