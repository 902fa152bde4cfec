import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Person, Role } from '@knotyard/contract/api/people';
import { sharedPaths } from '@knotyard/contract/website';
import { Masthead } from '../../../components/Masthead';
import { ProfileSummary } from '../../../components/ProfileSummary';
import { ReportMenu } from '../../shared/ReportMenu/ReportMenu';
import { ShareButton } from '../../shared/ShareButton';

interface FounderMastheadProps {
  person?: Person;
  role?: Role;
}

export const FounderMasthead: React.FC<FounderMastheadProps> = ({
  person,
  role,
}) => {
  const { t } = useTranslation();
  if (!person) {
    return <Masthead back title={t('community.founder.role.founder')} />;
  }
  const { id, displayName } = person;

  return (
    <Masthead
      back
      actions={
        <>
          <ShareButton title={displayName} path={sharedPaths.founder(id)} />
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
