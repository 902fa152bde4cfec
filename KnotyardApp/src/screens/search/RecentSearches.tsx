import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useRecentSearches } from '../../hooks/useSearch';

interface RecentSearchesProps {
  onChoose: (query: string) => void;
}

export const RecentSearches: React.FC<RecentSearchesProps> = ({ onChoose }) => {
  const { t } = useTranslation();
  const { searches, forgetAll } = useRecentSearches();

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {searches.length === 0 ? (
        <EmptyState
          icon="binoculars"
          title={t('search.startTitle')}
          body={t('search.startBody')}
        />
      ) : (
        <Section
          title={t('search.recent')}
          action={<Chip label={t('search.forget')} onPress={forgetAll} />}>
          <RowGroup>
            {searches.map(query => (
              <Row
                key={query}
                title={query}
                leading={
                  <Icon name="clock-rotate-left" size={14} tone="muted" />
                }
                onPress={() => onChoose(query)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { padding: space.gutter, paddingTop: space.xs },
});
