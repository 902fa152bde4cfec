import { RATE_LIMITS } from '../../services/rateLimits';
import { converse } from '../support/inbox';
import {
  fileReport,
  OPERATOR,
  operatorServerForEachTest,
  reviewReport,
  submitContentAction,
} from '../support/operator';
import { createPopulatedAccount, MARKERS } from '../support/populatedAccount';
import { listUserTables } from '../support/schema';
import { browseAs } from '../support/website';

const OMITTED_TABLES = [
  // Hashed one-use credentials that expire within minutes.
  'tickets',
  // Derived from exported rows.
  'milestone_backers',
  'revenue_schedule',
  'search_products',
  'search_threads',
  'search_users',
];

const OMITTED_COLUMNS = [
  // Credentials.
  'billing_links.return_hash',
  'billing_links.token_hash',
  'devices.token',
  'sessions.token_hash',
  // Private to operators.
  'operator_actions.note',
  'operator_actions.operator_email',
  // Internal state.
  'articles.lead',
  'articles.reading_minutes',
  'conversations.topic',
  'launches.announced',
  'launches.current_mrr',
  'launches.vote_version',
  'messages.client_id',
  'notifications.hidden',
  'operator_actions.id',
  'posts.vote_version',
  'product_views.install_id',
  'products.website_key',
  'threads.vote_version',
  'tool_usages.standing',
];

const server = operatorServerForEachTest();

const requestExport = async member =>
  (await browseAs(server, member)).submit('/settings/export', 'Download');

const getExport = async member =>
  JSON.parse((await requestExport(member)).body);

describe('the export of a populated account', () => {
  let user, peer, content;
  beforeEach(async () => {
    const fixture = await createPopulatedAccount(server);
    ({ user, peer, content } = fixture);
    await fileReport(user, 'thread', fixture.peerThread);
    await submitContentAction(server, 'Remove', 'job', content.job, {
      note: 'Operator note',
    });
  });

  it('has rows from every table that depends on users', async () => {
    const data = await getExport(user);

    const missingTables = (await listUserTables(server)).filter(
      table => !data[table]?.length,
    );

    expect(missingTables).toEqual(OMITTED_TABLES.toSorted());
  });

  it('has every stored column, apart from references to users', async () => {
    const data = await getExport(user);
    const columns = await server.sql(`
      select table_name, column_name from information_schema.columns
      where table_schema = 'public' and is_generated = 'NEVER' and not exists (
        select from pg_constraint
        where conrelid::regclass::text = table_name
          and confrelid = 'users'::regclass and ordinal_position = any(conkey))`);

    const missingColumns = columns
      .filter(({ table_name }) => table_name in data)
      .filter(
        ({ table_name, column_name }) => !(column_name in data[table_name][0]),
      )
      .map(({ table_name, column_name }) => `${table_name}.${column_name}`);

    expect(missingColumns.sort()).toEqual(OMITTED_COLUMNS.toSorted());
  });

  it('has every text of the account except its push token', async () => {
    const { body } = await requestExport(user);

    expect(Object.values(MARKERS).filter(text => !body.includes(text))).toEqual(
      [MARKERS.pushToken],
    );
  });

  it('has the avatar and the logo as base64 WebP', async () => {
    const { pictures } = await getExport(user);

    const formats = pictures.map(({ webp }) =>
      Buffer.from(webp, 'base64').toString('ascii', 8, 12),
    );

    expect(formats).toEqual(['WEBP', 'WEBP']);
  });

  it('omits other users’ addresses, notes and conversations', async () => {
    await converse(server, peer, server.operator, 'Third-party message');
    await fileReport(peer, 'person', user, { note: 'Reporter note' });

    const { body } = await requestExport(user);

    const privateValues = [
      peer.email,
      OPERATOR.email,
      'Third-party message',
      'Reporter note',
      'Operator note',
    ];
    expect(privateValues.filter(text => body.includes(text))).toEqual([]);
  });

  it('does not reveal that the user was reported', async () => {
    const { reports, operator_actions } = await getExport(user);

    await reviewReport(server, await fileReport(peer, 'post', content.post));

    expect(await getExport(user)).toMatchObject({ reports, operator_actions });
  });

  it('omits a block against the user, and the messages it hides', async () => {
    await peer.api.blockPerson({ blockedId: user.id });

    const { blocks, messages } = await getExport(user);

    expect(blocks).toHaveLength(1);
    expect(messages).toMatchObject([{ body: MARKERS.message }]);
  });

  it('shares no rows with the export of a new account', async () => {
    const data = await getExport(await server.member('Newcomer'));

    const rowCounts = Object.entries(data)
      .filter(([, rows]) => Array.isArray(rows) && rows.length > 0)
      .map(([table, rows]) => [table, rows.length]);

    // One app session, and the website session that requested the export.
    expect(Object.fromEntries(rowCounts)).toEqual({ users: 1, sessions: 2 });
  });
});

it('is an uncached JSON attachment', async () => {
  const { headers } = await requestExport(await server.member('Ada'));

  expect(headers).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'content-disposition': 'attachment; filename=knotyard-ada-2026-03-14.json',
    'cache-control': 'private, no-store',
  });
});

it('is rate-limited', async () => {
  const ada = await server.member('Ada');
  for (let count = 0; count < RATE_LIMITS.exports.points; count++) {
    await server.context.rateLimiter.consume('exports', ada.id);
  }

  expect((await requestExport(ada)).status).toBe(429);
});
