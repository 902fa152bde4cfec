import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const FounderScreen: React.FC<ScreenProps<'Founder'>> = ({ route }) => (
  <ScreenHeader back title={route.name} />
);
