import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Thread } from '@knotyard/contract/api/threads';
import { KindPill } from '../../../components/community/KindPill';
import { WritingCard } from '../../../components/community/WritingCard';
import { Paragraph } from '../../../components/Paragraph';
import { useOpenPage } from '../../../hooks/useSummaries';
import { joinDetails } from '../../../utils/joinDetails';
import { useTimeAgo } from '../../../utils/useClock';
import { Upvote } from '../../shared/Upvote';

interface ThreadCardProps {
  thread: Thread;
}

export const ThreadCard: React.FC<ThreadCardProps> = ({ thread }) => {
  const { t } = useTranslation();
  const openThread = useOpenPage('Thread');
  const openFounder = useOpenPage('Founder');
  const ago = useTimeAgo(thread.createdAt);

  return (
    <WritingCard
      author={thread.author}
      details={joinDetails([
        t('community.replies.count', { count: thread.replyCount }),
        ago,
      ])}
      action={
        <Upvote targetType="thread" target={thread} name={thread.title} />
      }
      onPress={() => openThread(thread)}
      onAuthorPress={openFounder}>
      <KindPill kind={thread.kind} />
      <Paragraph variant="rowTitle">{thread.title}</Paragraph>
    </WritingCard>
  );
};
