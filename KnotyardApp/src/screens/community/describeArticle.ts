import { t } from 'i18next';
import type { Article } from '@knotyard/contract/api/articles';
import { formatAgo } from '../../utils/formatDate';

/** 4 min read · 2 days ago */
export const describeArticle = (article: Article): string =>
  t('community.pair', {
    first: t('community.articles.readingTime', {
      count: article.readingMinutes,
    }),
    second: formatAgo(article.publishedAt),
  });
