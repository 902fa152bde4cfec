import { removeThread } from '../../services/community/threads';
import { RATE_LIMITS } from '../../services/rateLimits';
import {
  asAuthor,
  markSuspended,
  openThread,
  reply,
  setHidden,
  ship,
  writeArticle,
} from '../support/community';
import { allPages, serverForEachTest } from '../support/server';

const server = serverForEachTest();

let ada, bo;
beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
});

const titles = async (input = {}) =>
  (await allPages(server.visitor.listThreads, input)).map(({ title }) => title);

it('filters by kind, and orders by date or by votes, across pages', async () => {
  const threads = [];
  for (let index = 0; index < 44; index++) {
    const kind = index % 2 ? 'ama' : 'question';
    threads.unshift(await openThread(server, ada, { kind, title: `${index}` }));
  }
  await bo.api.castVote({ targetType: 'thread', targetId: threads.at(-2).id });
  const newest = threads.map(({ title }) => title);
  const amas = newest.filter(title => title % 2);
  const votedFirst = list => ['1', ...list.filter(title => title !== '1')];

  expect(await titles()).toEqual(newest);
  expect(await titles({ kind: 'ama' })).toEqual(amas);
  expect(await titles({ kind: 'discussion' })).toEqual([]);
  expect(await titles({ sort: 'top' })).toEqual(votedFirst(newest));
  expect(await titles({ sort: 'top', kind: 'ama' })).toEqual(votedFirst(amas));
});

it('lists only the opening of a body, and takes a thread without one', async () => {
  const body = 'a'.repeat(5000);
  const { id } = await openThread(server, ada, { body });
  await openThread(server, ada, { body: undefined });

  const { items } = await server.visitor.listThreads();
  expect(items.map(thread => thread.body)).toEqual(['', `${'a'.repeat(200)}…`]);
  expect((await server.visitor.getThread({ id })).body).toBe(body);
});

it('refuses an unknown kind', async () => {
  await expect(openThread(server, ada, { kind: 'poll' })).rejects.toMatchObject(
    {
      details: {
        faults: { kind: 'Choose a discussion, a question or an AMA.' },
      },
    },
  );
  await expect(titles({ kind: 'poll' })).rejects.toMatchObject({
    status: 400,
    field: 'kind',
  });
});

it('counts upvotes on a thread and on its posts apart', async () => {
  const thread = await openThread(server, ada);
  const post = await reply(server, bo, thread);
  const onPost = { targetType: 'post', targetId: post.id };
  await bo.api.castVote({ targetType: 'thread', targetId: thread.id });
  await ada.api.castVote(onPost);
  await bo.api.castVote(onPost);

  expect(await server.visitor.getThread({ id: thread.id })).toMatchObject({
    upvotes: 1,
    voteVersion: 1,
    posts: { items: [{ upvotes: 2, voteVersion: 2 }] },
  });
  expect(await ada.api.getMyVotes()).toMatchObject({
    thread: [],
    post: [post.id],
  });
  expect(await ada.api.withdrawVote(onPost)).toMatchObject({ upvotes: 1 });
});

it.each([
  ['is hidden', thread => setHidden(server, 'threads', thread)],
  ['has a suspended author', () => markSuspended(server, ada)],
  ['was removed', thread => removeThread(server.context, asAuthor(thread))],
])('shows nothing of a thread that %s, and takes no reply', async (_, hide) => {
  const thread = await openThread(server, ada);
  const { id } = thread;
  await reply(server, bo, thread);
  await hide(thread);

  expect(await titles()).toEqual([]);
  expect((await server.visitor.listPosts({ id })).items).toEqual([]);
  await expect(server.visitor.getThread({ id })).rejects.toMatchObject({
    status: 404,
  });
  await expect(reply(server, bo, thread)).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('lets only its author remove a thread, with the notifications about it', async () => {
  const thread = await openThread(server, ada);
  await reply(server, bo, thread);
  await reply(server, bo, await openThread(server, ada, { title: 'Kept' }));

  await expect(
    removeThread(server.context, { id: thread.id, userId: bo.id }),
  ).rejects.toMatchObject({ code: 'forbidden' });
  await removeThread(server.context, asAuthor(thread));

  expect(await server.sql('select detail from notifications')).toEqual([
    { detail: 'Kept' },
  ]);
});

it('holds all of one person’s writing to one rate', async () => {
  const product = await server.product(ada, 'Tidepool');
  const [thread] = await Promise.all(
    Array.from({ length: RATE_LIMITS.posts.points }, () =>
      openThread(server, ada),
    ),
  );
  const limited = { code: 'rate_limited' };

  await expect(openThread(server, ada)).rejects.toMatchObject(limited);
  await expect(reply(server, ada, thread)).rejects.toMatchObject(limited);
  await expect(writeArticle(server, ada)).rejects.toMatchObject(limited);
  await expect(ship(server, product)).rejects.toMatchObject(limited);
  await expect(reply(server, bo, thread)).resolves.toMatchObject({
    authorId: bo.id,
  });
});
