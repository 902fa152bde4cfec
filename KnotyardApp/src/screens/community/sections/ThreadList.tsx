import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ThreadKind,
  threadKind,
  type ThreadSort,
  threadSort,
} from '@knotyard/contract/api/threads';
import { SortLine } from '../../../components/community/SortLine';
import { FilterChips } from '../../../components/FilterChips';
import { ItemList } from '../../../components/ItemList/ItemList';
import { useThreads } from '../../../hooks/useThreads';
import { useWebsiteAction } from '../../shared/useWebsiteAction';
import { ThreadCard } from './ThreadCard';

export const ThreadList: React.FC = () => {
  const { t } = useTranslation();
  const newThreadAction = useWebsiteAction('newThread');
  const [kind, setKind] = useState<ThreadKind>();
  const [sort, setSort] = useState<ThreadSort>('newest');
  const read = useThreads({ kind, sort });

  return (
    <ItemList
      read={read}
      shape="cards"
      resetKey={`${kind} ${sort}`}
      controls={
        <FilterChips
          label={t('community.threads.filter')}
          choices={[
            { value: undefined, label: t('community.threads.all') },
            ...threadKind.options.map(value => ({
              value,
              label: t(`community.threads.kinds.${value}`),
            })),
          ]}
          value={kind}
          onChange={setKind}
        />
      }
      header={
        <SortLine
          title={
            kind
              ? t(`community.threads.kinds.${kind}`)
              : t('community.threads.allTitle')
          }
          sorts={threadSort.options}
          value={sort}
          onChange={setSort}
        />
      }
      keyOf={({ id }) => id}
      renderItem={thread => <ThreadCard thread={thread} />}
      empty={{
        icon: 'comments',
        title: t(`community.threads.emptyTitle.${kind ?? 'all'}`),
        body: t('community.threads.emptyBody'),
        action: newThreadAction,
      }}
    />
  );
};
