import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSearchText } from '../../hooks/useSearch';
import { GroupedResults } from './GroupedResults';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';

export const SearchScreen: React.FC = () => {
  const { t } = useTranslation();
  const { typed, query, type, submit } = useSearchText();

  return (
    <>
      <ScreenHeader title={t('tabs.Search')}>
        <SearchField value={typed} onChange={type} onSubmit={submit} />
      </ScreenHeader>
      {query ? (
        <GroupedResults q={query} />
      ) : (
        <RecentSearches onChoose={submit} />
      )}
    </>
  );
};
