import React, { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  type InvestorType,
  investorType,
} from '@knotyard/contract/api/directory';
import { InvestorCard } from '../../../components/directory/InvestorCard';
import { FilterChips } from '../../../components/FilterChips';
import { ItemList } from '../../../components/ItemList/ItemList';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { useInvestors } from '../../../hooks/useDirectory';
import { useWebsiteAction } from '../../shared/useWebsiteAction';

const CHECK_SIZES = {
  any: {},
  small: { checkToCents: 5_000_000 },
  medium: { checkFromCents: 5_000_000, checkToCents: 25_000_000 },
  large: { checkFromCents: 25_000_000, checkToCents: 100_000_000 },
  largest: { checkFromCents: 100_000_000 },
};
type CheckSize = keyof typeof CHECK_SIZES;

export const InvestorList: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const investingAction = useWebsiteAction('investing');
  const [type, setType] = useState<InvestorType>();
  const [size, setSize] = useState<CheckSize>('any');
  const investors = useInvestors({ type, ...CHECK_SIZES[size] });

  const handleClear = (): void => {
    setType(undefined);
    setSize('any');
  };

  return (
    <ItemList
      shape="cards"
      read={investors}
      resetKey={`${type} ${size}`}
      keyOf={investor => investor.id}
      renderItem={investor => (
        <InvestorCard
          investor={investor}
          onOpenPerson={id => navigation.navigate('Founder', { id })}
          onOpenProduct={id => navigation.navigate('Product', { id })}
        />
      )}
      controls={
        <>
          <UnderlineTabs
            label={t('directory.investors.typeFilter')}
            choices={[undefined, ...investorType.options].map(value => ({
              value,
              label: t(
                value ? `directory.investors.types.${value}` : 'directory.all',
              ),
            }))}
            value={type}
            onChange={setType}
          />
          <FilterChips
            label={t('directory.investors.sizeFilter')}
            choices={(Object.keys(CHECK_SIZES) as CheckSize[]).map(value => ({
              value,
              label: t(`directory.investors.sizes.${value}`),
            }))}
            value={size}
            onChange={setSize}
          />
        </>
      }
      empty={
        type || size !== 'any'
          ? {
              icon: 'filter',
              title: t('directory.investors.noMatchTitle'),
              body: t('directory.investors.noMatchBody'),
              action: {
                label: t('directory.clearFilters'),
                onPress: handleClear,
              },
            }
          : {
              icon: 'seedling',
              title: t('directory.investors.emptyTitle'),
              body: t('directory.investors.emptyBody'),
              action: investingAction,
            }
      }
    />
  );
};
