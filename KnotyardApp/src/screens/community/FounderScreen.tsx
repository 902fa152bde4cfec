import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Founder } from '@knotyard/contract/api/founders';
import { space } from '@knotyard/contract/tokens';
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
import type { ScreenProps } from '../../types/routes';
import { useWebsiteAction } from '../shared/useWebsiteAction';
import { FounderAction } from './founder/FounderAction';
import { FounderMasthead } from './founder/FounderMasthead';
import { FounderStats } from './founder/FounderStats';
import { WorkRow } from './founder/WorkRow';

const KINDS = {
  products: { icon: 'sailboat', newPage: 'newProduct' },
  articles: { icon: 'pen-nib', newPage: 'newArticle' },
  threads: { icon: 'comments', newPage: 'newThread' },
} as const;

const KIND_NAMES = Object.keys(KINDS) as WorkKind[];

/** The first kind with any items, since most investors list no products. */
const getDefaultKind = (founder: Founder | undefined): WorkKind =>
  KIND_NAMES.find(kind => founder?.[kind].items.length) ?? 'products';

export const FounderScreen: React.FC<ScreenProps<'Founder'>> = ({
  navigation,
  route,
}) => {
  const { id } = route.params;
  const { t } = useTranslation();
  const read = useFounder(id);
  const [selectedKind, setSelectedKind] = useState<WorkKind>();
  const isViewer = useViewerId() === id;
  const kind =
    selectedKind ?? (isViewer ? 'products' : getDefaultKind(read.data));
  const newWorkAction = useWebsiteAction(KINDS[kind].newPage);
  const work = useFounderWork(id, read, kind);
  const person = useSummary('Founder', id, read);
  const isHiddenByBlock = useBlockedIds().has(id) && kind !== 'products';

  const empty: EmptyStateProps = isHiddenByBlock
    ? {
        icon: 'ban',
        title: t('community.blockedAuthor.title'),
        body: t('community.blockedAuthor.body'),
      }
    : {
        icon: KINDS[kind].icon,
        title: t(`community.founder.emptyTitle.${kind}`),
        body: t(`community.founder.emptyBody.${kind}`),
        action: isViewer ? newWorkAction : undefined,
      };

  return (
    <>
      <FounderMasthead person={person} role={read.data?.role} />
      <ItemList
        read={isHiddenByBlock ? { ...read, data: [] } : work}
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
                choices={KIND_NAMES.map(value => ({
                  value,
                  label: t(`community.founder.${value}`),
                }))}
                value={kind}
                onChange={setSelectedKind}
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
