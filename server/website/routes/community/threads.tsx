import {
  postSort,
  type ThreadKind,
  threadKind,
} from '@knotyard/contract/api/threads';
import type { ReactElement } from 'react';
import {
  readPosts,
  removePost,
  replyToThread,
} from '../../../services/community/posts';
import {
  readThread,
  removeThread,
  startThread,
} from '../../../services/community/threads';
import { parseJson } from '../../../services/json';
import { Byline } from '../../components/Byline';
import { Card } from '../../components/Card';
import { DeleteForm } from '../../components/DeleteForm';
import { Form } from '../../components/Form';
import { OpenInApp } from '../../components/OpenInApp';
import { Page } from '../../components/Page';
import { SelectField } from '../../components/SelectField';
import { Tag } from '../../components/Tag';
import { TextArea } from '../../components/TextArea';
import { TextField } from '../../components/TextField';
import { Writing } from '../../components/Writing';
import { text } from '../../kit/fields';
import { form, page, type Visit } from '../../kit/route';
import { paths, withQuery } from '../../paths';
import { blockedBy, BlockedPage } from './blocked';
import { deletePostPath, describePost, Replies } from './Replies';

export const THREAD_KINDS: Record<ThreadKind, string> = {
  discussion: 'Discussion',
  question: 'Question',
  ama: 'AMA',
};

const deletePath = (id: string): string => `${paths.thread(id)}/delete`;

const showThread = async (visit: Visit): Promise<ReactElement> => {
  const { context, id, query, user } = visit;
  const sort = postSort.catch('oldest').parse(query.sort);
  const thread = parseJson(await readThread(context, { id, sort }));
  const { author, body, kind } = thread;
  const blocked = await blockedBy(visit);
  if (blocked.includes(author.id)) {
    return <BlockedPage />;
  }
  const { items, nextCursor } = query.cursor
    ? parseJson(await readPosts(context, { id, sort, cursor: query.cursor }))
    : thread.posts;
  const path = paths.thread(id);

  return (
    <Page
      title={thread.title}
      preview={{
        type: 'article',
        description: body || `${THREAD_KINDS[kind]} by ${author.displayName}`,
        imageUrl: author.avatarUrl,
      }}
      actions={<OpenInApp path={path} />}>
      <article className="stack">
        <div className="spread">
          <Byline author={author} detail={describePost(thread)} />
          <Tag tone="kind">{THREAD_KINDS[kind]}</Tag>
        </div>
        {body && <Writing text={body} />}
      </article>
      {user ? (
        <Card>
          <Form action={path} submit="Post reply">
            <TextArea name="body" label="Your reply" />
          </Form>
        </Card>
      ) : (
        <a className="button" href={withQuery(paths.signIn, { next: path })}>
          Sign in to reply
        </a>
      )}
      {thread.replyCount > 0 && (
        <Replies
          thread={thread}
          sort={sort}
          posts={items.filter(post => !blocked.includes(post.authorId))}
          nextCursor={nextCursor}
        />
      )}
      {user?.id === author.id && (
        <DeleteForm action={deletePath(id)} noun="thread">
          Everyone’s replies go with it.
        </DeleteForm>
      )}
    </Page>
  );
};

export const threadRoutes = [
  page({ path: paths.thread(':id'), access: 'public', show: showThread }),
  page({
    path: paths.newThread,
    access: 'member',
    show: () => (
      <Page
        title="Start a thread"
        lead="Open a discussion, ask a question, or let people ask you anything.">
        <Card>
          <Form action={paths.newThread} submit="Start thread">
            <SelectField name="kind" label="Kind" options={THREAD_KINDS} />
            <TextField name="title" label="Title" />
            <TextArea name="body" label="Details" rows={7} isOptional />
          </Form>
        </Card>
      </Page>
    ),
  }),
  form({
    path: paths.newThread,
    access: 'member',
    fields: { kind: threadKind, title: text, body: text },
    submit: async ({ context, user }, thread) => {
      const { id } = await startThread(context, user.id, thread);
      return { to: paths.thread(id), notice: 'Thread started.' };
    },
  }),
  form({
    path: deletePath(':id'),
    access: 'member',
    fields: {},
    submit: async ({ context, id, user }) => {
      await removeThread(context, { id, userId: user.id });
      return { to: paths.home, notice: 'Thread deleted.' };
    },
  }),
  form({
    path: paths.thread(':id'),
    access: 'member',
    fields: { body: text },
    submit: async ({ context, id, user }, reply) => {
      await replyToThread(context, { id, userId: user.id }, reply);
      return {
        to: `${paths.thread(id)}?sort=newest#replies`,
        notice: 'Reply posted.',
      };
    },
  }),
  form({
    path: deletePostPath(':id'),
    access: 'member',
    fields: {},
    submit: async ({ context, id, user }) => {
      await removePost(context, { id, userId: user.id });
      return { to: '#replies', notice: 'Reply removed.' };
    },
  }),
];
