import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const ArticleScreen: React.FC<ScreenProps<'Article'>> = ({ route }) => (
  <ScreenHeader back title={route.name} />
);
