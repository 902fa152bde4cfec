import React from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeAgo } from '../utils/useClock';
import { Notice } from './Notice';
import { PinnedTextContext } from './Text';

interface OfflineBannerProps {
  /** Epoch milliseconds, or 0 if nothing is cached. */
  fetchedAt: number;
}

export const OfflineBanner: React.FC<OfflineBannerProps> = ({ fetchedAt }) => {
  const { t } = useTranslation();
  const ago = useTimeAgo(fetchedAt);
  return (
    <PinnedTextContext value>
      <Notice
        icon="plane"
        title={t('offline.title')}
        detail={fetchedAt ? t('offline.saved', { ago }) : undefined}
      />
    </PinnedTextContext>
  );
};
