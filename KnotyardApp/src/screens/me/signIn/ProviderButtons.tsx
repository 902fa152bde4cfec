import React from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { useProviders, useProviderSignIn } from '../../../hooks/useSignIn';
import { describeError } from '../../../utils/describeError';

export const ProviderButtons: React.FC = () => {
  const { t } = useTranslation();
  const { data: providers, isOffline } = useProviders();
  const trip = useProviderSignIn();

  if (!providers?.items.length) {
    return null;
  }
  return (
    <>
      <Text centered variant="caption" tone="muted">
        {t('signIn.or')}
      </Text>
      {providers.items.map(({ id, name }) => (
        <Button
          key={id}
          variant="outlined"
          label={t('signIn.withProvider', { name })}
          loading={trip.isPending && trip.variables === id}
          disabled={isOffline || trip.isPending}
          onPress={() => trip.mutate(id)}
        />
      ))}
      {trip.error && <ErrorText message={describeError(trip.error)} />}
    </>
  );
};
