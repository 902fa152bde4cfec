import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const NotificationSettingsScreen: React.FC<
  ScreenProps<'NotificationSettings'>
> = ({ route }) => <ScreenHeader back title={route.name} />;
