import React from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useSession, useSignInRequest } from '../../hooks/useSession';

export const SignInSheet: React.FC = () => {
  const { t } = useTranslation();
  const request = useSignInRequest();
  const { closeSignIn } = useSession();
  return (
    <Sheet
      visible={request !== null}
      title={request?.reason ?? t('common.signIn')}
      onClose={closeSignIn}>
      <Button label={t('common.cancel')} onPress={closeSignIn} />
    </Sheet>
  );
};
