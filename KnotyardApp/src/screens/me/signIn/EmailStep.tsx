import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { codeRequest } from '@knotyard/contract/api/auth';
import { BrandMark } from '../../../components/BrandMark';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { AwaitedCode } from '../../../hooks/useAwaitedCode';
import { useSubmit } from '../../../hooks/useSubmit';
import { layout } from '../../../styles/layout';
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
      <View style={layout.row}>
        <BrandMark size={40} />
        <Text tone="muted" style={layout.fill}>
          {t('signIn.alsoSignsUp')}
        </Text>
      </View>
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
