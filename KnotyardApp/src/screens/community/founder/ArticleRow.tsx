import React from 'react';
import type { Article } from '@knotyard/contract/api/articles';
import { Row } from '../../../components/Row';
import { useOpenPage } from '../../../hooks/useSummaries';
import { useArticleDetails } from '../useArticleDetails';

interface ArticleRowProps {
  article: Article;
}

export const ArticleRow: React.FC<ArticleRowProps> = ({ article }) => {
  const openArticle = useOpenPage('Article');
  const details = useArticleDetails(article);
  return (
    <Row
      title={article.title}
      subtitle={details}
      leadsTo="screen"
      onPress={() => openArticle(article)}
    />
  );
};
