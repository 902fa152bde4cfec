import React from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '../../../components/ItemList/ItemList';
import { useArticles } from '../../../hooks/useArticles';
import { useWebsiteAction } from '../../shared/useWebsiteAction';
import { ArticleCard } from './ArticleCard';

export const ArticleList: React.FC = () => {
  const { t } = useTranslation();
  const newArticleAction = useWebsiteAction('newArticle');
  const read = useArticles();

  return (
    <ItemList
      read={read}
      shape="cards"
      keyOf={({ id }) => id}
      renderItem={article => <ArticleCard article={article} />}
      empty={{
        icon: 'pen-nib',
        title: t('community.articles.emptyTitle'),
        body: t('community.articles.emptyBody'),
        action: newArticleAction,
      }}
    />
  );
};
