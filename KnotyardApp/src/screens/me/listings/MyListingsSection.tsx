import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ReadFallback } from '../../../components/ReadFallback';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Shimmer } from '../../../components/Shimmer';
import { Skeleton } from '../../../components/Skeleton';
import { useMyListings } from '../../../hooks/useListings';
import { ListingRow } from './ListingRow';
import { useNoListings } from './useNoListings';

const SHOWN = 3;

export const MyListingsSection: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useMyListings();
  const noListings = useNoListings();
  const title = t('listings.title');

  if (!read.data?.length) {
    return (
      <Section title={title}>
        {read.data ? (
          <EmptyState {...noListings} />
        ) : (
          <ReadFallback
            read={read}
            skeleton={
              <Skeleton>
                <Shimmer height={68} />
              </Skeleton>
            }
          />
        )}
      </Section>
    );
  }
  return (
    <Section
      title={title}
      action={
        read.data.length > SHOWN ? (
          <Chip
            label={t('common.seeAll')}
            aria-label={t('listings.seeAll')}
            onPress={() => navigation.navigate('MyListings')}
          />
        ) : (
          <Chip icon="plus" {...noListings.action} />
        )
      }>
      <RowGroup>
        {read.data.slice(0, SHOWN).map(listing => (
          <ListingRow key={listing.id} listing={listing} />
        ))}
      </RowGroup>
    </Section>
  );
};
