import React from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { ScreenHeader } from '../components/ScreenHeader';
import { layout } from '../styles/layout';

interface ScreenBoundaryProps {
  back?: boolean;
  children?: React.ReactNode;
}

const CrashNotice: React.FC<ScreenBoundaryProps> = ({ back }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { resetBoundary } = useErrorBoundary();

  const handleRetry = (): void => {
    // The screen's own reads are now unused, and one of them may be the cause.
    queryClient.removeQueries({
      predicate: query => query.getObserversCount() === 0,
    });
    resetBoundary();
  };

  return (
    <>
      <ScreenHeader back={back} />
      <View style={layout.gutter}>
        <EmptyState
          icon="life-ring"
          title={t('errors.crashTitle')}
          body={t('errors.crashBody')}
          action={{ label: t('common.tryAgain'), onPress: handleRetry }}
        />
      </View>
    </>
  );
};

/** Keeps a screen that throws from taking the app with it. */
export const ScreenBoundary: React.FC<ScreenBoundaryProps> = ({
  back,
  children,
}) => (
  <ErrorBoundary fallback={<CrashNotice back={back} />}>
    {children}
  </ErrorBoundary>
);
