import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Card } from '../../components/Card';
import { DetailPage } from '../../components/DetailPage';
import { MarkdownReader } from '../../components/MarkdownReader/MarkdownReader';
import { PersonRow } from '../../components/PersonRow';
import { Shimmer } from '../../components/Shimmer';
import { Skeleton } from '../../components/Skeleton';
import { useArticle } from '../../hooks/useArticles';
import { useOpenPage, useSummary } from '../../hooks/useSummaries';
import { useWebsite } from '../../hooks/useWebsite';
import type { ScreenProps } from '../../types/routes';
import { ArticleHeading } from './ArticleHeading';
import { WritingFrame } from './WritingFrame';

const LINE_WIDTHS = ['100%', '94%', '98%', '60%', '96%', '90%', '45%'] as const;

export const ArticleScreen: React.FC<ScreenProps<'Article'>> = ({ route }) => {
  const { id } = route.params;
  const { t } = useTranslation();
  const { openLink } = useWebsite();
  const openFounder = useOpenPage('Founder');
  const read = useArticle(id);
  const summary = useSummary('Article', id, read);

  return (
    <WritingFrame type="article" writing={summary}>
      <DetailPage
        read={read}
        hero={summary && <ArticleHeading article={summary} />}
        skeleton={
          <Skeleton>
            {LINE_WIDTHS.map(width => (
              <Shimmer key={width} width={width} />
            ))}
          </Skeleton>
        }>
        {({ body, author }) => (
          <>
            <MarkdownReader markdown={body} onOpenLink={openLink} />
            <Card flush style={styles.author}>
              <PersonRow
                person={author}
                subtitle={t('community.articles.moreBy')}
                leadsTo="screen"
                onPress={() => openFounder(author)}
              />
            </Card>
          </>
        )}
      </DetailPage>
    </WritingFrame>
  );
};

const styles = StyleSheet.create({
  author: { marginTop: space.sm },
});
