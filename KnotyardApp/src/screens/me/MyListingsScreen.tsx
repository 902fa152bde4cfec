import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const MyListingsScreen: React.FC<ScreenProps<'MyListings'>> = ({
  route,
}) => <ScreenHeader back title={route.name} />;
