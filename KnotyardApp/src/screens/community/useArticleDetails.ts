import { useTranslation } from 'react-i18next';
import type { Article } from '@knotyard/contract/api/articles';
import { joinDetails } from '../../utils/joinDetails';
import { useTimeAgo } from '../../utils/useClock';

/** 4 min read · 2 days ago */
export const useArticleDetails = (article: Article): string => {
  const { t } = useTranslation();
  const ago = useTimeAgo(article.publishedAt);
  return joinDetails([
    t('community.articles.readingTime', { count: article.readingMinutes }),
    ago,
  ]);
};
