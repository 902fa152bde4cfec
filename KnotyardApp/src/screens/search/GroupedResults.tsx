import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { searchGroup, type SearchResults } from '@knotyard/contract/api/search';
import { Chip } from '../../components/Chip';
import { DetailPage } from '../../components/DetailPage';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useBlockedIds } from '../../hooks/useBlocks';
import { useRecentSearches, useSearchResults } from '../../hooks/useSearch';
import { SearchHit } from './SearchHit';

// Few enough that the later groups aren't pushed far off the screen.
const ROWS_PER_GROUP = 3;

interface GroupedResultsProps {
  q: string;
}

// Memoized because the parent re-renders on every keystroke.
export const GroupedResults: React.FC<GroupedResultsProps> = memo(({ q }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useSearchResults(q);
  const blockedIds = useBlockedIds();
  const { remember } = useRecentSearches();

  const renderGroups = (all: SearchResults): React.ReactNode => {
    const results = {
      ...all,
      threads: all.threads.filter(({ authorId }) => !blockedIds.has(authorId)),
    };
    const groups = searchGroup.options.filter(group => results[group].length);
    if (groups.length === 0) {
      return (
        <EmptyState
          icon="magnifying-glass"
          title={t('search.noneTitle')}
          body={t('search.noneBody')}
        />
      );
    }

    return groups.map(group => {
      const title = t(`search.groups.${group}`);
      return (
        <Section
          key={group}
          title={title}
          action={
            all[group].length > ROWS_PER_GROUP && (
              <Chip
                label={t('common.seeAll')}
                aria-label={t('search.seeAll', { group: title })}
                onPress={() => {
                  remember(q);
                  navigation.navigate('SearchGroup', { group, q });
                }}
              />
            )
          }>
          <RowGroup>
            {results[group].slice(0, ROWS_PER_GROUP).map(hit => (
              <SearchHit key={hit.id} hit={hit} onOpen={() => remember(q)} />
            ))}
          </RowGroup>
        </Section>
      );
    });
  };

  return (
    <DetailPage read={read} skeleton={<Skeleton shape="rows" />}>
      {renderGroups}
    </DetailPage>
  );
});
