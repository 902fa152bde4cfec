import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Product } from '@knotyard/contract/api/products';
import { IconDisc } from '../../../components/IconDisc';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { formatDay } from '../../../utils/formatDate';
import { Upvote } from '../../shared/Upvote';

interface LaunchHistoryProps {
  product: Product;
}

export const LaunchHistory: React.FC<LaunchHistoryProps> = ({
  product: { launches, name, ownerId },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (launches.length === 0) {
    return null;
  }
  return (
    <Section title={t('product.launches')}>
      <RowGroup>
        {launches.map(launch => {
          const day = formatDay(launch.launchDate);
          const isLive = launch.status === 'live';
          return (
            <Row
              key={launch.id}
              leading={<IconDisc icon="rocket" />}
              title={t(isLive ? 'product.rankLive' : 'product.rankEnded', {
                rank: String(launch.rank),
              })}
              subtitle={day}
              onPress={() =>
                navigation.navigate('LaunchDay', { day: launch.launchDate })
              }
              action={
                <Upvote
                  targetType="launch"
                  target={launch}
                  name={t('product.launchOf', { name, day })}
                  ownerId={ownerId}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
};
