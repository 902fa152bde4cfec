import React from 'react';
import { useTranslation } from 'react-i18next';
import { searchGroup } from '@knotyard/contract/api/search';
import { ItemList } from '../../components/ItemList/ItemList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSearchGroup } from '../../hooks/useSearch';
import { useUnblocked } from '../../hooks/useUnblocked';
import type { ScreenProps } from '../../types/routes';
import { SearchHit } from './SearchHit';

const linkedGroup = searchGroup.catch('products');

export const SearchGroupScreen: React.FC<ScreenProps<'SearchGroup'>> = ({
  route,
}) => {
  const { t } = useTranslation();
  const { q } = route.params;
  const group = linkedGroup.parse(route.params.group);
  const hits = useUnblocked(useSearchGroup(group, q));

  return (
    <>
      <ScreenHeader
        back
        title={t(`search.groups.${group}`)}
        subtitle={t('search.matching', { q })}
      />
      <ItemList
        read={hits}
        keyOf={hit => hit.id}
        renderItem={hit => <SearchHit hit={hit} />}
        empty={{
          icon: 'magnifying-glass',
          title: t('search.noneTitle'),
          body: t('search.noneBody'),
        }}
      />
    </>
  );
};
