import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { websitePaths } from '@knotyard/contract/website';
import { InvestorCard } from '../../components/directory/InvestorCard';
import type { EmptyStateProps } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList/ItemList';
import { TrackTabs } from '../../components/TrackTabs';
import { useBlockedIds } from '../../hooks/useBlocks';
import {
  useFounder,
  useFounderWork,
  type WorkKind,
} from '../../hooks/useFounders';
import { useViewerId } from '../../hooks/useSession';
import { useSummary } from '../../hooks/useSummaries';
import { useWebsite } from '../../hooks/useWebsite';
import type { ScreenProps } from '../../types/routes';
import { FounderAction } from './founder/FounderAction';
import { FounderMasthead } from './founder/FounderMasthead';
import { FounderStats } from './founder/FounderStats';
import { WorkRow } from './founder/WorkRow';

const KINDS = {
  products: { icon: 'sailboat', newPath: websitePaths.newProduct },
  articles: { icon: 'pen-nib', newPath: websitePaths.newArticle },
  threads: { icon: 'comments', newPath: websitePaths.newThread },
} as const;

export const FounderScreen: React.FC<ScreenProps<'Founder'>> = ({
  navigation,
  route,
}) => {
  const { id } = route.params;
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();
  const [kind, setKind] = useState<WorkKind>('products');
  const read = useFounder(id);
  const work = useFounderWork(id, read, kind);
  const person = useSummary('Founder', id, read);
  const isViewer = useViewerId() === id;
  const isCovered = useBlockedIds().has(id) && kind !== 'products';

  const empty: EmptyStateProps = isCovered
    ? {
        icon: 'ban',
        title: t('community.blockedAuthor.title'),
        body: t('community.blockedAuthor.body'),
      }
    : {
        icon: KINDS[kind].icon,
        title: t(`community.founder.emptyTitle.${kind}`),
        body: t(`community.founder.emptyBody.${kind}`),
        ...(isViewer && {
          action: {
            label: t(`community.founder.add.${kind}`),
            onPress: () => openWebsite(KINDS[kind].newPath),
          },
        }),
      };

  return (
    <>
      <FounderMasthead person={person} role={read.data?.role} />
      <ItemList
        read={isCovered ? { ...read, data: [] } : work}
        header={
          read.data && (
            <View style={styles.profile}>
              <FounderAction id={id} />
              {read.data.investor && (
                <InvestorCard
                  investor={read.data.investor}
                  onOpenProduct={productId =>
                    navigation.navigate('Product', { id: productId })
                  }
                />
              )}
              <FounderStats founder={read.data} />
              <TrackTabs
                label={t('community.founder.work')}
                choices={(Object.keys(KINDS) as WorkKind[]).map(value => ({
                  value,
                  label: t(`community.founder.${value}`),
                }))}
                value={kind}
                onChange={setKind}
              />
            </View>
          )
        }
        keyOf={item => `${kind} ${item.id}`}
        renderItem={item => <WorkRow work={item} />}
        empty={empty}
      />
    </>
  );
};

const styles = StyleSheet.create({
  profile: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.xxs },
});
