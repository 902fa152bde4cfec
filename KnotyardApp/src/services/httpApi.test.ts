import { once } from 'node:events';
import { createServer } from 'node:http';
import '../config/i18n';
import { describeError } from '../utils/describeError';
import { createHttpApi } from './httpApi';

jest.useFakeTimers({
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});

const vote = { targetType: 'launch', targetId: '7' };

let server;
afterEach(() => server.close().closeAllConnections());

/** An API whose server gives one answer to everything, or with no status none. */
const serve = async (status?, body?, headers = {}) => {
  const requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    if (status) {
      response.writeHead(status, headers).end(body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    api: createHttpApi(`http://127.0.0.1:${server.address().port}`),
  };
};

const explain = call => call.then(() => 'It succeeded.', describeError);

test('the token goes on private calls only', async () => {
  const { api, requests } = await serve(200, '{}');

  await api.call(
    'listLaunches',
    { date: '2026-01-07' },
    { token: 'secret', fresh: true },
  );
  await api.call('castVote', vote, { token: 'secret' });

  expect(
    requests.map(({ method, url, headers }) => [
      method,
      url,
      headers.authorization,
      headers['cache-control'],
    ]),
  ).toEqual([
    ['GET', '/api/v1/launches?date=2026-01-07', undefined, 'no-cache'],
    ['PUT', '/api/v1/votes/launch/7', 'Bearer secret', undefined],
  ]);
});

test('a refusal keeps the server’s code, sentence and field', async () => {
  const refusal = {
    error: 'That is taken.',
    code: 'conflict',
    field: 'handle',
  };
  const { api } = await serve(409, JSON.stringify(refusal));

  const error = await api.call('castVote', vote).catch(caught => caught);

  expect(error).toMatchObject({
    code: 'conflict',
    details: { field: 'handle' },
  });
  expect(describeError(error)).toBe('That is taken.');
});

test.each([
  [200, {}, 'Knotyard isn’t answering properly just now.'],
  [502, {}, 'Knotyard isn’t answering properly just now.'],
  [413, {}, 'That’s too much to send at once. Shorten it and try again.'],
  [
    429,
    { 'Retry-After': '90' },
    'That’s too many in a short time. Try again in 2 minutes.',
  ],
])(
  'a proxy’s web page with status %i is explained',
  async (status, headers, sentence) => {
    const { api } = await serve(status, '<html><h1>Oops</h1></html>', headers);

    expect(await explain(api.call('castVote', vote))).toBe(sentence);
  },
);

test('a server that never answers is a timeout', async () => {
  const { api } = await serve();

  const outcome = explain(api.call('castVote', vote));
  await once(server, 'request');
  jest.advanceTimersByTime(10_000);

  expect(await outcome).toBe('This is taking too long.');
});
