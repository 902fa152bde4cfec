import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const NotificationCentreScreen: React.FC<
  ScreenProps<'NotificationCentre'>
> = ({ route }) => <ScreenHeader back title={route.name} />;
