import React from 'react';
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
}

export const OwnLaunchRow: React.FC<OwnLaunchRowProps> = ({ launch }) => {
  const { t } = useTranslation();
  const { launchDate, status, rank } = launch;
  const title = formatDay(launchDate);
  const opening = startOf(launchDate);
  const { upvotes } = useVote({
    targetType: 'launch',
    target: launch,
    name: title,
  });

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
      trailing={
        rank !== null && (
          <Text variant="section">{t('listings.rank', { rank })}</Text>
        )
      }
    />
  );
};
