import React from 'react';
import { useTranslation } from 'react-i18next';
import { SignedInOnly } from '../shared/SignedInOnly';

export const MembersOnly: React.FC<React.PropsWithChildren> = ({
  children,
}) => {
  const { t } = useTranslation();
  return (
    <SignedInOnly
      icon="inbox"
      title={t('inbox.signInTitle')}
      body={t('inbox.signInBody')}>
      {children}
    </SignedInOnly>
  );
};
