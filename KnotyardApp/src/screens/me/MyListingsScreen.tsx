import React from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ItemList } from '../../components/ItemList/ItemList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMyListings } from '../../hooks/useListings';
import { ListingRow } from './listings/ListingRow';
import { OwnersOnly } from './listings/OwnersOnly';
import { useNoListings } from './listings/useNoListings';

export const MyListingsScreen: React.FC = () => {
  const { t } = useTranslation();
  const read = useMyListings();
  const noListings = useNoListings();

  return (
    <>
      <ScreenHeader
        back
        title={t('listings.title')}
        actions={
          Boolean(read.data?.length) && (
            <IconButton icon="plus" {...noListings.action} />
          )
        }
      />
      <OwnersOnly>
        <ItemList
          read={read}
          keyOf={({ id }) => id}
          renderItem={listing => <ListingRow listing={listing} />}
          empty={noListings}
        />
      </OwnersOnly>
    </>
  );
};
