import React from 'react';
import { useTranslation } from 'react-i18next';
import { SignedInOnly } from '../../shared/SignedInOnly';

export const OwnersOnly: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { t } = useTranslation();
  return (
    <SignedInOnly
      icon="sailboat"
      title={t('listings.signInTitle')}
      body={t('listings.signInBody')}>
      {children}
    </SignedInOnly>
  );
};
