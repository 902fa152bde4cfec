import { verifyRevenue } from '@knotyard/server/test/support/revenue';
import { expect, test } from './support/fixtures';
import { completeSignIn, signIn } from './support/signIn';

const upvoteOf = (page, name) =>
  page.getByRole('button', { name: `Upvote ${name},` });

const expectVote = async (page, count, isCast) => {
  const button = upvoteOf(page, 'Postloom');
  await expect(button).toHaveAccessibleName(new RegExp(`, ${count} vote`));
  await expect(button).toHaveAttribute('aria-pressed', String(isCast));
};

const launchPostloom = async server => {
  const owner = await server.member('Maren');
  const product = await server.product(owner, 'Postloom');
  await server.launch(product);
  return { owner, product };
};

const storedVotes = server => async () =>
  (await server.sql('select from votes')).length;

test('Acceptance check 1: a visitor sees today’s launches, and an upvote asks them to sign in', async ({
  page,
  server,
}) => {
  await launchPostloom(server);

  await page.goto('/');
  await expect(page.getByText('1 launch today')).toBeVisible();
  await upvoteOf(page, 'Postloom').click();

  await expect(
    page.getByRole('heading', { name: 'Sign in to upvote Postloom' }),
  ).toBeVisible();

  await completeSignIn(page, server, 'newcomer@example.com');

  await expect.poll(storedVotes(server)).toBe(1);
  await expectVote(page, 1, true);
});

test('Acceptance check 2: an upvote counts and is highlighted, and a second tap takes it back', async ({
  page,
  server,
}) => {
  await launchPostloom(server);
  await signIn(page, server, (await server.member('Ada')).email);
  await expectVote(page, 0, false);

  await upvoteOf(page, 'Postloom').click();
  await expect.poll(storedVotes(server)).toBe(1);
  await expectVote(page, 1, true);

  await upvoteOf(page, 'Postloom').click();
  await expect.poll(storedVotes(server)).toBe(0);
  await expectVote(page, 0, false);
});

test('Acceptance check 3: an owner can’t upvote their own launch', async ({
  page,
  server,
}) => {
  const { owner } = await launchPostloom(server);
  await server.launch(
    await server.product(await server.member('Ada'), 'Tidepool'),
  );

  await signIn(page, server, owner.email);

  await expect(upvoteOf(page, 'Postloom')).toBeDisabled();
  await expect(upvoteOf(page, 'Tidepool')).toBeEnabled();
});

test('Acceptance check 4: Most efficient gives MRR over cloud cost, and leaves out products with no cost', async ({
  page,
  server,
}) => {
  const owner = await server.member('Maren');
  await verifyRevenue(server, await server.product(owner, 'Pollen'), {
    mrr: 500_000,
    cloudCost: 50_000,
  });
  await verifyRevenue(server, await server.product(owner, 'Quillbase'), {
    mrr: 900_000,
  });

  await page.goto('/');
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await expect(page.getByText('Quillbase')).toBeVisible();
  await page.getByRole('tab', { name: 'Most efficient' }).click();

  const pollen = page.getByRole('button', { name: 'Pollen' });
  await expect(pollen.getByText('10×', { exact: true })).toBeVisible();
  await expect(page.getByText('Quillbase')).toBeHidden();
});

test('Acceptance check 11: offline, the saved board shows under a banner and can’t be voted on', async ({
  page,
  context,
  server,
  baseURL,
}) => {
  const expectSavedBoard = async () => {
    await expect(page.getByRole('status')).toContainText('Offline');
    await expect(page.getByText('Postloom', { exact: true })).toBeVisible();
    await expect(upvoteOf(page, 'Postloom')).toBeDisabled();
  };
  await launchPostloom(server);
  await page.goto('/');
  await expect(upvoteOf(page, 'Postloom')).toBeEnabled();

  await context.setOffline(true);
  await expectSavedBoard();

  // A phone has the app's own files at hand; only the server is out of reach.
  await page.route(`${baseURL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.waitForFunction('localStorage.reads?.includes("Postloom")');
  await page.reload();
  await expectSavedBoard();

  await context.setOffline(false);
  await expect(upvoteOf(page, 'Postloom')).toBeEnabled();
});

test('touching a product’s chart reads that month and what happened in it', async ({
  page,
  server,
}) => {
  const { product } = await launchPostloom(server);
  await verifyRevenue(server, product, { mrr: [40_000, 150_000, 300_000] });

  await page.goto('/');
  await page.getByText('Postloom', { exact: true }).click();
  const chart = page.getByRole('slider', { name: 'MRR by month' });
  await expect(chart.locator('canvas')).toBeVisible();
  await expect(chart).toHaveAttribute('aria-valuetext', /\$3,000 · Launched/);

  await chart.click();

  await expect(chart).toHaveAttribute(
    'aria-valuetext',
    /\$1,500 · Passed \$1K MRR/,
  );
});
