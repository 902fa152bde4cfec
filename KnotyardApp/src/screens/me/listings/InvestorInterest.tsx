import React, { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Dashboard, Watcher } from '@knotyard/contract/api/listings';
import { Chip } from '../../../components/Chip';
import { IconDisc } from '../../../components/IconDisc';
import { Logo } from '../../../components/Logo';
import { Pill } from '../../../components/Pill';
import { RetryRow } from '../../../components/RetryRow';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useWatchers } from '../../../hooks/useListings';
import { layout } from '../../../styles/layout';
import { formatDate } from '../../../utils/formatDate';
import { formatMoneyRange } from '../../../utils/formatMoneyRange';

const WatcherRow: React.FC<Watcher> = ({
  userId,
  name,
  avatarUrl,
  since,
  checkMinCents,
  checkMaxCents,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      title={name}
      subtitle={t('listings.checks', {
        range: formatMoneyRange(checkMinCents, checkMaxCents),
      })}
      leading={<Logo round name={name} url={avatarUrl} />}
      leadsTo="screen"
      onPress={() => navigation.navigate('Founder', { id: userId })}>
      <Text variant="caption" tone="muted">
        {t('listings.watchingSince', { date: formatDate(since) })}
      </Text>
    </Row>
  );
};

interface InvestorInterestProps {
  dashboard: Dashboard;
}

export const InvestorInterest: React.FC<InvestorInterestProps> = ({
  dashboard,
}) => {
  const { t } = useTranslation();
  const [wantsAll, setWantsAll] = useState(false);
  const all = useWatchers(dashboard.id, wantsAll);
  const loaded = wantsAll ? all.data : undefined;
  const watchers = loaded ?? dashboard.watchers;
  const hasMore = loaded
    ? all.hasMore
    : dashboard.watcherCount > watchers.length;
  const error = wantsAll && (all.error ?? all.moreError);

  return (
    <Section
      title={t('listings.interest')}
      action={
        <Pill
          label={t('listings.viewsThisWeek', {
            count: dashboard.investorViews7Days,
          })}
        />
      }>
      <RowGroup>
        {watchers.map(watcher => (
          <WatcherRow key={watcher.id} {...watcher} />
        ))}
        {watchers.length === 0 && (
          <Row
            title={t('listings.noWatchersTitle')}
            leading={<IconDisc icon="binoculars" />}>
            <Text tone="muted">{t('listings.noWatchersBody')}</Text>
          </Row>
        )}
      </RowGroup>
      {error && (
        <RetryRow
          error={error}
          onRetry={all.error ? all.refresh : all.loadMore}
        />
      )}
      {hasMore && !error && (
        <View style={layout.spread}>
          <Text tone="muted">
            {t('listings.watchersShown', {
              shown: watchers.length,
              total: dashboard.watcherCount,
            })}
          </Text>
          <Chip
            label={t('listings.moreWatchers')}
            disabled={
              all.isOffline || all.isLoadingMore || (wantsAll && !loaded)
            }
            onPress={loaded ? all.loadMore : () => setWantsAll(true)}
          />
        </View>
      )}
    </Section>
  );
};
