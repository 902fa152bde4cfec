import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../hooks/useIsOffline';
import { DestinationGrid } from './DestinationGrid';
import { RecentSearches } from './RecentSearches';
import { FastestGrowing, PopularTools } from './Suggestions';

interface SearchHomeProps {
  /** The field has text, but fewer than `MIN_QUERY_LENGTH` characters. */
  isQueryTooShort: boolean;
  onSearch: (query: string) => void;
}

// A constant element, so that a keystroke doesn't re-render it.
const suggestions = (
  <>
    <DestinationGrid />
    <FastestGrowing />
    <PopularTools />
  </>
);

/** The content of the Search tab while there is no query. */
export const SearchHome: React.FC<SearchHomeProps> = ({
  isQueryTooShort,
  onSearch,
}) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {isOffline && (
        <Notice
          icon="plane"
          title={t('offline.title')}
          detail={t('search.offline')}
        />
      )}
      {isQueryTooShort && <Text tone="muted">{t('search.tooShort')}</Text>}
      <RecentSearches onChoose={onSearch} />
      {suggestions}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.gutter, paddingTop: space.sm },
});
