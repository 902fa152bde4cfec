import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const StackReportScreen: React.FC<ScreenProps<'StackReport'>> = ({
  route,
}) => <ScreenHeader back title={route.name} />;
