import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Thread } from '@knotyard/contract/api/threads';
import { joinDetails } from '../utils/joinDetails';
import { Row } from './Row';

interface ThreadRowProps {
  thread: Thread;
  onPress: (thread: Thread) => void;
}

export const ThreadRow: React.FC<ThreadRowProps> = ({ thread, onPress }) => {
  const { t } = useTranslation();
  return (
    <Row
      title={thread.title}
      subtitle={joinDetails([
        t(`community.threads.kind.${thread.kind}`),
        t('community.replies.count', { count: thread.replyCount }),
      ])}
      leadsTo="screen"
      onPress={() => onPress(thread)}
    />
  );
};
