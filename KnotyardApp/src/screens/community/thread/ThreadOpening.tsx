import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '@knotyard/contract/api/threads';
import { space } from '@knotyard/contract/tokens';
import { Byline } from '../../../components/community/Byline';
import { KindPill } from '../../../components/community/KindPill';
import { LinkedText } from '../../../components/community/LinkedText';
import { Paragraph } from '../../../components/Paragraph';
import { useOpenPage } from '../../../hooks/useSummaries';
import { useWebsite } from '../../../hooks/useWebsite';
import { layout } from '../../../styles/layout';
import { useTimeAgo } from '../../../utils/useClock';
import { Upvote } from '../../shared/Upvote';

interface ThreadOpeningProps {
  thread: Thread;
}

export const ThreadOpening: React.FC<ThreadOpeningProps> = ({ thread }) => {
  const { openLink } = useWebsite();
  const openFounder = useOpenPage('Founder');
  const timeAgo = useTimeAgo(thread.createdAt);
  return (
    <View style={styles.opening}>
      <KindPill kind={thread.kind} />
      <Paragraph selectable role="heading" variant="section">
        {thread.title}
      </Paragraph>
      <View style={layout.row}>
        <Byline
          author={thread.author}
          details={timeAgo}
          onPress={openFounder}
        />
        <Upvote targetType="thread" target={thread} name={thread.title} />
      </View>
      {thread.body ? (
        <LinkedText text={thread.body} onOpenLink={openLink} />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  opening: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
});
