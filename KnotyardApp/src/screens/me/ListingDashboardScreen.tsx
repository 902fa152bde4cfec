import React from 'react';
import { DetailPage } from '../../components/DetailPage';
import { useDashboard } from '../../hooks/useListings';
import { useViewerId } from '../../hooks/useSession';
import type { ScreenProps } from '../../types/routes';
import { DashboardHeader } from './listings/DashboardHeader';
import { DashboardSections } from './listings/DashboardSections';
import { OwnersOnly } from './listings/OwnersOnly';

export const ListingDashboardScreen: React.FC<
  ScreenProps<'ListingDashboard'>
> = ({ route }) => {
  const viewerId = useViewerId();
  const read = useDashboard(route.params.id);
  const header = (
    <DashboardHeader listing={read.listing} launches={read.data?.launches} />
  );

  return (
    <>
      {!viewerId && header}
      <OwnersOnly>
        <DetailPage read={read} hero={header}>
          {dashboard => <DashboardSections dashboard={dashboard} />}
        </DetailPage>
      </OwnersOnly>
    </>
  );
};
