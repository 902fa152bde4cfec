import { openThread } from '@knotyard/server/test/support/community';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import { handOff, press } from './support/website';

const expectAdaAt = async (website, url) => {
  await expect(website).toHaveURL(url);
  await expect(website.getByText('Signed in as Ada')).toBeVisible();
};

test.describe('from the app', () => {
  let ada, bo;
  test.beforeEach(async ({ page, server }) => {
    ada = await server.member('Ada');
    bo = await server.member('Bo');
    await signIn(page, server, ada.email);
  });

  test('Acceptance check 10: Reply opens the website at that thread', async ({
    page,
    server,
  }) => {
    const { id, title } = await openThread(server, bo);
    await page.getByRole('tab', { name: 'Community' }).click();
    await page.getByText(title).click();

    await expectAdaAt(
      await handOff(page, 'Reply'),
      `${server.url}/threads/${id}`,
    );
  });

  test('a reply posted on the website shows once the browser closes', async ({
    page,
    server,
  }) => {
    await page.goto(`/threads/${(await openThread(server, bo)).id}`);

    const website = await handOff(page, 'Reply');
    await website.getByLabel('Your reply').fill('Charge by seat.');
    await press(website, 'Post reply');
    await expect(website.getByRole('status')).toHaveText('Reply posted.');
    await expect(page.getByText('Charge by seat.')).toBeHidden();
    await website.close();

    await expect(page.getByText('Charge by seat.')).toBeVisible();
  });

  test('Acceptance check 12: a new account’s My Listings is empty, and links to the website', async ({
    page,
    server,
  }) => {
    await page.getByRole('tab', { name: 'Me' }).click();
    await expect(page.getByText('No products yet')).toBeVisible();

    await expectAdaAt(
      await handOff(page, 'List a product'),
      `${server.url}/products/new`,
    );
  });

  test('each hand-off opens its own page, signed in', async ({
    page,
    server,
  }) => {
    const own = (await server.product(ada, 'Tidepool')).id;
    const other = (await server.product(bo, 'Postloom')).id;

    for (const [screen, control, path] of [
      ['/me', 'Edit profile', '/settings/profile'],
      ['/me', /^Security/, '/settings/security'],
      ['/me', /^Revenue sources/, '/settings/revenue'],
      ['/me', /^Invest/, '/investing'],
      [`/me/listings/${own}`, 'Edit on website', `/products/${own}/edit`],
      [
        `/me/listings/${own}`,
        /^Schedule a launch/,
        `/products/${own}/launches`,
      ],
      [`/products/${own}`, 'Edit on website', `/products/${own}/edit`],
      [
        `/products/${other}`,
        /^Message/,
        `/conversations/new?to=${bo.id}&product=${other}`,
      ],
      [`/founders/${bo.id}`, 'Message', `/conversations/new?to=${bo.id}`],
      ['/inbox', 'New conversation', '/conversations/new'],
    ]) {
      await page.goto(screen);
      const website = await handOff(page, control);
      await expectAdaAt(website, server.url + path);
      await website.close();
    }
  });

  test('each item of Fill in next lands on its own field', async ({
    page,
    server,
  }) => {
    const { id } = await server.product(ada, 'Tidepool');

    for (const [item, words] of [
      [/^Add a logo/, 'Logo'],
      [/^Write a tagline/, 'Tagline'],
      [/^Add your pricing/, 'Tier'],
      [/^Add 3 tools/, 'Tool'],
      [/^Connect a revenue source/, 'Connect a revenue source'],
      [/^Add a timeline entry/, 'What happened?'],
    ]) {
      await page.goto(`/me/listings/${id}`);
      const website = await handOff(page, item);
      await expect(
        website.locator('label, li a').getByText(words).first(),
      ).toBeInViewport();
      await expect(website.getByText('Fill in next')).not.toBeInViewport();
      await website.close();
    }
  });
});

for (const provider of ['Gangway', 'Porthole']) {
  test(`the website signs in with ${provider}, after a cancel`, async ({
    page,
    server,
  }) => {
    await page.goto(`${server.url}/threads/new`);
    await press(page, `Continue with ${provider}`);
    await press(page, 'Cancel');
    await press(page, `Continue with ${provider}`);
    await page.getByLabel('Username').fill('ada');
    await press(page, 'Continue to Knotyard');
    await page.getByLabel('Name').fill('Ada');
    await page.getByLabel('Handle').fill('ada');
    await press(page, 'Continue');

    await expectAdaAt(page, `${server.url}/threads/new`);
  });
}
