import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('a visitor sees a vote from another browser arrive, and catches up after being offline', async ({
  page,
  otherPage,
  server,
}) => {
  const ada = await server.member('Ada');
  const ben = await server.member('Ben');
  await server.launch(await server.product(ada, 'Tidepool'));
  const upvote = (on, count) =>
    on.getByRole('button', { name: `Upvote Tidepool, ${count}` });

  await page.goto('/');
  await expect(upvote(page, '0 votes')).toBeVisible();
  await signIn(otherPage, server, ben.email);
  await upvote(otherPage, '0 votes').click();
  await expect(upvote(page, '1 vote')).toBeVisible();

  await page.context().setOffline(true);
  await expect(upvote(page, '1 vote')).toBeDisabled();
  await upvote(otherPage, '1 vote').click();
  await expect.poll(() => ben.api.getMyVotes()).toMatchObject({ launch: [] });
  await expect(upvote(page, '1 vote')).toBeVisible();

  await page.context().setOffline(false);
  await expect(upvote(page, '0 votes')).toBeVisible();
});
