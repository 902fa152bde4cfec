import { t } from 'i18next';
import type { Article } from '@knotyard/contract/api/articles';
import { formatAgo } from '../../utils/formatDate';
import { joinDetails } from '../../utils/joinDetails';

/** 4 min read · 2 days ago */
export const describeArticle = (article: Article): string =>
  joinDetails([
    t('community.articles.readingTime', {
      count: article.readingMinutes,
    }),
    formatAgo(article.publishedAt),
  ]);
