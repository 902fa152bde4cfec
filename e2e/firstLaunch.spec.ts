import { mailedCode } from '@knotyard/server/test/support/accounts';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import { handOff, press } from './support/website';

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const follow = (page, name) =>
  page.getByRole('link', { name, exact: true }).click();

test('from an empty database, a founder launches and answers their first message', async ({
  page: founder,
  otherPage: fan,
  server,
}) => {
  await test.step('the founder signs up, lists, connects revenue and schedules', async () => {
    await signIn(founder, server, 'maren@example.com');
    await openTab(founder, 'Me');
    const website = await handOff(founder, 'List a product');
    await website.getByLabel('Name').fill('Postloom');
    await website.getByLabel('Website').fill('postloom.example');
    await press(website, 'List it');

    await follow(website, 'Connect a revenue source');
    await press(website, 'Email me a code');
    await expect(website.getByLabel('Code')).toBeFocused();
    await website.getByLabel('Code').fill(mailedCode(server));
    await press(website, 'Continue');
    await expect(
      website.getByText('Your revenue becomes public'),
    ).toBeVisible();
    await press(website, 'Connect Tillwright');
    await press(website, 'Share with Knotyard');
    await expect(website.getByRole('status')).toContainText('Connected.');
    await server.billing.settled();
    await server.runJobs();

    await follow(website, 'Launches');
    await press(website, 'Schedule launch');
    await expect(website.getByRole('status')).toContainText('Launch scheduled');
    await website.close();
    await expect(founder.getByText('No products yet')).toBeHidden();
  });

  await test.step('midnight passes', async () => {
    expect((await server.visitor.listLaunches({})).items).toEqual([]);
    server.clock.advance({ days: 1 });
    await founder.clock.setSystemTime(server.clock.now());
    await fan.clock.setSystemTime(server.clock.now());
    await server.runJobs();
  });

  await test.step('a second person upvotes it and writes', async () => {
    await signIn(fan, server, 'ada@example.com');
    await press(fan, /^Upvote Postloom/);
    await fan.getByText('Postloom', { exact: true }).click();
    const website = await handOff(fan, /^Message/);
    await website.getByLabel('Message').fill('Is there a team plan?');
    await press(website, 'Send message');
    await expect(website.getByRole('status')).toHaveText('Message sent.');
    await website.close();
  });

  await test.step('the founder sees it all, and replies', async () => {
    await founder.goto('/');
    await expect(
      founder.getByRole('button', { name: /Postloom.*1 vote/ }),
    ).toBeVisible();
    await press(founder, /^Notifications/);
    await expect(founder.getByText('Postloom is live')).toBeVisible();
    await expect(founder.getByText('Postloom passed $10K MRR')).toBeVisible();
    await press(founder, /sent you a message/);
    await expect(
      founder.getByRole('article', { name: 'Is there a team plan?' }),
    ).toBeVisible();
    await founder.getByRole('textbox', { name: 'Message' }).fill('Next month.');
    await press(founder, 'Send');

    await fan.goto('/inbox');
    await expect(fan.getByText('Next month.')).toBeVisible();
  });
});
