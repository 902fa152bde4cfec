import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Listing } from '@knotyard/contract/api/listings';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ReadFallback } from '../../../components/ReadFallback';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Shimmer } from '../../../components/Shimmer';
import { Skeleton } from '../../../components/Skeleton';
import type { Read } from '../../../types/reads';
import { ListingRow } from './ListingRow';
import { useNoListings } from './useNoListings';

const SHOWN = 3;

interface MyListingsSectionProps {
  read: Read<Listing[]>;
}

export const MyListingsSection: React.FC<MyListingsSectionProps> = ({
  read,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
