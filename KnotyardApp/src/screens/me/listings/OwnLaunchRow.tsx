import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Launch } from '@knotyard/contract/api/products';
import { startOf } from '@knotyard/contract/calendar';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useVote } from '../../../hooks/useVotes';
import { formatDate, formatDay, formatTime } from '../../../utils/formatDate';

const TONES = { scheduled: 'link', live: 'rising' } as const;

interface OwnLaunchRowProps {
  launch: Launch;
  /** Called for a scheduled launch, which has no board to open yet. */
  onReschedule: () => void;
}

export const OwnLaunchRow: React.FC<OwnLaunchRowProps> = ({
  launch,
  onReschedule,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { launchDate, status, rank } = launch;
  const title = formatDay(launchDate);
  const opening = startOf(launchDate);
  const { upvotes } = useVote({
    targetType: 'launch',
    target: launch,
    name: title,
  });
  const openBoard = (): void =>
    navigation.navigate('LaunchDay', { day: launchDate });

  return (
    <Row
      title={title}
      badge={
        status !== 'ended' && (
          <Pill tone={TONES[status]} label={t(`listings.status.${status}`)} />
        )
      }
      subtitle={
        status === 'scheduled'
          ? t('listings.opensAt', {
              date: formatDate(opening),
              time: formatTime(opening),
            })
          : t('listings.upvotes', { count: upvotes })
      }
      leadsTo={status === 'scheduled' ? 'website' : 'screen'}
      onPress={status === 'scheduled' ? onReschedule : openBoard}
      trailing={
        rank !== null && (
          <Text variant="section">{t('listings.rank', { rank })}</Text>
        )
      }
    />
  );
};
