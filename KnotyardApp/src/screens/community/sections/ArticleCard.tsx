import React from 'react';
import type { Article } from '@knotyard/contract/api/articles';
import { WritingCard } from '../../../components/community/WritingCard';
import { Paragraph } from '../../../components/Paragraph';
import { useOpenPage } from '../../../hooks/useSummaries';
import { useArticleDetails } from '../useArticleDetails';

interface ArticleCardProps {
  article: Article;
}

export const ArticleCard: React.FC<ArticleCardProps> = ({ article }) => {
  const openArticle = useOpenPage('Article');
  const openFounder = useOpenPage('Founder');
  const details = useArticleDetails(article);

  return (
    <WritingCard
      author={article.author}
      details={details}
      onPress={() => openArticle(article)}
      onAuthorPress={openFounder}>
      <Paragraph variant="heading">{article.title}</Paragraph>
      {article.body ? (
        <Paragraph tone="muted" numberOfLines={3}>
          {article.body}
        </Paragraph>
      ) : null}
    </WritingCard>
  );
};
