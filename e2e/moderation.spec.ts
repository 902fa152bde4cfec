import { readFile } from 'node:fs/promises';
import { OPERATOR_EMAIL } from '@knotyard/dev/backend';
import { mailedCode } from '@knotyard/server/test/support/accounts';
import { openThread } from '@knotyard/server/test/support/community';
import {
  createPopulatedAccount,
  MARKERS,
} from '@knotyard/server/test/support/populatedAccount';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import { handOff, press } from './support/website';

const sendReport = async (page, targetName, menuItem) => {
  await page
    .getByRole('button', { name: new RegExp(`^More options.*${targetName}`) })
    .click();
  await page.getByRole('menuitem', { name: menuItem }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await press(page, 'Send report');
  await expect(page.getByRole('dialog')).toBeHidden();
};

test('the app reports every type of target', async ({ page, server }) => {
  const { user, peer, content, peerThread, conversation } =
    await createPopulatedAccount(server);
  await signIn(page, server, peer.email);

  for (const [path, targetName, menuItem] of [
    [`/products/${content.product.id}`, MARKERS.product, 'Report product'],
    [`/threads/${content.thread.id}`, MARKERS.thread, 'Report thread'],
    [`/threads/${peerThread.id}`, MARKERS.displayName, 'Report reply'],
    [`/articles/${content.article.id}`, MARKERS.article, 'Report article'],
    [
      `/conversations/${conversation.id}`,
      MARKERS.displayName,
      'Report conversation',
    ],
    [`/founders/${user.id}`, MARKERS.displayName, 'Report person'],
  ]) {
    await page.goto(path);
    await sendReport(page, targetName, menuItem);
  }
  await page.goto('/directory');
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await sendReport(page, MARKERS.job, 'Report job');

  const reports = await server.sql('select * from reports order by id');
  expect(reports.map(row => [row.target_type, row.target_id])).toEqual([
    ['product', content.product.id],
    ['thread', content.thread.id],
    ['post', content.post.id],
    ['article', content.article.id],
    ['conversation', conversation.id],
    ['person', user.id],
    ['job', content.job.id],
  ]);
});

test('a reported thread leaves the app once an operator removes it', async ({
  page,
  otherPage: operatorPage,
  server,
}) => {
  const ada = await server.member('Ada');
  const bo = await server.member('Bo');
  const operator = await server.member('Robin', OPERATOR_EMAIL);
  const keptThread = await openThread(server, bo);
  const { title } = await openThread(server, bo, { title: 'Buy followers' });
  await signIn(page, server, ada.email);
  await page.getByRole('tab', { name: 'Community' }).click();
  await page.getByText(title).click();
  await sendReport(page, title, 'Report thread');

  const { url } = await operator.api.createHandoff({ path: '/me' });
  await operatorPage.goto(url);
  await operatorPage.getByText('Signed in as').click();
  await operatorPage.getByRole('link', { name: 'Operator' }).click();
  await operatorPage.getByRole('link', { name: title }).click();
  await operatorPage.getByText('Remove', { exact: true }).click();
  await press(operatorPage, 'Remove this thread');
  await expect(operatorPage.getByRole('status')).toHaveText('Removed.');
  await press(operatorPage, 'Mark reviewed');
  await expect(operatorPage.getByText('Nothing is waiting')).toBeVisible();

  await page.goto('/');
  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(page.getByText(keptThread.title)).toBeVisible();
  await expect(page.getByText(title)).toBeHidden();
});

test.describe('from Me', () => {
  let email;
  test.beforeEach(async ({ page, server }) => {
    ({ email } = await server.member('Ada'));
    await signIn(page, server, email);
    await page.getByRole('tab', { name: 'Me' }).click();
  });

  test('Export my data downloads the account’s JSON', async ({ page }) => {
    const website = await handOff(page, /^Export my data/);
    const download = website.waitForEvent('download');

    await press(website, 'Download my data');

    const json = await readFile(await (await download).path(), 'utf8');
    expect(JSON.parse(json).users).toMatchObject([{ email }]);
  });

  test('Delete my account signs the app out', async ({ page, server }) => {
    const website = await handOff(page, /^Delete my account/);
    await press(website, 'Email me a code');
    const codeField = website.getByLabel(/code/i);
    await expect(codeField).toBeVisible();
    await codeField.fill(mailedCode(server, email));
    await press(website, 'Continue');

    await website.getByLabel('Type “delete” to confirm').fill('delete');
    await press(website, 'Delete my account');
    await expect(
      website.getByText('You’re signed out everywhere'),
    ).toBeVisible();
    await website.close();

    await expect(page.getByText('Sign in again to continue')).toBeVisible();
    await page.reload();
    await expect(
      page.getByRole('button', { name: 'Continue with email' }),
    ).toBeVisible();
  });
});
