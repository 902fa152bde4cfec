import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listUserTables } from '../support/schema';
import { serverForEachTest } from '../support/server';
import { openBrowser } from '../support/website';

const MANIFEST_PATH = join(
  __dirname,
  '../../../KnotyardApp/ios/Knotyard/PrivacyInfo.xcprivacy',
);

/** The tables that each heading of the privacy page discloses. */
const TABLES_BY_HEADING = {
  'Your account': 'users identities search_users',
  'Your sign-ins': 'sessions tickets devices',
  'Your listings':
    'products launches timeline_notes tool_usages ship_events jobs search_products',
  'Your revenue':
    'billing_accounts billing_links billing_events mrr_points milestones milestone_backers revenue_schedule',
  'Your writing and votes':
    'articles threads posts votes knot_entries search_threads',
  'Products you view': 'product_views daily_views',
  Investing: 'investors holdings watches',
  'Messages and notifications':
    'conversations inbox_entries messages notifications notification_prefs',
  'Blocks, reports and moderation': 'blocks reports operator_actions',
};

/** The words of the privacy page that disclose each iOS manifest data type. */
const TEXT_BY_MANIFEST_TYPE = {
  EmailAddress: 'Your email address',
  Name: 'name, handle',
  UserID: 'account ids',
  DeviceID: 'a random id for this install',
  EmailsOrTextMessages: 'Your messages',
  OtherUserContent: 'Your articles, threads and replies',
  ProductInteraction: 'Products you view',
};

const server = serverForEachTest();

const getPage = path => openBrowser(server).get(path);

it('discloses every table that depends on users', async () => {
  const { html } = await getPage('/privacy');

  const disclosedTables = html
    .querySelectorAll('h3')
    .flatMap(({ text }) => TABLES_BY_HEADING[text]?.split(' ') ?? []);

  expect(disclosedTables.sort()).toEqual(await listUserTables(server));
});

it('discloses the same data types as the iOS privacy manifest', async () => {
  const { text } = await getPage('/privacy');
  const manifestTypes = readFileSync(MANIFEST_PATH, 'utf8').match(
    /(?<=<string>NSPrivacyCollectedDataType)(?!Purpose)\w+/g,
  );

  const disclosedTypes = Object.keys(TEXT_BY_MANIFEST_TYPE).filter(type =>
    text.includes(TEXT_BY_MANIFEST_TYPE[type]),
  );

  expect(disclosedTypes.sort()).toEqual(manifestTypes.sort());
});

it.each([
  ['/terms', 'Terms'],
  ['/privacy', 'Privacy Policy'],
  ['/contact', 'Contact'],
])('links a visitor to %s from the footer', async (path, title) => {
  const { html } = await getPage('/');

  expect(html.querySelector(`footer a[href="${path}"]`)).not.toBeNull();
  expect(await getPage(path)).toMatchObject({ status: 200, title });
});

describe('the contact page', () => {
  const getMailtoUrl = async () =>
    (await getPage('/contact')).html
      .querySelector('[href^="mailto:"]')
      .getAttribute('href');

  it('defaults to the MAIL_FROM address', async () => {
    expect(await getMailtoUrl()).toBe('mailto:hello@knotyard.example');
  });

  it('prefers CONTACT_EMAIL', async () => {
    server.context.settings.CONTACT_EMAIL = 'support@knotyard.example';

    expect(await getMailtoUrl()).toBe('mailto:support@knotyard.example');
  });
});
