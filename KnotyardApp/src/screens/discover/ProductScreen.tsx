import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const ProductScreen: React.FC<ScreenProps<'Product'>> = ({ route }) => (
  <ScreenHeader back title={route.name} />
);
