import React from 'react';
import { useNavigation } from '@react-navigation/native';
import type { SearchGroup } from '@knotyard/contract/api/search';
import { FounderRow } from '../../components/FounderRow';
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
    return <FounderRow founder={hit} onPress={open('Founder')} />;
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
