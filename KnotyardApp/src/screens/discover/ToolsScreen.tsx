import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const ToolsScreen: React.FC<ScreenProps<'Tools'>> = ({ route }) => (
  <ScreenHeader back title={route.name} />
);
