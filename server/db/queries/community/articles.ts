import type { Article } from '@knotyard/contract/api/articles';
import type { Page } from '@knotyard/contract/fields';
import { type JsonText, statement } from '../../statement';
import { type Fields, isoInstant, jsonObject } from '../json';
import { pageQuery } from '../page';
import { bylineFields, openingOf, type Owned, writingInView } from './writing';

const ARTICLES =
  'articles article join users author on author.id = article.author_id';
const IN_VIEW = writingInView('article', 'author');

const articleFields: Fields<Article> = {
  id: 'article.id::text',
  ...bylineFields('author'),
  title: 'article.title',
  body: openingOf('article.lead'),
  readingMinutes: 'article.reading_minutes',
  publishedAt: isoInstant('article.published_at'),
};

const newestFirst = {
  item: jsonObject(articleFields),
  from: ARTICLES,
  key: { 'article.published_at': 'timestamptz', 'article.id': 'bigint' },
  direction: 'desc',
} as const;

export const articlePages = pageQuery<object, Page<Article>>({
  ...newestFirst,
  where: IN_VIEW,
});

export const founderArticlePages = pageQuery<{ id: string }, Page<Article>>({
  ...newestFirst,
  where: `article.author_id = $id and ${IN_VIEW}`,
});

export const ownArticlePages = pageQuery<
  { userId: string },
  Page<Owned<Article>>
>({
  ...newestFirst,
  item: jsonObject<Owned<Article>>({
    ...articleFields,
    hidden: 'article.hidden_by is not null',
  }),
  where: 'article.author_id = $userId',
});

export const wholeArticle = statement<{ id: string }, JsonText<Article>>(`
  select ${jsonObject<Article>({ ...articleFields, body: 'article.body' })}
  from ${ARTICLES}
  where article.id = $id and ${IN_VIEW}`);
