import { unsubscribeUrl } from '../../services/notifications/unsubscribe';
import { openThread, reply, writeArticle } from '../support/community';
import { serverForEachTest } from '../support/server';
import { browseAs, openBrowser } from '../support/website';

const server = serverForEachTest();

let ada, bo, browser;
beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo Strand');
  browser = await browseAs(server, ada);
});

test('renders an article with no markup, picture or link but to the web', async () => {
  const { html } = await browser.submit('/articles/new', 'Publish', {
    title: 'Safe',
    body: '# Head\n\n**Bold** <img src=x> [bad](javascript:alert(1)) [own](/signout) ![a <i>chart](https://pictures.example/a.png) [good](https://good.example)',
  });
  const elements = html.querySelector('.prose').querySelectorAll('*');
  expect(elements.map(({ tagName }) => tagName)).toEqual([
    'H2',
    'P',
    'STRONG',
    'A',
  ]);
  expect(elements[3].attributes).toEqual({
    href: 'https://good.example',
    rel: 'nofollow ugc',
  });
});

test('edits and deletes an article', async () => {
  const path = `/articles/${(await writeArticle(server, ada)).id}/edit`;
  expect(
    (await browser.submit(path, 'Save article', { title: 'Better' })).title,
  ).toBe('Better');
  await browser.submit(path, 'Delete for good');
  expect((await server.visitor.listArticles({})).items).toEqual([]);
});

test('posts a reply as plain text, which the API shows at once, and removes it', async () => {
  const { id } = await openThread(server, bo);
  const replies = async () =>
    (await server.visitor.getThread({ id })).posts.items;
  const body = 'See __init__ and <b>this</b>';
  await replies();

  const page = await browser.submit(`/threads/${id}`, 'Post reply', { body });

  expect(page.text).toContain(body);
  expect(await replies()).toMatchObject([{ body }]);
  await page.submit('Remove this reply');
  expect(await replies()).toEqual([]);
});

test('starts a thread of the chosen kind', async () => {
  await browser.submit('/threads/new', 'Start thread', {
    kind: 'ama',
    title: '  Ask me   anything ',
  });
  expect((await server.visitor.listThreads({})).items).toMatchObject([
    { kind: 'ama', title: 'Ask me anything' },
  ]);
});

test('deletes a thread', async () => {
  const { id } = await openThread(server, ada);
  await browser.submit(`/threads/${id}`, 'Delete for good');
  expect((await server.visitor.listThreads({})).items).toEqual([]);
});

test('pages through a long thread', async () => {
  const thread = await openThread(server, bo);
  for (let number = 1; number <= 21; number++) {
    await reply(server, bo, thread, `Answer ${number}.`);
  }
  const { html } = await browser.get(`/threads/${thread.id}?sort=newest`);
  const { text } = await browser.get(
    html.querySelector('[rel=next]').getAttribute('href'),
  );
  expect(text.match(/Answer \d+/g)).toEqual(['Answer 1']);
});

test('hides what a blocked person wrote', async () => {
  const own = await openThread(server, ada);
  await reply(server, bo, own, 'Rude');
  const theirs = await openThread(server, bo, { body: 'Rude' });
  await ada.api.blockPerson({ blockedId: bo.id });
  for (const { id } of [own, theirs]) {
    expect((await openBrowser(server).get(`/threads/${id}`)).text).toContain(
      'Rude',
    );
    expect((await browser.get(`/threads/${id}`)).text).not.toContain('Rude');
  }
});

test.each(['strand', '@bo-strand'])(
  'finds someone by “%s” and writes to them',
  async typed => {
    const { html } = await browser.get(`/conversations/new?q=${typed}`);
    const sent = await browser.submit(
      html.querySelector('.row a').getAttribute('href'),
      'Send message',
      { body: 'Hello' },
    );
    const [conversation] = (await bo.api.listConversations({})).items;
    expect(sent).toMatchObject({
      path: `/conversations/${conversation.id}`,
      notice: 'Message sent.',
    });
  },
);

test('writes about a product, and keeps a message that a block refuses', async () => {
  const product = await server.product(bo, 'Postloom');
  const write = body =>
    browser.submit(
      `/conversations/new?to=${bo.id}&product=${product.id}`,
      'Send message',
      { body },
    );
  await write('Hello');
  expect((await bo.api.listConversations({})).items).toMatchObject([
    { productId: product.id },
  ]);

  await bo.api.blockPerson({ blockedId: ada.id });
  const refused = await write('Still there?');
  expect(refused.alert).toBe('You can’t send messages to this person.');
  expect(refused.formWith('Send message').values.body).toBe('Still there?');
});

test.each([
  ['urlencoded', post => post.type('form').send('List-Unsubscribe=One-Click')],
  ['multipart', post => post.field('List-Unsubscribe', 'One-Click')],
])(
  'unsubscribes on a mail provider’s %s post, and never on a visit',
  async (_, send) => {
    const isMailed = async () =>
      (await ada.api.listNotificationPrefs({})).items.some(
        ({ email }) => email,
      );
    await ada.api.setNotificationPref({ kind: 'message', email: true });
    const path = unsubscribeUrl(server.context, {
      userId: ada.id,
      kind: 'message',
    }).replace(server.url, '');

    expect((await openBrowser(server).get(path)).text).toContain(
      'Stop emails when you get a new message?',
    );
    expect(await isMailed()).toBe(true);
    expect((await send(openBrowser(server).agent.post(path))).status).toBe(200);
    expect(await isMailed()).toBe(false);
  },
);
