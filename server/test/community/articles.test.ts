import { MAX_LENGTH } from '@knotyard/contract/limits';
import {
  editArticle,
  listOwnArticles,
  removeArticle,
} from '../../services/community/articles';
import {
  asAuthor,
  markSuspended,
  setHidden,
  writeArticle,
} from '../support/community';
import { allPages, serverForEachTest, START_OF_TEST } from '../support/server';

const server = serverForEachTest();

let ada;
beforeEach(async () => {
  ada = await server.member('Ada');
});

it('lists the opening as plain text, and keeps the markdown for the reader', async () => {
  const body = `# Heading\n\n![chart](https://a.example/c.png)\n\nWe **doubled** [prices](https://a.example)\nwith \`$$1\` &amp; lived.\n\n${'More words. '.repeat(250)}End.`;
  const { id } = await writeArticle(server, ada, {
    title: ' On\n pricing ',
    body,
  });

  expect((await server.visitor.listArticles()).items).toMatchObject([
    {
      title: 'On pricing',
      body: 'We doubled prices with $$1 & lived.',
      readingMinutes: 3,
      author: { handle: 'ada' },
      publishedAt: START_OF_TEST,
    },
  ]);
  expect((await server.visitor.getArticle({ id })).body).toBe(body);
});

it('cuts a long opening between characters', async () => {
  await writeArticle(server, ada, { body: '🪢'.repeat(MAX_LENGTH.article) });

  const { items } = await server.visitor.listArticles();
  expect(items[0].body).toBe(`${'🪢'.repeat(200)}…`);
});

it('pages by date, whatever order the articles were stored in', async () => {
  const ids = [];
  for (let index = 0; index < 23; index++) {
    ids.unshift((await writeArticle(server, ada)).id);
  }
  server.clock.set('2026-01-01T00:00:00Z');
  ids.push((await writeArticle(server, ada)).id);

  const listed = await allPages(server.visitor.listArticles);
  expect(listed.map(({ id }) => id)).toEqual(ids);
});

it('names each field at fault', async () => {
  await expect(
    writeArticle(server, ada, {
      title: ' ',
      body: 'a'.repeat(MAX_LENGTH.article + 1),
    }),
  ).rejects.toMatchObject({
    details: {
      faults: { title: 'Fill this in.', body: 'Use at most 50000 characters.' },
    },
  });
});

it('lets only its author edit or remove an article', async () => {
  const article = await writeArticle(server, ada);
  const asBo = { id: article.id, userId: (await server.member('Bo')).id };
  const changes = { title: 'Second thoughts', body: 'I was *wrong*.' };
  const forbidden = { code: 'forbidden' };

  await expect(
    editArticle(server.context, asBo, changes),
  ).rejects.toMatchObject(forbidden);
  await expect(removeArticle(server.context, asBo)).rejects.toMatchObject(
    forbidden,
  );

  server.clock.set('2026-03-20T00:00:00Z');
  await editArticle(server.context, asAuthor(article), changes);
  expect((await server.visitor.listArticles()).items).toMatchObject([
    {
      title: 'Second thoughts',
      body: 'I was wrong.',
      publishedAt: START_OF_TEST,
    },
  ]);

  await removeArticle(server.context, asAuthor(article));
  expect((await server.visitor.listArticles()).items).toEqual([]);
});

it.each([
  ['is hidden', article => setHidden(server, 'articles', article)],
  ['has a suspended author', () => markSuspended(server, ada)],
])('shows no article that %s', async (_, hide) => {
  const article = await writeArticle(server, ada);
  await hide(article);

  expect((await server.visitor.listArticles()).items).toEqual([]);
  await expect(
    server.visitor.getArticle({ id: article.id }),
  ).rejects.toMatchObject({ status: 404 });
});

it('lists an author’s own articles, marking those out of view', async () => {
  await writeArticle(server, await server.member('Bo'));
  await setHidden(
    server,
    'articles',
    await writeArticle(server, ada, { title: 'First' }),
  );
  await writeArticle(server, ada, { title: 'Second' });

  expect((await listOwnArticles(server.context, ada.id)).items).toMatchObject([
    { title: 'Second', hidden: false },
    { title: 'First', hidden: true },
  ]);
});
