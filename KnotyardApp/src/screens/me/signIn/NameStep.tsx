import React, { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { profileInput } from '@knotyard/contract/api/profile';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useCache } from '../../../hooks/useCache';
import { useSubmit } from '../../../hooks/useSubmit';

interface NameStepProps {
  displayName: string;
  onChangeDisplayName: (displayName: string) => void;
  onDone: () => void;
}

const suggestHandle = (displayName: string): string =>
  displayName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .slice(0, MAX_LENGTH.handle);

export const NameStep: React.FC<NameStepProps> = ({
  displayName,
  onChangeDisplayName,
  onDone,
}) => {
  const { t } = useTranslation();
  const cache = useCache();
  const secondField = useRef<TextInput>(null);
  const [typedHandle, setTypedHandle] = useState<string>();
  const handle = typedHandle ?? suggestHandle(displayName);

  const form = useSubmit('updateProfile', profileInput, user => {
    cache.update('getMe', {}, () => user);
    onDone();
  });
  const handleSubmit = (): void => form.submit({ displayName, handle });

  return (
    <>
      <Text tone="muted">{t('signIn.nameIntro')}</Text>
      <TextField
        autoFocus
        label={t('signIn.name')}
        error={form.faultIn('displayName')}
        value={displayName}
        onChange={form.clearFaults}
        onChangeText={onChangeDisplayName}
        onSubmitEditing={() => secondField.current?.focus()}
        submitBehavior="submit"
        enterKeyHint="next"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        ref={secondField}
        label={t('signIn.handle')}
        placeholder={t('signIn.handleExample')}
        hint={t('signIn.handleHint')}
        error={form.faultIn('handle')}
        value={handle}
        onChange={form.clearFaults}
        onChangeText={setTypedHandle}
        onSubmitEditing={handleSubmit}
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ErrorText message={form.failure} />
      <Button
        label={t('signIn.saveName')}
        loading={form.isPending}
        disabled={form.disabled}
        onPress={handleSubmit}
      />
      <Button
        variant="outlined"
        label={t('signIn.skipName')}
        onPress={onDone}
      />
    </>
  );
};
