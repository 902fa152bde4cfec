import React, { memo } from 'react';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { brand, radius, space } from '@knotyard/contract/tokens';
import { themedStyles } from '../../styles/theme';
import { formatDate } from '../../utils/formatDate';
import { useClockValue } from '../../utils/useClock';
import { Paragraph } from '../Paragraph';
import { Text } from '../Text';
import { useIsSingleColumn } from '../useIsNarrow';

const formatDayLabel = (date: string, t: TFunction): string => {
  if (isToday(date)) {
    return t('inbox.today');
  }
  return isYesterday(date) ? t('inbox.yesterday') : formatDate(date);
};

interface DayLabelProps {
  date: string;
}

const DayLabel: React.FC<DayLabelProps> = ({ date }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = useClockValue(() => formatDayLabel(date, t));
  return (
    <View style={styles.day}>
      <Text variant="tag" tone="muted">
        {label}
      </Text>
    </View>
  );
};

export interface TranscriptLineProps {
  body: string;
  sender: string;
  isOwn: boolean;
  /** The message’s `sentAt` if it is the first of its local day. */
  dayLabelDate?: string;
  /** Shown under the last message of a group. */
  stamp?: string;
}

export const TranscriptLine: React.FC<TranscriptLineProps> = memo(
  ({ body, sender, isOwn, dayLabelDate, stamp }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const maxWidth = useIsSingleColumn() ? '95%' : '80%';
    return (
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {dayLabelDate ? <DayLabel date={dayLabelDate} /> : null}
        <View
          accessible
          role="article"
          aria-label={t('inbox.spokenMessage', { sender, body })}
          style={[styles.bubble, isOwn && styles.ownBubble, { maxWidth }]}>
          <Paragraph
            selectable
            variant="reading"
            style={isOwn && styles.ownText}>
            {body}
          </Paragraph>
        </View>
        {stamp ? (
          <Text variant="caption" tone="muted" style={styles.stamp}>
            {stamp}
          </Text>
        ) : null}
      </View>
    );
  },
);

const useStyles = themedStyles(colors => ({
  line: {
    alignItems: 'flex-start',
    paddingHorizontal: space.gutter,
    paddingBottom: space.xxs,
  },
  ownLine: { alignItems: 'flex-end' },
  day: {
    alignSelf: 'center',
    marginVertical: space.sm,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 6,
    borderRadius: radius.chip,
    backgroundColor: colors.card,
  },
  bubble: {
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs + 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  ownBubble: {
    borderColor: brand.ownMessage,
    borderBottomRightRadius: space.xxs,
    backgroundColor: brand.ownMessage,
  },
  ownText: { color: brand.ink },
  stamp: { margin: space.xxs },
}));
