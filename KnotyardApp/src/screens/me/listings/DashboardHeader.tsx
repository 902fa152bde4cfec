import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Listing } from '@knotyard/contract/api/listings';
import type { Launch } from '@knotyard/contract/api/products';
import { websitePaths } from '@knotyard/contract/website';
import { Chip } from '../../../components/Chip';
import { getTrendStyle } from '../../../components/getTrendStyle';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Masthead } from '../../../components/Masthead';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useWebsite } from '../../../hooks/useWebsite';
import { layout } from '../../../styles/layout';
import { findLiveLaunch } from '../../../utils/findLiveLaunch';
import { formatRoundMoney, formatPercent } from '../../../utils/formatNumber';
import { joinDetails } from '../../../utils/joinDetails';

interface DashboardHeaderProps {
  listing: Listing | undefined;
  launches: Launch[] | undefined;
}

export const DashboardHeader: React.FC<DashboardHeaderProps> = ({
  listing,
  launches,
}) => {
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();
  const isNarrow = useIsNarrow();
  if (!listing) {
    return <Masthead back title={t('listings.dashboard')} />;
  }

  const { id, name, verifiedMrr, mrrGrowthPct: growth } = listing;
  const rank = findLiveLaunch(launches ?? [])?.rank;
  const edit = {
    label: t('listings.edit'),
    onPress: () => openWebsite(websitePaths.editProduct(id)),
  };
  const details = joinDetails([
    growth !== null && t('common.growth', { percent: formatPercent(growth) }),
    rank ? t('listings.rankToday', { rank }) : undefined,
  ]);

  return (
    <Masthead
      back
      title={name}
      actions={
        isNarrow ? <IconButton icon="pen" {...edit} /> : <Chip {...edit} />
      }>
      <View accessible>
        <Text>{t('listings.verifiedMrr')}</Text>
        {verifiedMrr === null ? (
          <Text variant="title">{t('listings.unverified')}</Text>
        ) : (
          <Text variant="figure">{formatRoundMoney(verifiedMrr)}</Text>
        )}
        {details !== '' && (
          <View style={layout.row}>
            {growth !== null && (
              <Icon name={getTrendStyle(growth).icon} size={13} />
            )}
            <Text style={layout.shrink}>{details}</Text>
          </View>
        )}
      </View>
      {verifiedMrr === null && (
        <View style={layout.row}>
          <Chip
            filled
            label={t('listings.connectRevenue')}
            onPress={() => openWebsite(websitePaths.revenueSources)}
          />
        </View>
      )}
    </Masthead>
  );
};
