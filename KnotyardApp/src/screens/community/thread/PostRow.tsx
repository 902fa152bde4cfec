import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '@knotyard/contract/api/threads';
import { space } from '@knotyard/contract/tokens';
import { websitePaths } from '@knotyard/contract/website';
import { Byline } from '../../../components/community/Byline';
import { LinkedText } from '../../../components/community/LinkedText';
import { Pill } from '../../../components/Pill';
import { useIsStacked } from '../../../components/useIsNarrow';
import { useOpenPage } from '../../../hooks/useSummaries';
import { useWebsite } from '../../../hooks/useWebsite';
import { useTimeAgo } from '../../../utils/useClock';
import { ReportMenu } from '../../shared/ReportMenu/ReportMenu';
import { Upvote } from '../../shared/Upvote';
import { useAuthorItems } from '../useAuthorItems';

interface PostRowProps {
  post: Post;
  /** Written by whoever started the thread. */
  isByStarter: boolean;
}

export const PostRow: React.FC<PostRowProps> = memo(({ post, isByStarter }) => {
  const { t } = useTranslation();
  const { openLink } = useWebsite();
  const openFounder = useOpenPage('Founder');
  const authorItems = useAuthorItems();
  const timeAgo = useTimeAgo(post.createdAt);
  const isStacked = useIsStacked();
  const name = t('community.replies.by', { name: post.author.displayName });

  const actions = (
    <>
      <ReportMenu
        plain
        targetType="post"
        targetId={post.id}
        name={name}
        person={post.author}
        items={authorItems(post.authorId, websitePaths.thread(post.threadId))}
      />
      <Upvote targetType="post" target={post} name={name} />
    </>
  );

  return (
    <View style={styles.post}>
      <View style={styles.top}>
        <Byline
          author={post.author}
          details={timeAgo}
          badge={
            isByStarter && (
              <Pill tone="link" label={t('community.replies.author')} />
            )
          }
          onPress={openFounder}
        />
        {!isStacked && actions}
      </View>
      <LinkedText text={post.body} onOpenLink={openLink} />
      {isStacked && <View style={styles.actions}>{actions}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  post: { gap: space.xxs, padding: space.md, paddingTop: space.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
  },
  top: { flexDirection: 'row', alignItems: 'center' },
});
