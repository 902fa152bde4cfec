import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../types/reads';
import { useTimeAgo } from '../utils/useClock';
import { Notice } from './Notice';
import { PinnedTextContext } from './Text';

type OfflineBannerProps = Pick<Read<unknown>, 'fetchedAt'>;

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
