import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Person, Role } from '@knotyard/contract/api/people';
import { sharedPaths } from '@knotyard/contract/website';
import { IconButton } from '../../../components/IconButton';
import { Masthead } from '../../../components/Masthead';
import { ProfileSummary } from '../../../components/ProfileSummary';
import { useWebsite } from '../../../hooks/useWebsite';
import { ReportMenu } from '../../shared/ReportMenu/ReportMenu';

interface FounderMastheadProps {
  person?: Person;
  role?: Role;
}

export const FounderMasthead: React.FC<FounderMastheadProps> = ({
  person,
  role,
}) => {
  const { t } = useTranslation();
  const { sharePage } = useWebsite();
  if (!person) {
    return <Masthead back title={t('community.founder.role.founder')} />;
  }
  const { id, displayName } = person;

  return (
    <Masthead
      back
      actions={
        <>
          <IconButton
            icon="arrow-up-from-bracket"
            label={t('common.share')}
            onPress={() => sharePage(displayName, sharedPaths.founder(id))}
          />
          <ReportMenu
            targetType="person"
            targetId={id}
            name={displayName}
            person={person}
          />
        </>
      }>
      <ProfileSummary person={person} role={role} />
    </Masthead>
  );
};
