import React from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps {
  message: string | undefined;
}

export const ErrorText: React.FC<ErrorTextProps> = ({ message }) => {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" tone="falling">
      {message}
    </Text>
  ) : null;
};
