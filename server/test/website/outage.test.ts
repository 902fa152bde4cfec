import { serverForEachTest } from '../support/server';
import { browseAs } from '../support/website';

const server = serverForEachTest();

const failDatabaseReads = () =>
  jest
    .spyOn(server.context.db, 'read')
    .mockRejectedValue(new Error('Connection terminated unexpectedly'));

let browser;
beforeEach(async () => {
  browser = await browseAs(server, await server.member('Ada'));
});

test('a page links to itself for a retry', async () => {
  failDatabaseReads();

  const { status, html } = await browser.get('/settings/profile');

  const link = html.querySelector('main a');
  expect([status, link.text, link.getAttribute('href')]).toEqual([
    503,
    'Try again',
    '/settings/profile',
  ]);
});

test('a form returns the text that was not saved', async () => {
  const editor = await browser.get('/articles/new');
  failDatabaseReads();

  const { status, text } = await editor.submit('Publish', {
    title: 'Churn',
    body: 'Ask the people who leave.',
  });

  expect(status).toBe(503);
  expect(text).toContain('Ask the people who leave.');
});
