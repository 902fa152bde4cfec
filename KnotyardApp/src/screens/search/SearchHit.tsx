import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SearchGroup } from '@knotyard/contract/api/search';
import { PersonRow } from '../../components/PersonRow';
import { ProductRow } from '../../components/ProductRow';
import { ToolRow } from '../../components/stacks/ToolRow';
import { ThreadRow } from '../../components/ThreadRow';
import { useOpenProduct } from '../../hooks/useProducts';
import type { HitOf } from '../../hooks/useSearch';

interface SearchHitProps {
  hit: HitOf<SearchGroup>;
  onOpen?: () => void;
}

export const SearchHit: React.FC<SearchHitProps> = ({ hit, onOpen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openProduct = useOpenProduct();

  const open = (screen: 'Tool' | 'Founder' | 'Thread') => (): void => {
    onOpen?.();
    navigation.navigate(screen, { id: hit.id });
  };

  if ('category' in hit) {
    return <ToolRow tool={hit} onPress={open('Tool')} />;
  }
  if ('handle' in hit) {
    return (
      <PersonRow
        person={hit}
        subtitle={t('community.pair', {
          first: t('community.knots.count', { count: hit.knots }),
          second: t('community.founder.productCount', {
            count: hit.productCount,
          }),
        })}
        leadsTo="screen"
        onPress={open('Founder')}
      />
    );
  }
  if ('title' in hit) {
    return <ThreadRow thread={hit} onPress={open('Thread')} />;
  }
  return (
    <ProductRow
      product={hit}
      onPress={product => {
        onOpen?.();
        openProduct(product);
      }}
    />
  );
};
