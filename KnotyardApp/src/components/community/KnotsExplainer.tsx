import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KNOTS_FOR } from '@knotyard/contract/knots';
import { layout } from '../../styles/layout';
import { formatChange } from '../../utils/formatNumber';
import { Definition } from '../Definition';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

type Cause = keyof typeof KNOTS_FOR;

const ICONS: Record<Cause, IconName> = {
  milestone: 'trophy',
  launch: 'rocket',
  article: 'pen-nib',
  ship_event: 'sailboat',
  vote: 'caret-up',
};

interface KnotsExplainerProps {
  iconOnly?: boolean;
}

export const KnotsExplainer: React.FC<KnotsExplainerProps> = ({ iconOnly }) => {
  const { t } = useTranslation();
  const title = t('community.knots.title');
  return (
    <Definition
      title={title}
      summary={iconOnly ? undefined : title}
      body={t('community.knots.undoing')}>
      {(Object.keys(ICONS) as Cause[]).map(cause => (
        <View key={cause} accessible style={layout.row}>
          <IconDisc icon={ICONS[cause]} />
          <Text variant="reading" style={layout.fill}>
            {t(`community.knots.causes.${cause}`)}
          </Text>
          <Text variant="rowTitle">{formatChange(KNOTS_FOR[cause])}</Text>
        </View>
      ))}
    </Definition>
  );
};
