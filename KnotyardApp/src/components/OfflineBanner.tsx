import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../types/reads';
import { formatAgo } from '../utils/formatDate';
import { Notice } from './Notice';

interface OfflineBannerProps {
  read: Pick<Read<unknown>, 'isOffline' | 'fetchedAt'>;
}

export const OfflineBanner: React.FC<OfflineBannerProps> = ({
  read: { isOffline, fetchedAt },
}) => {
  const { t } = useTranslation();
  return (
    isOffline && (
      <Notice
        icon="plane"
        title={t('offline.title')}
        detail={
          fetchedAt
            ? t('offline.saved', { ago: formatAgo(fetchedAt) })
            : undefined
        }
      />
    )
  );
};
