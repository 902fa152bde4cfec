import React from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/routes';

export const ConversationScreen: React.FC<ScreenProps<'Conversation'>> = ({
  route,
}) => <ScreenHeader back title={route.name} />;
