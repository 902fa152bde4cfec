import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAwaitedCode } from '../../hooks/useAwaitedCode';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  useSession,
  useSignInRequest,
  useViewerId,
} from '../../hooks/useSession';
import { useProviders } from '../../hooks/useSignIn';
import { CodeStep } from './signIn/CodeStep';
import { EmailStep } from './signIn/EmailStep';
import { NameStep } from './signIn/NameStep';

export const SignInSheet: React.FC = () => {
  const { t } = useTranslation();
  const request = useSignInRequest();
  const isSignedIn = useViewerId() !== null;
  const isOffline = useIsOffline();
  const { closeSignIn } = useSession();
  // Fetched ahead, so that the sheet doesn't grow under a finger.
  useProviders();

  // Kept here, so that dismissing the sheet doesn't discard what was typed.
  const [email, setEmail] = useState('');
  const [displayName, setDisplayName] = useState('');
  const [awaited, setAwaited] = useAwaitedCode();
  useEffect(() => {
    if (isSignedIn) {
      setEmail('');
      setAwaited(null);
    } else {
      setDisplayName('');
    }
  }, [isSignedIn, setAwaited]);

  const chooseStep = (): [title: string, step: React.ReactElement] => {
    if (isSignedIn) {
      return [
        t('signIn.nameTitle'),
        <NameStep
          displayName={displayName}
          onChangeDisplayName={setDisplayName}
          onDone={closeSignIn}
        />,
      ];
    }
    if (awaited) {
      const handleBack = (): void => {
        setEmail(awaited.email);
        setAwaited(null);
      };
      return [
        t('signIn.codeTitle'),
        <CodeStep
          awaited={awaited}
          onResent={setAwaited}
          onBack={handleBack}
        />,
      ];
    }
    return [
      request?.reason ?? t('signIn.title'),
      <EmailStep email={email} onChangeEmail={setEmail} onSent={setAwaited} />,
    ];
  };
  const [title, step] = chooseStep();

  return (
    <Sheet visible={request !== null} title={title} onClose={closeSignIn}>
      {isOffline && (
        <Notice
          icon="plane"
          title={t('offline.title')}
          detail={t('signIn.offline')}
        />
      )}
      {step}
    </Sheet>
  );
};
