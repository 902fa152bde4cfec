import { seedFixture } from '../support/fixture';
import { costOf, playSource, subscribed, synced } from '../support/revenue';
import {
  createClient,
  createRequest,
  findRoute,
  isForm,
  isPage,
  isRead,
  isWrite,
  PAGE_QUERY_PARAMETERS,
  routes,
  sendRequest,
} from './support/routes';
import { COMMON_INVALID_VALUES, fuzzFields } from './support/invalidValues';
import { setUpServer } from './support/server';
import {
  buildValidInput,
  createAuthorizedClients,
  getAuthorizedUser,
} from './support/validInput';

const server = setUpServer();

let fixture;
beforeEach(async () => {
  fixture = await seedFixture(server);
});

// These change the fixture so that other routes would reject their valid input.
// Each gets a new fixture, and is preceded by the writes listed with it.
const ISOLATED_WRITES = {
  'POST /api/v1/blocks': [],
  'POST /handoff': [],
  'POST /signin/code': ['POST /signin'],
  'POST /products/{id}/launches': ['POST /products/{id}/launches/cancel'],
  'POST /settings/delete': [],
  'POST /operator/investors/{id}/decline': [],
  'POST /operator/bars/lift': [
    'POST /operator/people/{id}/suspend',
    'POST /operator/people/{id}/delete',
  ],
};

const hasInputBesidesId = ({ fieldNames }) =>
  fieldNames.some(name => name !== 'id');

/** Sends the valid input for `route`, with `changes` applied; returns the status. */
const sendModified = async (client, route, changes) => {
  // A 429 would keep the input from reaching the service.
  await server.context.db.sidePool.query('delete from rate_limits');
  const input = await buildValidInput(server, fixture, route);
  const { status } = await sendRequest(client, route, { ...input, ...changes });
  if (status >= 500) {
    throw new Error(`${route.name} responded with ${status}`);
  }
  return status;
};

/** Replaces one field at a time, and then sends the unmodified input. */
const fuzzRoute = async (client, route) => {
  const statuses = [];
  const validInput = await buildValidInput(server, fixture, route);
  await fuzzFields(Object.keys(validInput), async (fieldName, value) => {
    statuses.push(await sendModified(client, route, { [fieldName]: value }));
  });
  statuses.push(await sendModified(client, route, {}));
  if (statuses.every(status => status >= 400)) {
    throw new Error(
      `${route.name} rejected its valid input with ${statuses.at(-1)}: update validInput.ts`,
    );
  }
};

describe('invalid input never causes a 5xx:', () => {
  const sharedFixtureRoutes = routes.filter(
    ({ name }) => !(name in ISOLATED_WRITES),
  );
  const forms = sharedFixtureRoutes.filter(isForm).filter(hasInputBesidesId);

  it.each([
    [
      'API reads',
      sharedFixtureRoutes.filter(route => route.isApi && isRead(route)),
    ],
    [
      'API writes',
      sharedFixtureRoutes.filter(
        route => route.isApi && isWrite(route) && hasInputBesidesId(route),
      ),
    ],
    ['forms for users', forms.filter(({ access }) => access !== 'operator')],
    [
      'forms for operators',
      forms.filter(({ access }) => access === 'operator'),
    ],
  ])('the fields of %s', async (_, selectedRoutes) => {
    const client = await createClient(
      server,
      getAuthorizedUser(selectedRoutes[0], fixture),
    );

    for (const route of selectedRoutes) {
      await fuzzRoute(client, route);
    }
  });

  it.each(Object.entries(ISOLATED_WRITES))(
    'the fields of %s',
    async (name, prerequisites) => {
      const route = findRoute(name);
      const client = await createClient(
        server,
        getAuthorizedUser(route, fixture),
      );
      for (const prerequisite of prerequisites) {
        await sendModified(client, findRoute(prerequisite), {});
      }

      await fuzzRoute(client, route);
    },
  );

  it('a malformed or unknown id in any path', async () => {
    const getClient = await createAuthorizedClients(server, fixture);

    for (const route of routes.filter(({ path }) => path.includes('{id}'))) {
      for (const id of ['999999999999999', '9'.repeat(40), '1\0']) {
        await sendModified(getClient(route), route, { id });
      }
    }
  });

  it('the query string of any page', async () => {
    const getClient = await createAuthorizedClients(server, fixture);

    for (const page of routes.filter(isPage)) {
      for (const value of COMMON_INVALID_VALUES) {
        const entries = PAGE_QUERY_PARAMETERS.map(name => [name, value]);
        await sendModified(getClient(page), page, Object.fromEntries(entries));
      }
    }
  });

  it('the hidden fields that every form has', async () => {
    const client = await createClient(server, fixture.owner);
    const route = findRoute('POST /products/{id}/updates');

    await fuzzFields(
      ['_csrf', '_page', '_form', '_nonce'],
      async (fieldName, value) => {
        await sendModified(client, route, { [fieldName]: value });
        await sendModified(client, route, { [fieldName]: value, text: '' });
      },
    );
  });

  it('a malformed body for any write', async () => {
    const malformedBodies = [
      ['application/json', '{"body":'],
      ['application/json', '[]'],
      ['application/json; charset=unknown', '{}'],
      ['application/x-www-form-urlencoded', '%zz=%&__proto__[a]=1&body[b]=2'],
      ['multipart/form-data', 'no boundary'],
      ['multipart/form-data; boundary=x', '--x\r\ntruncated'],
      ['text/plain', 'text'],
    ];
    const getClient = await createAuthorizedClients(server, fixture);

    for (const route of routes.filter(isWrite).filter(hasInputBesidesId)) {
      const input = await buildValidInput(server, fixture, route);
      for (const [contentType, body] of malformedBodies) {
        const { status } = await createRequest(getClient(route), route, input)
          .set('Content-Type', contentType)
          .send(body);
        expect(`${route.name} ${contentType}: ${status}`).not.toMatch(/5\d\d$/);
      }
    }
  });

  it('the billing webhook', async () => {
    const { account } = fixture.billingAccount;
    const now = server.clock.now();
    const events = [
      synced(now, account),
      costOf('2026-03', now, 500, { account, currency: 'EUR', usdRate: 1.1 }),
      subscribed('sub-1', now, 900, {
        account,
        currency: 'EUR',
        usdRate: 1.1,
        discount: { amountOff: 100, until: '2026-09-01T00:00:00Z' },
        endsAt: '2027-01-01T00:00:00Z',
      }),
    ];
    const { send } = playSource(server);

    for (const event of events) {
      expect((await send(event)).status).toBe(200);
      const keys = JSON.stringify(event).match(/\w+(?=":)/g);
      await fuzzFields(keys, async (fieldName, value) => {
        const json = JSON.stringify(event, (key, original) =>
          key === fieldName ? value : original,
        );
        expect((await send(JSON.parse(json))).status).toBeLessThan(500);
      });
    }

    await server.runJobs();
    expect(
      await server.sql(
        'select last_error from graphile_worker.jobs where last_error is not null',
      ),
    ).toEqual([]);
  });
});
