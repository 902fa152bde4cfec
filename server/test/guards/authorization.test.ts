import { seedFixture } from '../support/fixture';
import { createClient, isPrivate, isWrite, routes } from './support/routes';
import { setUpServer } from './support/server';
import { sendValidRequests, summarizeResponses } from './support/validInput';

const server = setUpServer();

let fixture;
beforeEach(async () => {
  fixture = await seedFixture(server);
});

const sendAs = async (user, selectedRoutes, overrides?) =>
  sendValidRequests(
    server,
    fixture,
    await createClient(server, user),
    selectedRoutes,
    overrides,
  );

const privateRoutes = routes.filter(isPrivate);

// A private route with `{id}` is for the record's owner unless it is listed here.
const OPEN_TO_ANY_USER = ['POST /threads/{id}'];
// Idempotent writes that are scoped to the caller, and succeed as a no-op.
const NO_OP_FOR_OTHER_USER = ['POST /settings/devices/{id}/end'];

const ownerRoutes = privateRoutes.filter(
  ({ name, path }) => path.includes('{id}') && !OPEN_TO_ANY_USER.includes(name),
);

/** Every table's rows, except the tables that any request writes to. */
const dumpDatabase = () =>
  server.sql(`
    select tablename, table_to_xml(tablename::regclass, true, true, '')::text as rows
    from pg_tables
    where schemaname = 'public' and tablename not in ('rate_limits', 'submissions')
    order by tablename`);

describe('a visitor', () => {
  const requiresSignIn = ({ status, headers }) =>
    status === 401 || headers.location?.startsWith('/signin?');

  it('is asked to sign in by every private route', async () => {
    const responses = await sendAs(undefined, privateRoutes);

    expect(
      summarizeResponses(
        responses.filter(response => !requiresSignIn(response)),
      ),
    ).toEqual([]);
  });

  it('is asked to sign in when their token and cookie are revoked', async () => {
    const client = await createClient(server, fixture.owner);
    await server.sql('delete from sessions where user_id = $1', [
      fixture.owner.id,
    ]);

    const responses = await sendValidRequests(
      server,
      fixture,
      client,
      privateRoutes,
    );

    expect(
      summarizeResponses(
        responses.filter(response => !requiresSignIn(response)),
      ),
    ).toEqual([]);
  });
});

describe('another user', () => {
  it('gets 403 from every operator route', async () => {
    const operatorRoutes = routes.filter(({ path }) =>
      path.startsWith('/operator'),
    );

    const responses = await sendAs(fixture.otherUser, operatorRoutes);

    expect(
      summarizeResponses(responses.filter(({ status }) => status !== 403)),
    ).toEqual([]);
  });

  it('gets 403 or 404 for the owner’s records', async () => {
    const responses = await sendAs(fixture.otherUser, ownerRoutes);

    const allowed = responses.filter(
      ({ status }) => ![403, 404].includes(status),
    );
    expect(allowed.map(({ route }) => route)).toEqual(NO_OP_FOR_OTHER_USER);
  });

  it('changes no row by writing to the owner’s records', async () => {
    const client = await createClient(server, fixture.otherUser);
    const expected = await dumpDatabase();

    await sendValidRequests(
      server,
      fixture,
      client,
      ownerRoutes.filter(isWrite),
    );

    expect(await dumpDatabase()).toEqual(expected);
  });

  it('changes no row by sending the owner’s child ids with their own product id', async () => {
    const { id } = await server.product(fixture.otherUser, 'Other product');
    const childRoutes = ownerRoutes.filter(
      ({ path, fieldNames }) =>
        path.startsWith('/products/') &&
        fieldNames.some(name => name.endsWith('Id') && name !== 'sourceId'),
    );
    const client = await createClient(server, fixture.otherUser);
    const expected = await dumpDatabase();

    await sendValidRequests(server, fixture, client, childRoutes, { id });

    expect(await dumpDatabase()).toEqual(expected);
  });
});
