import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const ToolScreen: React.FC<ScreenProps<'Tool'>> = ({ route }) => (
  <ScreenHeader back title={route.name} />
);
