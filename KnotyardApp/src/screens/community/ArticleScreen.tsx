import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Card } from '../../components/Card';
import { Byline } from '../../components/community/Byline';
import { DetailPage } from '../../components/DetailPage';
import { MarkdownReader } from '../../components/MarkdownReader/MarkdownReader';
import { Paragraph } from '../../components/Paragraph';
import { PersonRow } from '../../components/PersonRow';
import { Shimmer } from '../../components/Shimmer';
import { Skeleton } from '../../components/Skeleton';
import { useArticle } from '../../hooks/useArticles';
import { useOpenPage, useSummary } from '../../hooks/useSummaries';
import { useWebsite } from '../../hooks/useWebsite';
import { layout } from '../../styles/layout';
import type { ScreenProps } from '../../types/routes';
import { describeArticle } from './describeArticle';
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
        hero={
          summary && (
            <View style={[layout.gutter, layout.stack, styles.heading]}>
              <Paragraph selectable role="heading" variant="title">
                {summary.title}
              </Paragraph>
              <Byline
                author={summary.author}
                details={describeArticle(summary)}
                onPress={openFounder}
              />
            </View>
          )
        }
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
  heading: { paddingVertical: space.xs },
  author: { marginTop: space.sm },
});
