import { useTranslation } from 'react-i18next';
import { websitePaths } from '@knotyard/contract/website';
import type { EmptyStateProps } from '../../../components/EmptyState';
import { useWebsite } from '../../../hooks/useWebsite';

export const useNoListings = (): Required<
  Omit<EmptyStateProps, 'children'>
> => {
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();
  return {
    icon: 'sailboat',
    title: t('listings.emptyTitle'),
    body: t('listings.emptyBody'),
    action: {
      label: t('listings.add'),
      onPress: () => openWebsite(websitePaths.newProduct),
    },
  };
};
