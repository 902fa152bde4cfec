import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/Menu/MenuPopover';

/** Links to the screens that have no tab, for Discover's menu and for Search. */
export const useDestinations = (): MenuItem[] => {
  const { t } = useTranslation('translation', { keyPrefix: 'discover.menu' });
  const navigation = useNavigation();
  return [
    {
      icon: 'layer-group',
      label: t('tools'),
      onPress: () => navigation.navigate('Tools'),
    },
    {
      icon: 'chart-simple',
      label: t('stackReports'),
      onPress: () => navigation.navigate('StackReports'),
    },
    {
      icon: 'seedling',
      label: t('investors'),
      onPress: () => navigation.navigate('Directory'),
    },
    {
      icon: 'briefcase',
      label: t('jobs'),
      onPress: () => navigation.navigate('Directory', { section: 'jobs' }),
    },
  ];
};
