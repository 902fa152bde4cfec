import { MAX_LENGTH } from '@knotyard/contract/limits';
import { OPERATOR_EMAIL } from '@knotyard/dev/backend';
import { unsubscribeUrl } from '@knotyard/server/services/notifications/unsubscribe';
import { mailedCode } from '@knotyard/server/test/support/accounts';
import { seedFixture } from '@knotyard/server/test/support/fixture';
import { handoffPath } from '@knotyard/server/test/support/website';
import { siteMap } from '@knotyard/server/website/siteMap';
import {
  COLOR_SCHEMES,
  expectNoAccessibilityViolations,
} from './support/accessibility';
import { expect, test } from './support/fixtures';
import { press } from './support/website';

const VIEWPORT = { width: 320, height: 640 };
const DEFAULT_FONT_SIZE = 16;

// These redirect on success, so the only page that they render is an error.
const REDIRECT_PATHS = [
  '/handoff',
  '/signin/return',
  '/settings/revenue/return',
];

test.use({
  viewport: VIEWPORT,
  baseURL: ({ server }, provide) => provide(server.url),
});

let fixture;
test.beforeEach(async ({ server }) => {
  // A single word that is wider than the viewport and valid in every field.
  fixture = await seedFixture(server, fieldName =>
    fieldName.padEnd(MAX_LENGTH.tierName, 'W'),
  );
});

/** The fixture record that the segment before `:id` refers to. */
const getRecord = segment =>
  ({
    articles: fixture.article,
    conversations: fixture.conversation,
    founders: fixture.owner,
    jobs: fixture.job,
    listings: fixture.product,
    people: fixture.owner,
    posts: fixture.post,
    products: fixture.product,
    reports: fixture.report,
    threads: fixture.thread,
    tools: fixture.tool,
    updates: fixture.update,
  })[segment];

const getUrl = ({ url, context }, path) =>
  path === '/unsubscribe'
    ? unsubscribeUrl(context, { userId: fixture.owner.id, kind: 'message' })
    : url +
      path.replace(
        /(\w+)\/:id/,
        (_, segment) => `${segment}/${getRecord(segment).id}`,
      );

/** Changes the browser's text size setting, which media queries follow too. */
const setFontSize = async (page, pixels) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: pixels } });
  await expect(page.locator('html')).toHaveCSS('font-size', `${pixels}px`);
};

const expectNoOverflow = async (page, label) => {
  const pageWidth = await page
    .locator('html')
    .evaluate(html => html.scrollWidth);
  expect.soft(pageWidth, `Width of ${label}`).toBe(VIEWPORT.width);

  const overflowingTexts = await page
    .locator('.button, .chip, .date-tile, .tabs, .tally')
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            element.scrollWidth > element.clientWidth ||
            element.scrollHeight > element.clientHeight,
        )
        .map(element => element.textContent),
    );
  expect.soft(overflowingTexts, `Overflow in ${label}`).toEqual([]);
};

const auditPage = async (page, label) => {
  for (const fontSize of [2 * DEFAULT_FONT_SIZE, DEFAULT_FONT_SIZE]) {
    await setFontSize(page, fontSize);
    await expectNoOverflow(page, `${label} (${fontSize}px text)`);
  }
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await expectNoAccessibilityViolations(page, `${label} (${colorScheme})`);
  }
};

const requestCode = async page => {
  await page.goto('/signin');
  await page.getByLabel('Email address').fill(fixture.owner.email);
  await press(page, 'Email me a code');
  await expect(page.getByLabel('Code')).toBeVisible();
};

const signInWithCode = async (page, server) => {
  await requestCode(page);
  await page.getByLabel('Code').fill(mailedCode(server));
  await press(page, 'Continue');
  await page.waitForURL('/me');
};

const signInWithHandoff = async (page, server, user, path?) =>
  page.goto(await handoffPath(server, user, path));

const SET_UP_BY_ACCESS = {
  // `/signin/code` renders only while a code is pending.
  public: requestCode,
  member: (page, server) => signInWithHandoff(page, server, fixture.owner),
  confirmed: signInWithCode,
  operator: async (page, server) =>
    signInWithHandoff(
      page,
      server,
      await server.member('Olga', OPERATOR_EMAIL),
    ),
};

const pageRoutes = siteMap.filter(({ method }) => method === 'GET');

for (const access of new Set(pageRoutes.map(route => route.access))) {
  test(`every ${access} page in the site map is accessible`, async ({
    page,
    server,
  }) => {
    test.slow();
    await SET_UP_BY_ACCESS[access](page, server);

    for (const { path } of pageRoutes.filter(
      route => route.access === access,
    )) {
      const url = getUrl(server, path);
      const response = await page.goto(url);

      expect.soft(response.url(), `Final URL of ${path}`).toBe(url);
      expect
        .soft(response.status(), `Status of ${path}`)
        .toBe(REDIRECT_PATHS.includes(path) ? 400 : 200);
      await auditPage(page, path);
    }
  });
}

test('a form’s error, its confirmation and the account menu are accessible', async ({
  page,
  server,
}) => {
  await signInWithHandoff(
    page,
    server,
    fixture.owner,
    `/products/${fixture.product.id}/edit`,
  );

  await page.locator('summary', { hasText: 'tierName' }).click();
  const price = page.getByLabel('Price in US$').first();
  await price.fill('a lot');
  await price.press('Enter');
  await expect(price).toHaveAccessibleDescription(/isn’t an amount/);
  await expect(price).toBeFocused();
  await auditPage(page, 'a field error');

  await price.fill('$1,200');
  await price.press('Enter');
  const toast = page.getByRole('status');
  await expect(toast).toHaveText('Listing saved.');
  // Otherwise axe could measure its contrast during the fade-out.
  await toast.evaluate(element =>
    element.getAnimations().forEach(animation => animation.cancel()),
  );
  await auditPage(page, 'a confirmation');

  await page.getByText('Signed in as').click();
  await auditPage(page, 'the account menu');
});

test('an investor’s pages are accessible', async ({ page, server }) => {
  const { investor, owner, product } = fixture;
  await signInWithHandoff(page, server, investor);

  for (const path of [
    '/investing?q=product',
    `/products/${product.id}`,
    `/conversations/new?to=${owner.id}&product=${product.id}`,
  ]) {
    await page.goto(path);
    await expect(page.getByText(product.name).first()).toBeVisible();
    await auditPage(page, path);
  }
});

test('a mail follows the dark theme', async ({ page, server }) => {
  await page.setContent(server.mail.sent[0].html);
  const getBackgroundColor = async colorScheme => {
    await page.emulateMedia({ colorScheme });
    return page
      .locator('body')
      .evaluate(
        body =>
          body.ownerDocument.defaultView.getComputedStyle(body).backgroundColor,
      );
  };

  expect(await getBackgroundColor('dark')).not.toBe(
    await getBackgroundColor('light'),
  );
});
