import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Article } from '@knotyard/contract/api/articles';
import type { Thread } from '@knotyard/contract/api/threads';
import { space } from '@knotyard/contract/tokens';
import { sharedPaths } from '@knotyard/contract/website';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBlockedIds } from '../../hooks/useBlocks';
import { useOpenPage } from '../../hooks/useSummaries';
import { layout } from '../../styles/layout';
import { ReportMenu } from '../shared/ReportMenu/ReportMenu';
import { ShareButton } from '../shared/ShareButton';
import { useAuthorItems } from './useAuthorItems';

interface WritingFrameProps {
  type: 'article' | 'thread';
  writing: Article | Thread | undefined;
  children: React.ReactNode;
}

/** Around an article or a thread: sharing, reporting, and a block's cover. */
export const WritingFrame: React.FC<WritingFrameProps> = ({
  type,
  writing,
  children,
}) => {
  const { t } = useTranslation();
  const openFounder = useOpenPage('Founder');
  const authorItems = useAuthorItems();
  const blockedIds = useBlockedIds();

  const renderActions = ({
    id,
    title,
    author,
  }: Article | Thread): React.ReactNode => {
    const path = sharedPaths[type](id);
    return (
      <>
        <ShareButton title={title} path={path} />
        <ReportMenu
          targetType={type}
          targetId={id}
          name={title}
          person={author}
          items={authorItems(author.id, path)}
        />
      </>
    );
  };

  return (
    <>
      <ScreenHeader
        back
        title={t(`community.${type}s.one`)}
        actions={writing && renderActions(writing)}
      />
      {writing && blockedIds.has(writing.authorId) ? (
        <ScrollView contentContainerStyle={[layout.gutter, styles.cover]}>
          <EmptyState
            icon="ban"
            title={t('community.blockedAuthor.title')}
            body={t('community.blockedAuthor.body')}
            action={{
              label: t('community.blockedAuthor.action'),
              onPress: () => openFounder(writing.author),
            }}
          />
        </ScrollView>
      ) : (
        children
      )}
    </>
  );
};

const styles = StyleSheet.create({ cover: { paddingVertical: space.xs } });
