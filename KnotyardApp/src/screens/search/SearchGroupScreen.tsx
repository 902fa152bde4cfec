import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const SearchGroupScreen: React.FC<ScreenProps<'SearchGroup'>> = ({
  route,
}) => <ScreenHeader back title={route.name} />;
