import { PAGE_SIZE } from '@knotyard/contract/limits';
import { removePost } from '../../services/community/posts';
import {
  asAuthor,
  markSuspended,
  openThread,
  reply,
  setHidden,
} from '../support/community';
import { allPages, serverForEachTest } from '../support/server';

const server = serverForEachTest();

let ada, bo, thread;
beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
  thread = await openThread(server, ada);
});

const read = (sort?) => server.visitor.getThread({ id: thread.id, sort });

it('brings the first posts with the thread, and continues in the same order', async () => {
  const ids = [];
  for (let index = 0; index < 2 * PAGE_SIZE + 1; index++) {
    ids.push((await reply(server, bo, thread)).id);
  }
  await ada.api.castVote({ targetType: 'post', targetId: ids.at(-1) });
  const order = async sort => {
    const { items, nextCursor: cursor } = (await read(sort)).posts;
    const rest = await allPages(server.visitor.listPosts, {
      id: thread.id,
      sort,
      cursor,
    });
    return [...items, ...rest].map(({ id }) => id);
  };

  expect(await order(undefined)).toEqual(ids);
  expect(await order('newest')).toEqual(ids.toReversed());
  expect(await order('top')).toEqual([ids.at(-1), ...ids.slice(0, -1)]);
});

it('tells the thread’s author who replied, unless they did', async () => {
  await reply(server, ada, thread);
  await reply(server, bo, thread);

  expect(await server.sql('select * from notifications')).toMatchObject([
    {
      user_id: ada.id,
      actor_id: bo.id,
      kind: 'thread_reply',
      title: 'Bo replied to your thread',
      detail: 'How do you price an API?',
      target_ref: `/threads/${thread.id}`,
    },
  ]);
});

it('counts only the posts in view', async () => {
  const counts = async () => {
    const { replyCount, posts } = await read();
    return [replyCount, posts.items.length];
  };
  const cy = await server.member('Cy');
  const [first, second] = await Promise.all(
    [bo, bo, cy, cy, ada].map(author => reply(server, author, thread)),
  );
  expect(await counts()).toEqual([5, 5]);

  await setHidden(server, 'posts', first);
  await setHidden(server, 'posts', first);
  await setHidden(server, 'posts', second);
  expect(await counts()).toEqual([3, 3]);

  await removePost(server.context, asAuthor(first));
  await setHidden(server, 'posts', second, false);
  expect(await counts()).toEqual([4, 4]);

  await removePost(server.context, asAuthor(second));
  await server.sql('delete from users where id = $1', [cy.id]);
  expect(await counts()).toEqual([1, 1]);
});

it('shows no post of a suspended person', async () => {
  await reply(server, bo, thread);
  await markSuspended(server, bo);

  expect((await read()).posts.items).toEqual([]);
});

it('keeps a post from everyone’s removal but its author’s', async () => {
  const { id } = await reply(server, bo, thread);

  await expect(
    removePost(server.context, { id, userId: ada.id }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

it('keeps a reply as it was typed, and refuses an empty one', async () => {
  await reply(server, bo, thread, " <b>$1 $$ ';--</b>\r\n\r\nשלום 🪢 ");

  expect((await read()).posts.items[0].body).toBe(
    "<b>$1 $$ ';--</b>\n\nשלום 🪢",
  );
  await expect(reply(server, bo, thread, ' \n')).rejects.toMatchObject({
    details: { faults: { body: 'Fill this in.' } },
  });
});
