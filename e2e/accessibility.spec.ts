import { LOGINS } from '@knotyard/dev/sample/content/people';
import { mailedCode } from '@knotyard/server/test/support/accounts';
import { converse } from '@knotyard/server/test/support/inbox';
import {
  COLOR_SCHEMES,
  expectNoAccessibilityViolations,
} from './support/accessibility';
import { getRoutePaths } from './support/appRoutes';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

/** By route name: for each menu or sheet, the controls that open it. */
const OVERLAYS = {
  Discover: [['Menu'], ['Choose a day']],
  Community: [['Write']],
  Me: [['Sign out']],
  Product: [['Verified by']],
  Founder: [['How Knots are earned']],
  Conversation: [
    ['More options'],
    ['More options', 'Report conversation'],
    ['More options', 'Block'],
  ],
};

const clickControl = (page, name) =>
  page
    .getByRole('button', { name })
    .or(page.getByRole('menuitem', { name }))
    .first()
    .click();

const auditLoadedScreen = async (page, label) => {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // An error state would pass axe without the screen's content being audited.
  await expect(
    page.getByText(/^(This isn’t available|Try again)$/),
    label,
  ).toHaveCount(0);
  await expectNoAccessibilityViolations(page, label);
};

const auditOverlays = async (page, routeName) => {
  for (const controlNames of OVERLAYS[routeName] ?? []) {
    for (const name of controlNames) {
      await clickControl(page, name);
    }
    const dialog = page.getByRole('dialog');
    await expect(dialog).toBeVisible();
    await expectNoAccessibilityViolations(
      page,
      [routeName, ...controlNames].join(' > '),
    );
    await dialog
      .getByRole('button', { name: 'Close' })
      .click({ position: { x: 5, y: 5 } });
  }
};

const auditSegments = async (page, routeName) => {
  // The bottom tab bar is the only tablist with no label.
  const segments = page.locator('[role=tablist][aria-label]');
  const names = await segments
    .getByRole('tab', { selected: false })
    .allTextContents();
  // Nested segments first: selecting another outer segment unmounts them.
  for (const name of names.toReversed()) {
    await segments.getByRole('tab', { name, exact: true }).click();
    await auditLoadedScreen(page, `${routeName} > ${name}`);
  }
};

for (const colorScheme of COLOR_SCHEMES) {
  test.describe(`WCAG 2.2 AA in the ${colorScheme} theme`, () => {
    // Reduced motion keeps axe from measuring contrast during a fade.
    test.use({
      colorScheme,
      contextOptions: { reducedMotion: 'reduce' },
      data: 'sample',
    });

    test('every route, with its segments, menus and sheets', async ({
      page,
      server,
    }) => {
      test.slow();
      const routePaths = await getRoutePaths(server);
      await signIn(page, server, LOGINS.founder.email);

      for (const [routeName, path] of Object.entries(routePaths)) {
        await page.goto(path);
        await auditLoadedScreen(page, routeName);
        await auditOverlays(page, routeName);
        await auditSegments(page, routeName);
      }
    });

    test('a visitor’s nested segments, search results and sign-in', async ({
      page,
      server,
    }) => {
      const selectTab = name => page.getByRole('tab', { name }).click();
      await page.goto('/');

      await selectTab('Rankings');
      for (const name of ['Growth', 'Most efficient']) {
        await selectTab(name);
        await auditLoadedScreen(page, name);
      }

      await selectTab('Community');
      await selectTab('Leaderboards');
      await page.getByRole('radio', { name: 'MRR growth' }).click();
      await auditLoadedScreen(page, 'MRR growth');

      await selectTab('Search');
      await page.getByRole('searchbox').fill('po');
      await page.getByRole('heading', { name: 'Products' }).waitFor();
      await auditLoadedScreen(page, 'Search results');

      for (const name of ['Inbox', 'Me']) {
        await selectTab(name);
        await auditLoadedScreen(page, `${name}, signed out`);
      }

      await clickControl(page, 'Continue with email');
      await clickControl(page, 'Email me a code');
      await page.getByRole('alert').waitFor();
      await expectNoAccessibilityViolations(page, 'Email step with an error');

      await page.getByLabel('Email address').fill('newcomer@example.com');
      await clickControl(page, 'Email me a code');
      const codeField = page.getByLabel('Code', { exact: true });
      await codeField.waitFor();
      await expectNoAccessibilityViolations(page, 'Code step');

      await codeField.fill(mailedCode(server));
      await page.getByLabel('Handle').waitFor();
      await expectNoAccessibilityViolations(page, 'Name step');
    });

    test('the push banner and the missing-email sheet', async ({
      page,
      server,
    }) => {
      const recipient = await server.member('Test Recipient');
      await signIn(page, server, recipient.email);
      await page.goto('/me/notifications');
      const emailSwitch = page.getByRole('switch', {
        name: 'New message: Email',
      });
      await emailSwitch.waitFor();

      // A message sent before the WebSocket connects raises no banner.
      const sender = await server.member('Test Sender');
      await expect(async () => {
        await converse(server, sender, recipient);
        await page
          .getByRole('button', { name: 'Dismiss' })
          .waitFor({ timeout: 4000 });
      }).toPass();
      await expectNoAccessibilityViolations(page, 'Push banner');

      await server.sql('update users set email = null where id = $1', [
        recipient.id,
      ]);
      await emailSwitch.click();
      await page.getByRole('dialog').waitFor();
      await expectNoAccessibilityViolations(page, 'Missing-email sheet');
    });

    test('the loading, failed, offline and toast states', async ({
      page,
      context,
      server,
    }) => {
      await signIn(page, server, LOGINS.investor.email);

      await page.route('**/votes/**', route => route.fulfill({ status: 409 }));
      await clickControl(page, 'Upvote');
      await page.getByRole('alert').waitFor();
      await expectNoAccessibilityViolations(page, 'Toast');

      await page.route('**/api/v1/tools*', () => {});
      await page.goto('/tools');
      await page.getByRole('progressbar').waitFor();
      await expectNoAccessibilityViolations(page, 'Loading');

      await page.route('**/api/v1/investors*', route =>
        route.fulfill({ status: 500 }),
      );
      await page.goto('/directory');
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await expectNoAccessibilityViolations(page, 'Failed');

      await context.setOffline(true);
      await page.getByRole('status').waitFor();
      await expectNoAccessibilityViolations(page, 'Offline');
    });
  });
}
