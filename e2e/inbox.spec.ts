import { converse, reply } from '@knotyard/server/test/support/inbox';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const OPENING = 'Want 10,000 followers?';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const bubble = (page, name) => page.getByRole('article', { name });
const field = page => page.getByRole('textbox', { name: 'Message' });
const inboxTab = page => page.getByRole('tab', { name: 'Inbox' });

const openConversation = async (page, name) => {
  await inboxTab(page).click();
  await page.getByRole('button', { name }).click();
  await expect(field(page)).toBeVisible();
};

const send = async (page, text) => {
  await field(page).fill(text);
  await button(page, 'Send').click();
};

const choose = async (page, name) => {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name }).click();
};

let ada, bo, conversationId;
test.beforeEach(async ({ server }) => {
  ada = await server.member('Ada Okafor');
  bo = await server.member('Bo Strand');
  ({ conversationId } = await converse(server, bo, ada, OPENING));
});

test.describe('with both people in the conversation', () => {
  test.beforeEach(async ({ server, page, otherPage }) => {
    await Promise.all([
      signIn(page, server, ada.email),
      signIn(otherPage, server, bo.email),
    ]);
    await openConversation(page, 'Bo Strand');
    await openConversation(otherPage, 'Ada Okafor');
  });

  test('Acceptance check 8: a block hides the conversation, and new messages never appear', async ({
    page,
    otherPage,
  }) => {
    await send(otherPage, 'Last chance');
    await expect(bubble(page, 'Bo Strand: Last chance')).toBeVisible();

    await choose(page, 'Block Bo Strand');
    await button(page, 'Block').click();
    await expect(page.getByText('No messages yet')).toBeVisible();

    await send(otherPage, 'Still there?');
    await expect(otherPage.getByRole('alert')).toContainText('wasn’t sent');
    await expect(bubble(otherPage, OPENING)).toBeHidden();
    await button(otherPage, 'Back').click();
    await expect(otherPage.getByText('No messages yet')).toBeVisible();

    await page.getByRole('tab', { name: 'Me', exact: true }).click();
    await page.getByRole('button', { name: 'Blocked users' }).click();
    await button(page, 'Unblock Bo Strand').click();
    await expect(page.getByText('Nobody is blocked')).toBeVisible();
    await button(page, 'Back').click();
    await openConversation(page, 'Bo Strand');
    await expect(page.getByRole('article')).toHaveCount(2);
    await expect(bubble(page, 'Still there?')).toBeHidden();
  });

  test('Acceptance check 9: reporting spam opens a report and marks the conversation', async ({
    server,
    page,
    otherPage,
  }) => {
    await choose(page, 'Report conversation');
    await page.getByRole('radio', { name: 'Spam' }).click();
    await button(page, 'Send report').click();

    await expect(page.getByRole('status')).toContainText('Reported');
    await expect(bubble(page, OPENING)).toBeVisible();
    expect(
      await server.sql('select conversation_id, reason, status from reports'),
    ).toEqual([
      { conversation_id: conversationId, reason: 'spam', status: 'open' },
    ]);

    await send(page, 'No, thanks');
    await expect(bubble(otherPage, 'No, thanks')).toBeVisible();
    await expect(otherPage.getByText(/· Read/)).toBeVisible();
    await expect(otherPage.getByText('Reported')).toHaveCount(0);
  });
});

test('a long conversation opens at its newest message and keeps its place when paging back', async ({
  server,
  page,
}) => {
  for (let number = 1; number <= 50; number++) {
    await reply(number % 2 ? ada : bo, conversationId, `Note ${number}.`);
  }
  await signIn(page, server, ada.email);
  await expect(inboxTab(page)).toHaveAccessibleName('Inbox, 1 unread');
  await openConversation(page, 'Bo Strand');
  await expect(bubble(page, 'Note 50.')).toBeInViewport();

  const earlier = page.waitForResponse(/messages\?cursor=/);
  await bubble(page, 'Note 50.').hover();
  await page.mouse.wheel(0, -2000);
  await earlier;
  await expect(bubble(page, 'Note 30.')).toBeAttached();
  await expect(bubble(page, 'Note 32.')).toBeInViewport();

  await send(page, 'Caught up');
  await expect(bubble(page, 'Caught up')).toBeInViewport();
  await button(page, 'Back').click();
  await expect(inboxTab(page)).toHaveAccessibleName('Inbox');
});
