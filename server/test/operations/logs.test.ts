import { askForCode } from '../support/accounts';
import { createApiClient, send } from '../support/apiClient';
import { converse, reply } from '../support/inbox';
import { connect } from '../support/live';
import { turnEverythingOn } from '../support/notifications';
import { serverForEachTest } from '../support/server';
import { handoffPath, openBrowser } from '../support/website';

const server = serverForEachTest();

const MESSAGE_BODY = 'A confidential offer';

/** Removes the entries, since the test server fails a test that logged an error. */
const takeLogText = () => JSON.stringify(server.logs.splice(0));

test('a response and its log entry have the same request id', async () => {
  const { headers } = await send(server.url, 'search', { q: 'tide' });
  await server.visitor.checkHealth();

  expect(
    server.logs.filter(
      ({ requestId }) => requestId === headers['x-request-id'],
    ),
  ).toMatchObject([
    { msg: expect.stringMatching(/^GET \/api\/v1\/search 200 /) },
  ]);
});

test('signing in logs no email address, code, token or ticket', async () => {
  const proof = await askForCode(server, 'ada@example.com');
  const { token } = await server.visitor.signIn(proof);
  const api = createApiClient(server.url, token);
  const { ticket } = await api.createLiveTicket();
  await connect(server, `/live?token=${ticket}`);
  const path = await handoffPath(server, { api });
  await openBrowser(server).get(path);
  await openBrowser(server).get('/auth/callback/acme?code=provider-code');

  const logText = JSON.stringify(
    server.logs.map(({ pid: _pid, ...entry }) => entry),
  );

  expect(logText).toContain('GET /handoff 303');
  expect(logText).not.toMatch(new RegExp(`\\b${proof.code}\\b`));
  for (const secret of [
    proof.email,
    proof.attempt,
    token,
    ticket,
    path.split('=')[1],
    'provider-code',
  ]) {
    expect(logText).not.toContain(secret);
  }
});

describe('a message body is not logged', () => {
  let ada, conversationId;
  beforeEach(async () => {
    ada = await server.member('Ada');
    const bo = await server.member('Bo');
    ({ conversationId } = await converse(server, bo, ada, '1'));
    await turnEverythingOn(bo);
  });

  it.each([
    // PostgreSQL puts the value in the first error's detail, and the second's message.
    ['a constraint violation', 'length(body) = 1', '23514'],
    ['a failed cast', 'body::integer > 0', '22P02'],
  ])('with %s', async (_, check, sqlState) => {
    await server.sql(
      `alter table messages add constraint failing check (${check})`,
    );

    const error = await reply(ada, conversationId, MESSAGE_BODY).catch(
      rejection => rejection,
    );
    await server.sql('alter table messages drop constraint failing');

    const logText = takeLogText();
    expect(error.status).toBe(500);
    expect(logText).not.toContain(MESSAGE_BODY);
    expect(logText).toContain(`"code":"${sqlState}"`);
  });

  it('with a failed mail or push job', async () => {
    server.mail.refusing = true;
    server.pushes.refusing = true;
    await reply(ada, conversationId, MESSAGE_BODY);

    await server.runJobs();

    const logText = takeLogText();
    expect(logText).not.toContain(MESSAGE_BODY);
    expect(logText).toContain('mailNotification');
    expect(logText).toContain('pushNotification');
  });

  it('with a SQL error in a job', async () => {
    server.pushes.send = ({ body }) => server.sql('select $1::integer', [body]);
    await reply(ada, conversationId, MESSAGE_BODY);

    await server.runJobs();

    const logText = takeLogText();
    expect(logText).not.toContain(MESSAGE_BODY);
    expect(logText).toContain('"code":"22P02"');
  });
});
