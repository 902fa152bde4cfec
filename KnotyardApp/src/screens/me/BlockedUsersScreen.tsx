import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const BlockedUsersScreen: React.FC<ScreenProps<'BlockedUsers'>> = ({
  route,
}) => <ScreenHeader back title={route.name} />;
