import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ThreadKind } from '@knotyard/contract/api/threads';
import { layout } from '../../styles/layout';
import { Pill } from '../Pill';

interface KindPillProps {
  kind: ThreadKind;
}

export const KindPill: React.FC<KindPillProps> = ({ kind }) => {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Pill tone="link" label={t(`community.threads.kind.${kind}`)} />
    </View>
  );
};
