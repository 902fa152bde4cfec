import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const ThreadScreen: React.FC<ScreenProps<'Thread'>> = ({ route }) => (
  <ScreenHeader back title={route.name} />
);
