import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { describeError } from '../utils/describeError';
import { Card } from './Card';
import { Chip } from './Chip';
import { Text } from './Text';
import { useIsStacked } from './useIsNarrow';

interface RetryRowProps {
  error: Error;
  onRetry: () => void;
}

export const RetryRow: React.FC<RetryRowProps> = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <Card style={!isStacked && [layout.row, styles.card]}>
      <Text role="alert" style={!isStacked && layout.fill}>
        {describeError(error)}
      </Text>
      <Chip filled label={t('common.tryAgain')} onPress={onRetry} />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: space.xs + 2 } });
