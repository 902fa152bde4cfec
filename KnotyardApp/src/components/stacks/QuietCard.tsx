import React from 'react';
import { Card } from '../Card';
import { Text } from '../Text';

interface QuietCardProps {
  children: string;
}

/** Says why a section has nothing to show. */
export const QuietCard: React.FC<QuietCardProps> = ({ children }) => (
  <Card>
    <Text tone="muted">{children}</Text>
  </Card>
);
