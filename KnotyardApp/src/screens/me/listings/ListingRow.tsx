import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Listing } from '@knotyard/contract/api/listings';
import { MrrBadge } from '../../../components/MrrBadge';
import { Pill } from '../../../components/Pill';
import { ProductRow } from '../../../components/ProductRow';

interface ListingRowProps {
  listing: Listing;
}

export const ListingRow: React.FC<ListingRowProps> = ({ listing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ProductRow
      product={listing}
      badge={
        <>
          <MrrBadge cents={listing.verifiedMrr} />
          {listing.hidden && (
            <Pill tone="falling" label={t('listings.hidden')} />
          )}
        </>
      }
      subtitle={t('listings.viewsThisWeek', {
        count: listing.views7Days.count,
      })}
      leadsTo="screen"
      onPress={({ id }) => navigation.navigate('ListingDashboard', { id })}
    />
  );
};
