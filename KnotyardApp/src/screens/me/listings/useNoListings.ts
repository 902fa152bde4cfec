import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../../../components/EmptyState';
import { useWebsiteAction } from '../../shared/useWebsiteAction';

export const useNoListings = (): Required<
  Omit<EmptyStateProps, 'children'>
> => {
  const { t } = useTranslation();
  const newProductAction = useWebsiteAction('newProduct');
  return {
    icon: 'sailboat',
    title: t('listings.emptyTitle'),
    body: t('listings.emptyBody'),
    action: newProductAction,
  };
};
