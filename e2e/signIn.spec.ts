import { mailedCode } from '@knotyard/server/test/support/accounts';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

const openProvider = async (page, name) => {
  const opened = page.waitForEvent('popup');
  await button(page, `Continue with ${name}`).click();
  return opened;
};

test('a newcomer gets past a mail outage and a restart, and picks a name', async ({
  page,
  server,
}) => {
  await server.member('Ada');
  await page.goto('/me');
  await button(page, 'Continue with email').click();
  await page.getByLabel('Email address').fill('lovelace@example.com');

  server.mail.refusing = true;
  await button(page, 'Email me a code').click();
  await expect(page.getByText('We couldn’t send the code.')).toBeVisible();
  server.mail.refusing = false;
  await button(page, 'Send it again').click();
  await expect(
    page.getByRole('heading', { name: 'Check your email' }),
  ).toBeVisible();

  await page.reload();
  await page
    .getByLabel('Code', { exact: true })
    .fill(mailedCode(server).replace(/\d{3}/, '$& '));
  await page.getByLabel('Name', { exact: true }).fill('Ada');
  await button(page, 'Save and continue').click();
  await expect(page.getByText('That handle is taken.')).toBeVisible();
  await page.getByLabel('Handle').fill('@Countess');
  await button(page, 'Save and continue').click();

  await expect(page.getByText('@countess')).toBeVisible();
});

for (const provider of ['Gangway', 'Porthole']) {
  test(`a vote waits while its caster signs in with ${provider}`, async ({
    page,
    server,
  }) => {
    await server.launch(
      await server.product(await server.member('Maren'), 'Postloom'),
    );
    await page.goto('/');
    await button(page, 'Upvote Postloom, 0 votes').click();

    await button(await openProvider(page, provider), 'Cancel').click();
    const popup = await openProvider(page, provider);
    await popup.getByLabel('Username').fill('ada');
    await button(popup, 'Continue to Knotyard').click();
    await page.getByLabel('Name', { exact: true }).fill('Ada');
    await button(page, 'Save and continue').click();

    await expect(button(page, 'Upvote Postloom, 1 vote')).toBeVisible();
    await expect
      .poll(() =>
        server.sql('select handle from votes join users on users.id = user_id'),
      )
      .toEqual([{ handle: 'ada' }]);
  });
}

test('signing out offline clears the app at once, and ends the token later', async ({
  page,
  context,
  server,
}) => {
  const sessions = () => server.sql('select from sessions');
  await signIn(page, server, 'ada@example.com');
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page.getByText('ada@example.com')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await button(page, 'Sign out of this phone').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  expect(await sessions()).toHaveLength(1);

  await context.setOffline(false);
  await expect.poll(sessions).toEqual([]);
});
