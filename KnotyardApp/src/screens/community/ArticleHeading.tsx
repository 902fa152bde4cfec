import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { Article } from '@knotyard/contract/api/articles';
import { space } from '@knotyard/contract/tokens';
import { Byline } from '../../components/community/Byline';
import { Paragraph } from '../../components/Paragraph';
import { useOpenPage } from '../../hooks/useSummaries';
import { layout } from '../../styles/layout';
import { useArticleDetails } from './useArticleDetails';

interface ArticleHeadingProps {
  article: Article;
}

export const ArticleHeading: React.FC<ArticleHeadingProps> = ({ article }) => {
  const openFounder = useOpenPage('Founder');
  const details = useArticleDetails(article);
  return (
    <View style={[layout.gutter, layout.stack, styles.heading]}>
      <Paragraph selectable role="heading" variant="title">
        {article.title}
      </Paragraph>
      <Byline author={article.author} details={details} onPress={openFounder} />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingVertical: space.xs },
});
