import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const DirectoryScreen: React.FC<ScreenProps<'Directory'>> = ({
  route,
}) => <ScreenHeader back title={route.name} />;
