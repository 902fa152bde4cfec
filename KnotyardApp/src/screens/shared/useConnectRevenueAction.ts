import { useTranslation } from 'react-i18next';
import { websitePaths } from '@knotyard/contract/website';
import type { EmptyStateProps } from '../../components/EmptyState';
import { useWebsite } from '../../hooks/useWebsite';

/** The empty-state action of each list that requires verified revenue. */
export const useConnectRevenueAction = (): EmptyStateProps['action'] => {
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();
  return {
    label: t('community.connectRevenue'),
    onPress: () => openWebsite(websitePaths.revenueSources),
  };
};
