import type React from 'react';
import { digestArticle } from '../../../services/community/articleDigest';
import {
  type ArticleInput,
  editArticle,
  findOwnArticle,
  publishArticle,
  readArticle,
  removeArticle,
} from '../../../services/community/articles';
import { parseJson } from '../../../services/json';
import { Byline } from '../../components/Byline';
import { Card } from '../../components/Card';
import { DeleteForm } from '../../components/DeleteForm';
import { Form } from '../../components/Form';
import { OpenInApp } from '../../components/OpenInApp';
import { Page } from '../../components/Page';
import { TextArea } from '../../components/TextArea';
import { TextField } from '../../components/TextField';
import { Writing } from '../../components/Writing';
import { writeDay } from '../../format';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { paths } from '../../paths';
import { blockedBy, BlockedPage } from './blocked';

const deletePath = (id: string): string => `${paths.article(id)}/delete`;

const ARTICLE = { title: text, body: text };

interface ArticleFormProps {
  action: string;
  submit: string;
  values?: ArticleInput;
}

const ArticleForm: React.FC<ArticleFormProps> = props => (
  <Card>
    <Form {...props}>
      <TextField name="title" label="Title" />
      <TextArea
        name="body"
        label="Article"
        rows={14}
        hint="Markdown works: ## headings, **bold**, lists, links and code. Pictures aren’t shown."
      />
    </Form>
  </Card>
);

export const articleRoutes = [
  page({
    path: paths.article(':id'),
    access: 'public',
    show: async visit => {
      const { context, id, user } = visit;
      const { title, body, author, publishedAt, readingMinutes } = parseJson(
        await readArticle(context, id),
      );
      if ((await blockedBy(visit)).includes(author.id)) {
        return <BlockedPage />;
      }
      return (
        <Page
          title={title}
          preview={{
            type: 'article',
            description: digestArticle(body).lead,
            imageUrl: author.avatarUrl,
          }}
          actions={
            <>
              {user?.id === author.id && (
                <a className="chip filled" href={paths.editArticle(id)}>
                  Edit
                </a>
              )}
              <OpenInApp path={paths.article(id)} />
            </>
          }>
          <article className="stack">
            <Byline
              author={author}
              detail={`${writeDay(publishedAt)} · ${readingMinutes} min read`}
            />
            <Writing text={body} isMarkdown />
          </article>
        </Page>
      );
    },
  }),
  page({
    path: paths.newArticle,
    access: 'member',
    show: () => (
      <Page
        title="Write an article"
        lead="What has building taught you that another maker could use?">
        <ArticleForm action={paths.newArticle} submit="Publish" />
      </Page>
    ),
  }),
  form({
    path: paths.newArticle,
    access: 'member',
    fields: ARTICLE,
    submit: async ({ context, user }, article) => {
      const { id } = await publishArticle(context, user.id, article);
      return { to: paths.article(id), notice: 'Article published.' };
    },
  }),
  page({
    path: paths.editArticle(':id'),
    access: 'member',
    show: async ({ context, id, user }) => {
      const { title, body } = await findOwnArticle(context, {
        id,
        userId: user.id,
      });
      return (
        <Page title="Edit article">
          <ArticleForm
            action={paths.editArticle(id)}
            submit="Save article"
            values={{ title, body }}
          />
          <DeleteForm action={deletePath(id)} noun="article">
            Any Knots that it earned go with it.
          </DeleteForm>
        </Page>
      );
    },
  }),
  form({
    path: paths.editArticle(':id'),
    access: 'member',
    fields: ARTICLE,
    submit: async ({ context, id, user }, article) => {
      const { hiddenBy } = await editArticle(
        context,
        { id, userId: user.id },
        article,
      );
      return {
        to: hiddenBy ? paths.home : paths.article(id),
        notice: 'Article saved.',
      };
    },
  }),
  form({
    path: deletePath(':id'),
    access: 'member',
    fields: {},
    submit: async ({ context, id, user }) => {
      await removeArticle(context, { id, userId: user.id });
      return { to: paths.home, notice: 'Article deleted.' };
    },
  }),
];
