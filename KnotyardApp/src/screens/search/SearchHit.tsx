import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SearchGroup } from '@knotyard/contract/api/search';
import { PersonRow } from '../../components/PersonRow';
import { ProductRow } from '../../components/ProductRow';
import { ToolRow } from '../../components/stacks/ToolRow';
import { ThreadRow } from '../../components/ThreadRow';
import type { HitOf } from '../../hooks/useSearch';
import { useOpenPage } from '../../hooks/useSummaries';
import { joinDetails } from '../../utils/joinDetails';

interface SearchHitProps {
  hit: HitOf<SearchGroup>;
  onOpen?: () => void;
}

export const SearchHit: React.FC<SearchHitProps> = ({ hit, onOpen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openProduct = useOpenPage('Product');
  const openFounder = useOpenPage('Founder');
  const openThread = useOpenPage('Thread');

  const createPressHandler = (openPage: () => void) => (): void => {
    onOpen?.();
    openPage();
  };

  if ('category' in hit) {
    return (
      <ToolRow
        tool={hit}
        onPress={createPressHandler(() =>
          navigation.navigate('Tool', { id: hit.id }),
        )}
      />
    );
  }
  if ('handle' in hit) {
    return (
      <PersonRow
        person={hit}
        subtitle={joinDetails([
          t('community.knots.count', { count: hit.knots }),
          t('community.founder.productCount', {
            count: hit.productCount,
          }),
        ])}
        leadsTo="screen"
        onPress={createPressHandler(() => openFounder(hit))}
      />
    );
  }
  if ('title' in hit) {
    return (
      <ThreadRow
        thread={hit}
        onPress={createPressHandler(() => openThread(hit))}
      />
    );
  }
  return (
    <ProductRow
      product={hit}
      onPress={createPressHandler(() => openProduct(hit))}
    />
  );
};
