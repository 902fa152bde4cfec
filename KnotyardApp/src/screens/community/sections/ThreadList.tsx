import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ThreadKind,
  threadKind,
  type ThreadSort,
  threadSort,
} from '@knotyard/contract/api/threads';
import { KindPill } from '../../../components/community/KindPill';
import { SortLine } from '../../../components/community/SortLine';
import { WritingCard } from '../../../components/community/WritingCard';
import { FilterChips } from '../../../components/FilterChips';
import { ItemList } from '../../../components/ItemList/ItemList';
import { Paragraph } from '../../../components/Paragraph';
import { useOpenPage } from '../../../hooks/useSummaries';
import { useThreads } from '../../../hooks/useThreads';
import { formatAgo } from '../../../utils/formatDate';
import { joinDetails } from '../../../utils/joinDetails';
import { Upvote } from '../../shared/Upvote';
import { useWebsiteAction } from '../../shared/useWebsiteAction';

export const ThreadList: React.FC = () => {
  const { t } = useTranslation();
  const newThreadAction = useWebsiteAction('newThread');
  const openThread = useOpenPage('Thread');
  const openFounder = useOpenPage('Founder');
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
      renderItem={thread => (
        <WritingCard
          author={thread.author}
          details={joinDetails([
            t('community.replies.count', { count: thread.replyCount }),
            formatAgo(thread.createdAt),
          ])}
          action={
            <Upvote targetType="thread" target={thread} name={thread.title} />
          }
          onPress={() => openThread(thread)}
          onAuthorPress={openFounder}>
          <KindPill kind={thread.kind} />
          <Paragraph variant="rowTitle">{thread.title}</Paragraph>
        </WritingCard>
      )}
      empty={{
        icon: 'comments',
        title: t(`community.threads.emptyTitle.${kind ?? 'all'}`),
        body: t('community.threads.emptyBody'),
        action: newThreadAction,
      }}
    />
  );
};
