import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const ListingDashboardScreen: React.FC<
  ScreenProps<'ListingDashboard'>
> = ({ route }) => <ScreenHeader back title={route.name} />;
