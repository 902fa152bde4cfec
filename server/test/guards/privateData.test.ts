import { seedFixture } from '../support/fixture';
import {
  createClient,
  isPrivate,
  isPublic,
  isRead,
  routes,
} from './support/routes';
import { setUpServer } from './support/server';
import { sendValidRequests, summarizeResponses } from './support/validInput';

const server = setUpServer();

let fixture;
beforeEach(async () => {
  fixture = await seedFixture(server);
});

const reads = routes.filter(isRead);

const sendAs = async (user, selectedRoutes) =>
  sendValidRequests(
    server,
    fixture,
    await createClient(server, user),
    selectedRoutes,
  );

const findMatches = (responses, pattern) =>
  responses.flatMap(({ route, text }) =>
    (text.match(pattern) ?? []).map(match => `${route}: ${match}`),
  );

describe('private data', () => {
  const buildPrivateDataPattern = async () => {
    const users = await server.sql(
      'select email, auth_id from users where id <> $1',
      [fixture.otherUser.id],
    );
    const values = [
      ...users.flatMap(Object.values),
      fixture.message.body,
      fixture.report.note,
      fixture.application.evidence,
      fixture.scheduledLaunch.launchDate,
      fixture.billingAccount.account,
    ];
    return new RegExp(values.join('|'), 'g');
  };

  it('is in the responses to its owner', async () => {
    const responses = await sendAs(fixture.owner, reads);

    expect(findMatches(responses, await buildPrivateDataPattern())).toContain(
      'GET /api/v1/me: owner@example.com',
    );
  });

  it('is in no response to a visitor', async () => {
    const responses = await sendAs(undefined, reads);

    expect(findMatches(responses, await buildPrivateDataPattern())).toEqual([]);
  });

  it('is in no response to another user', async () => {
    const responses = await sendAs(fixture.otherUser, reads);

    expect(findMatches(responses, await buildPrivateDataPattern())).toEqual([]);
  });
});

test('revenue leaves every public response when it is no longer verified', async () => {
  // The fixture's MRR in cents and formatted, and its $1K milestone.
  const revenuePattern =
    /\b(271800|314100)\b|\$(2,718|3,141|2\.7K|3\.1K|1K)|"threshold"/g;
  const findRevenue = async () =>
    findMatches(await sendAs(undefined, reads), revenuePattern);
  expect(await findRevenue()).toContain('GET /api/v1/products/{id}: 314100');

  server.clock.advance({ days: 8 });
  await server.runJobs();

  expect(await findRevenue()).toEqual([]);
});

describe('caching', () => {
  const isCacheable = ({ headers }) =>
    !headers['cache-control']?.includes('no-store');

  it.each(['owner', 'operator', 'otherUser'])(
    'is forbidden for every private read by %s',
    async userKey => {
      const responses = await sendAs(fixture[userKey], reads.filter(isPrivate));

      expect(summarizeResponses(responses.filter(isCacheable))).toEqual([]);
    },
  );

  it('is allowed only for responses that do not depend on the user', async () => {
    const publicReads = reads.filter(isPublic);
    const getCacheable = async user =>
      (await sendAs(user, publicReads))
        .filter(isCacheable)
        .map(({ route, text, headers }) => ({
          route,
          text,
          cookies: headers['set-cookie'],
        }));

    const expected = await getCacheable(undefined);

    expect(expected).not.toHaveLength(0);
    expect(await getCacheable(fixture.owner)).toEqual(expected);
  });
});
