import React from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { Button } from './Button';
import { Card } from './Card';
import { GradientDisc } from './GradientDisc';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName | React.ReactElement;
  title: string;
  body: string;
  action?: { label: string; onPress: () => void };
  /** Further controls, below `action`. */
  children?: React.ReactNode;
}

export const EmptyState: React.FC<EmptyStateProps> = ({
  icon,
  title,
  body,
  action,
  children,
}) => (
  <Card style={styles.card}>
    {typeof icon === 'string' ? <GradientDisc icon={icon} /> : icon}
    <Text centered role="heading" aria-level={2} variant="section">
      {title}
    </Text>
    <Text centered tone="muted">
      {body}
    </Text>
    {action && <Button {...action} style={styles.action} />}
    {children && <View style={[layout.stack, styles.action]}>{children}</View>}
  </Card>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.gutter },
  action: { alignSelf: 'stretch', marginTop: space.xxs },
});
