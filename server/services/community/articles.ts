import type { Article } from '@knotyard/contract/api/articles';
import { line, type Page, prose } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';
import type { ArticleRow } from '../../db/models/article';
import {
  articlePages,
  ownArticlePages,
  wholeArticle,
} from '../../db/queries/community/articles';
import type { Owned } from '../../db/queries/community/writing';
import { type JsonText, parseJson } from '../../db/statement';
import type { Context } from '../context';
import { awardKnots } from '../knots';
import { readPage } from '../paging';
import { found, parseInput } from '../refusal';
import { digestArticle } from './articleDigest';
import { requireAuthor, type WritingRef } from './authorship';

const articleInput = z
  .object({ title: line(MAX_LENGTH.title), body: prose(MAX_LENGTH.article) })
  .transform(typed => ({ ...typed, ...digestArticle(typed.body) }));
export type ArticleInput = z.input<typeof articleInput>;

export const publishArticle = async (
  context: Context,
  authorId: string,
  input: ArticleInput,
): Promise<ArticleRow> => {
  const { db, clock, rateLimiter } = context;
  await rateLimiter.consume('posts', authorId);
  const fields = parseInput(articleInput, input);
  return db.transaction(async () => {
    const article = await db.models.Article.create({
      ...fields,
      authorId,
      publishedAt: clock(),
    });
    await awardKnots(context, {
      userId: authorId,
      cause: 'article',
      causeId: article.id,
    });
    return article;
  });
};

export const findOwnArticle = async (
  { db }: Context,
  { id, userId }: WritingRef,
): Promise<ArticleRow> =>
  requireAuthor(await db.models.Article.findByPk(id), userId, 'article');

export const editArticle = async (
  context: Context,
  ref: WritingRef,
  input: ArticleInput,
): Promise<ArticleRow> => {
  await context.rateLimiter.consume('posts', ref.userId);
  const article = await findOwnArticle(context, ref);
  return article.update(parseInput(articleInput, input));
};

export const removeArticle = async (
  context: Context,
  ref: WritingRef,
): Promise<void> => {
  const article = await findOwnArticle(context, ref);
  await article.destroy();
};

export const listOwnArticles = async (
  context: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Owned<Article>>> =>
  parseJson(await readPage(context, ownArticlePages, { userId, cursor }));

export const readArticles = (
  context: Context,
  cursor?: string,
): Promise<JsonText<Page<Article>>> =>
  readPage(context, articlePages, { cursor });

export const readArticle = async (
  { db }: Context,
  id: string,
): Promise<JsonText<Article>> =>
  found(await db.read(wholeArticle, { id }), 'article');
