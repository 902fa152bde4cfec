import React from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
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

  if (searches.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('search.recent')}
      action={<Chip label={t('search.forget')} onPress={forgetAll} />}>
      <RowGroup>
        {searches.map(query => (
          <Row
            key={query}
            title={query}
            leading={<Icon name="clock-rotate-left" size={14} tone="muted" />}
            onPress={() => onChoose(query)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};
