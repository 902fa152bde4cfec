import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../types/reads';
import { EmptyState } from './EmptyState';
import { RetryRow } from './RetryRow';

interface ReadFallbackProps {
  read: Read<unknown>;
  skeleton: React.ReactNode;
}

/** What stands in for a read that has no data: why not, or else the skeleton. */
export const ReadFallback: React.FC<ReadFallbackProps> = ({
  read,
  skeleton,
}) => {
  const { t } = useTranslation();

  if (read.isGone) {
    return (
      <EmptyState
        icon="link-slash"
        title={t('errors.goneTitle')}
        body={t('errors.goneBody')}
      />
    );
  }
  if (read.isOffline) {
    return (
      <EmptyState
        icon="cloud-arrow-down"
        title={t('offline.unsavedTitle')}
        body={t('offline.unsavedBody')}
      />
    );
  }
  if (read.error) {
    return <RetryRow error={read.error} onRetry={read.refresh} />;
  }
  return skeleton;
};
