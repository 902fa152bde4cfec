import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const StackReportsScreen: React.FC<ScreenProps<'StackReports'>> = ({
  route,
}) => <ScreenHeader back title={route.name} />;
