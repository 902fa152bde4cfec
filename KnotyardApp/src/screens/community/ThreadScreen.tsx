import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type PostSort, postSort } from '@knotyard/contract/api/threads';
import { SortLine } from '../../components/community/SortLine';
import { ItemList } from '../../components/ItemList/ItemList';
import { useSummary } from '../../hooks/useSummaries';
import { useThread } from '../../hooks/useThreads';
import type { ScreenProps } from '../../types/routes';
import { PostRow } from './thread/PostRow';
import { ReplyBar } from './thread/ReplyBar';
import { ThreadOpening } from './thread/ThreadOpening';
import { WritingFrame } from './WritingFrame';

export const ThreadScreen: React.FC<ScreenProps<'Thread'>> = ({ route }) => {
  const { id } = route.params;
  const { t } = useTranslation();
  const [sort, setSort] = useState<PostSort>('oldest');
  const [repliesMade, setRepliesMade] = useState(0);
  const { read, posts } = useThread(id, sort);
  const thread = useSummary('Thread', id, read);
  const replyCount = thread?.replyCount ?? 0;
  const whyEmpty = replyCount > 0 ? 'allBlocked' : 'empty';

  // Oldest first, the new reply could be many pages down.
  const handleReplied = (): void => {
    setSort('newest');
    setRepliesMade(made => made + 1);
  };

  return (
    <WritingFrame type="thread" writing={thread}>
      <ItemList
        read={posts}
        resetKey={String(repliesMade)}
        header={
          <>
            {thread && <ThreadOpening thread={thread} />}
            {replyCount > 0 && (
              <SortLine
                title={t('community.replies.count', { count: replyCount })}
                sorts={postSort.options}
                value={sort}
                onChange={setSort}
              />
            )}
          </>
        }
        keyOf={post => post.id}
        renderItem={post => (
          <PostRow
            post={post}
            isByStarter={post.authorId === thread?.authorId}
          />
        )}
        empty={{
          icon: 'comment',
          title: t(`community.replies.${whyEmpty}Title`),
          body: t(`community.replies.${whyEmpty}Body`),
        }}
      />
      {thread && <ReplyBar threadId={id} onReplied={handleReplied} />}
    </WritingFrame>
  );
};
