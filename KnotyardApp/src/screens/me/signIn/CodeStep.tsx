import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ATTEMPT_MINUTES,
  codeProof,
  codeRequest,
  signInCode,
} from '@knotyard/contract/api/auth';
import { space, typeScale } from '@knotyard/contract/tokens';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { AwaitedCode } from '../../../hooks/useAwaitedCode';
import { useFinishSignIn } from '../../../hooks/useSignIn';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { layout } from '../../../styles/layout';
import { fontFamilies } from '../../../styles/theme';
import { ProviderButtons } from './ProviderButtons';

interface CodeStepProps {
  awaited: AwaitedCode;
  onResent: (awaited: AwaitedCode) => void;
  onBack: () => void;
}

export const CodeStep: React.FC<CodeStepProps> = ({
  awaited: { attempt, email },
  onResent,
  onBack,
}) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const [code, setCode] = useState('');

  const form = useSubmit('signIn', codeProof, useFinishSignIn());
  const resend = useSubmit('requestCode', codeRequest, answer => {
    setCode('');
    form.clearFaults();
    showToast(t('signIn.codeResent', { email }));
    onResent({ ...answer, email, sentAt: Date.now() });
  });

  const handleChange = (typed: string): void => {
    setCode(typed);
    form.clearFaults();
    if (signInCode.safeParse(typed).success) {
      form.submit({ attempt, email, code: typed });
    }
  };
  const handleSubmit = (): void => form.submit({ attempt, email, code });

  return (
    <>
      <Text tone="muted">{t('signIn.codeSent', { email })}</Text>
      <TextField
        autoFocus
        label={t('signIn.code')}
        hint={t('signIn.codeHint', { minutes: ATTEMPT_MINUTES })}
        error={form.faultIn('code')}
        value={code}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <ErrorText message={form.failure} />
      <Button
        label={t('common.signIn')}
        loading={form.isPending}
        disabled={form.disabled}
        onPress={handleSubmit}
      />
      <View style={[layout.wrap, styles.otherWays]}>
        <Chip
          label={t('signIn.resend')}
          disabled={resend.disabled}
          onPress={() => resend.submit({ email })}
        />
        <Chip label={t('signIn.changeEmail')} onPress={onBack} />
      </View>
      {resend.failure !== undefined && (
        <>
          <ErrorText message={resend.failure} />
          <ProviderButtons />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies[600],
    fontSize: typeScale.section.size,
    letterSpacing: space.xs,
    textAlign: 'center',
  },
  otherWays: { justifyContent: 'center' },
});
