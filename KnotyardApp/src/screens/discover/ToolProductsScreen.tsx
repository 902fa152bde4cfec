import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const ToolProductsScreen: React.FC<ScreenProps<'ToolProducts'>> = ({
  route,
}) => <ScreenHeader back title={route.name} />;
