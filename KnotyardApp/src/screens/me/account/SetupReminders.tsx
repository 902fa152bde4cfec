import React from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@knotyard/contract/api/people';
import { websitePaths } from '@knotyard/contract/website';
import { IconDisc } from '../../../components/IconDisc';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useSession } from '../../../hooks/useSession';
import { useWebsite } from '../../../hooks/useWebsite';

interface SetupRemindersProps {
  user: User;
}

export const SetupReminders: React.FC<SetupRemindersProps> = ({
  user: { profileChosen, email },
}) => {
  const { t } = useTranslation();
  const { requestSignIn } = useSession();
  const { openWebsite } = useWebsite();

  if (profileChosen && email) {
    return null;
  }
  return (
    <RowGroup>
      {!profileChosen && (
        <Row
          title={t('me.chooseName')}
          subtitle={t('me.chooseNameWhy')}
          leading={<IconDisc icon="pen" />}
          leadsTo="screen"
          // For someone signed in, the sheet opens at its last step.
          onPress={requestSignIn}
        />
      )}
      {!email && (
        <Row
          title={t('me.addEmail')}
          subtitle={t('me.addEmailWhy')}
          leading={<IconDisc icon="envelope" />}
          leadsTo="website"
          onPress={() => openWebsite(websitePaths.security)}
        />
      )}
    </RowGroup>
  );
};
