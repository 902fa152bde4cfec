import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../styles/theme';
import type { Paging } from '../../types/reads';
import { RetryRow } from '../RetryRow';

interface ListEndProps {
  read: Partial<Paging>;
  /** Shown once there is no more to load. */
  children?: React.ReactNode;
}

export const ListEnd: React.FC<ListEndProps> = ({
  read: { hasMore, isLoadingMore, moreError, loadMore },
  children,
}) => {
  const { t } = useTranslation();
  const { muted } = usePalette();

  if (isLoadingMore) {
    return <ActivityIndicator aria-label={t('common.loading')} color={muted} />;
  }
  if (moreError && loadMore) {
    return <RetryRow error={moreError} onRetry={loadMore} />;
  }
  return hasMore ? null : children;
};
