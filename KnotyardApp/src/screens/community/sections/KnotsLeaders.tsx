import React from 'react';
import { useTranslation } from 'react-i18next';
import { KnotsExplainer } from '../../../components/community/KnotsExplainer';
import { ItemList } from '../../../components/ItemList/ItemList';
import { PersonRow } from '../../../components/PersonRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useKnotsLeaders } from '../../../hooks/useFounders';
import { useViewerId } from '../../../hooks/useSession';
import { useOpenPage } from '../../../hooks/useSummaries';
import { formatNumber } from '../../../utils/formatNumber';
import { useWebsiteAction } from '../../shared/useWebsiteAction';

export const KnotsLeaders: React.FC = () => {
  const { t } = useTranslation();
  const newArticleAction = useWebsiteAction('newArticle');
  const openFounder = useOpenPage('Founder');
  const viewerId = useViewerId();
  const read = useKnotsLeaders();

  return (
    <ItemList
      read={read}
      header={<KnotsExplainer />}
      keyOf={({ founder }) => founder.id}
      renderItem={({ rank, founder }) => (
        <PersonRow
          rank={rank}
          person={founder}
          badge={
            founder.id === viewerId && (
              <Pill tone="link" label={t('community.leaderboards.you')} />
            )
          }
          trailing={
            <>
              <Text variant="rowTitle">{formatNumber(founder.knots)}</Text>
              <Text variant="caption" tone="muted">
                {t('community.knots.unit', { count: founder.knots })}
              </Text>
            </>
          }
          onPress={() => openFounder(founder)}
        />
      )}
      empty={{
        icon: 'ranking-star',
        title: t('community.leaderboards.knotsEmptyTitle'),
        body: t('community.leaderboards.knotsEmptyBody'),
        action: newArticleAction,
      }}
    />
  );
};
