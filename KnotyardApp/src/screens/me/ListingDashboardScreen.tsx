import React from 'react';
import { DetailPage } from '../../components/DetailPage';
import { useDashboard } from '../../hooks/useListings';
import type { ScreenProps } from '../../types/routes';
import { DashboardHeader } from './listings/DashboardHeader';
import { DashboardSections } from './listings/DashboardSections';
import { OwnersOnly } from './listings/OwnersOnly';

export const ListingDashboardScreen: React.FC<
  ScreenProps<'ListingDashboard'>
> = ({ route }) => {
  const read = useDashboard(route.params.id);

  return (
    <>
      <DashboardHeader listing={read.listing} launches={read.data?.launches} />
      <OwnersOnly>
        <DetailPage read={read}>
          {dashboard => <DashboardSections dashboard={dashboard} />}
        </DetailPage>
      </OwnersOnly>
    </>
  );
};
