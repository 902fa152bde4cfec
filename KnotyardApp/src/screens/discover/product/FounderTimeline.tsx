import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimelineEvent } from '@knotyard/contract/api/products';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { Timeline } from '../../../components/Timeline';
import { formatDay } from '../../../utils/formatDate';

const SHOWN_AT_FIRST = 5;

interface FounderTimelineProps {
  events: TimelineEvent[];
}

export const FounderTimeline: React.FC<FounderTimelineProps> = ({ events }) => {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (events.length === 0) {
    return null;
  }
  const shown = showsAll ? events : events.slice(0, SHOWN_AT_FIRST);

  return (
    <Section
      title={t('product.timeline')}
      action={
        shown.length < events.length && (
          <Chip
            label={t('product.showAll', { count: events.length })}
            onPress={() => setShowsAll(true)}
          />
        )
      }>
      <Card>
        <Timeline
          entries={shown.map(({ date, text }) => ({
            caption: formatDay(date),
            text,
          }))}
        />
      </Card>
    </Section>
  );
};
