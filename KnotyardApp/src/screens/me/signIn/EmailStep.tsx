import React from 'react';
import { useTranslation } from 'react-i18next';
import { codeRequest } from '@knotyard/contract/api/auth';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { AwaitedCode } from '../../../hooks/useAwaitedCode';
import { useSubmit } from '../../../hooks/useSubmit';
import { Consent } from './Consent';
import { ProviderButtons } from './ProviderButtons';

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onSent: (awaited: AwaitedCode) => void;
}

export const EmailStep: React.FC<EmailStepProps> = ({
  email,
  onChangeEmail,
  onSent,
}) => {
  const { t } = useTranslation();
  const form = useSubmit('requestCode', codeRequest, (answer, sent) =>
    onSent({ ...answer, ...sent, sentAt: Date.now() }),
  );

  const handleChange = (typed: string): void => {
    form.clearFaults();
    onChangeEmail(typed);
  };
  const handleSubmit = (): void => form.submit({ email });

  return (
    <>
      <Text tone="muted">{t('signIn.alsoSignsUp')}</Text>
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        error={form.faultIn('email')}
        value={email}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ErrorText message={form.failure} />
      <Button
        label={t(form.failure ? 'signIn.sendAgain' : 'signIn.sendCode')}
        loading={form.isPending}
        disabled={form.disabled}
        onPress={handleSubmit}
      />
      <ProviderButtons />
      <Consent />
    </>
  );
};
