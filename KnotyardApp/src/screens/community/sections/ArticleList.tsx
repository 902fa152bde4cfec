import React from 'react';
import { useTranslation } from 'react-i18next';
import { WritingCard } from '../../../components/community/WritingCard';
import { ItemList } from '../../../components/ItemList/ItemList';
import { Paragraph } from '../../../components/Paragraph';
import { useArticles } from '../../../hooks/useArticles';
import { useOpenPage } from '../../../hooks/useSummaries';
import { useWebsiteAction } from '../../shared/useWebsiteAction';
import { describeArticle } from '../describeArticle';

export const ArticleList: React.FC = () => {
  const { t } = useTranslation();
  const newArticleAction = useWebsiteAction('newArticle');
  const openArticle = useOpenPage('Article');
  const openFounder = useOpenPage('Founder');
  const read = useArticles();

  return (
    <ItemList
      read={read}
      shape="cards"
      keyOf={({ id }) => id}
      renderItem={article => (
        <WritingCard
          author={article.author}
          details={describeArticle(article)}
          onPress={() => openArticle(article)}
          onAuthorPress={openFounder}>
          <Paragraph variant="heading">{article.title}</Paragraph>
          {article.body ? (
            <Paragraph tone="muted" numberOfLines={3}>
              {article.body}
            </Paragraph>
          ) : null}
        </WritingCard>
      )}
      empty={{
        icon: 'pen-nib',
        title: t('community.articles.emptyTitle'),
        body: t('community.articles.emptyBody'),
        action: newArticleAction,
      }}
    />
  );
};
