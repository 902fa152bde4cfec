import { randomUUID } from 'node:crypto';
import { RATE_LIMITS } from '../../services/rateLimits';
import { send } from '../support/apiClient';
import { openThread } from '../support/community';
import { converse } from '../support/inbox';
import { serverForEachTest } from '../support/server';
import { browseAs } from '../support/website';

/** Sets every existing counter of `limitName` to its maximum. */
const exhaustLimit = (server, limitName) =>
  server.sql('update rate_limits set points = $1 where key like $2', [
    RATE_LIMITS[limitName].points,
    `${limitName}:%`,
  ]);

describe('a rate limit', () => {
  const server = serverForEachTest();

  let ada, product, thread, conversationId;
  beforeEach(async () => {
    ada = await server.member('Ada');
    const bo = await server.member('Bo');
    product = await server.product(bo, 'Tidepool');
    thread = await openThread(server, bo);
    ({ conversationId } = await converse(server, bo, ada));
  });

  const API_REQUESTS = {
    codesForEmail: url => send(url, 'requestCode', { email: ada.email }),
    codesFromAddress: url =>
      send(url, 'requestCode', { email: `${randomUUID()}@example.com` }),
    signInsFromAddress: url =>
      send(url, 'signIn', { attempt: 'a', email: ada.email, code: '000000' }),
    viewsFromAddress: url =>
      send(url, 'recordView', { id: product.id, installId: randomUUID() }),
    votes: url =>
      send(
        url,
        'castVote',
        { targetType: 'thread', targetId: thread.id },
        ada.token,
      ),
    messages: url =>
      send(
        url,
        'sendMessage',
        { id: conversationId, clientId: randomUUID(), body: 'Hi' },
        ada.token,
      ),
    tickets: url => send(url, 'createLiveTicket', {}, ada.token),
    reports: url =>
      send(url, 'fileReport', { conversationId, reason: 'spam' }, ada.token),
  };

  const expectRateLimited = ({ status, headers }, limitName) => {
    expect(status).toBe(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    expect(Number(headers['retry-after'])).toBeLessThanOrEqual(
      RATE_LIMITS[limitName].duration,
    );
  };

  it.each(Object.entries(API_REQUESTS))(
    'on %s is enforced by a second server',
    async (limitName, sendRequest) => {
      const secondServer = await server.startAnother();
      await sendRequest(server.url);
      await exhaustLimit(server, limitName);

      expectRateLimited(await sendRequest(secondServer.url), limitName);
    },
  );

  it('admits exactly its maximum of concurrent requests across two servers', async () => {
    const urls = [server.url, (await server.startAnother()).url];
    const { points } = RATE_LIMITS.codesForEmail;

    const responses = await Promise.all(
      Array.from({ length: points * 2 }, (_, index) =>
        API_REQUESTS.codesForEmail(urls[index % 2]),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(points).fill(200),
      ...Array(points).fill(429),
    ]);
  });

  it('does not affect another user at the same IP address', async () => {
    await API_REQUESTS.votes(server.url);
    await exhaustLimit(server, 'votes');
    const colleague = await server.member('Cy');

    const result = await colleague.api.castVote({
      targetType: 'thread',
      targetId: thread.id,
    });

    expect(result.upvotes).toBe(2);
  });

  it('resets when its window ends', async () => {
    await API_REQUESTS.votes(server.url);
    await exhaustLimit(server, 'votes');
    await server.sql('update rate_limits set expire = 1');

    expect((await API_REQUESTS.votes(server.url)).status).toBe(200);
  });

  it('on uploads counts pictures that fail to decode', async () => {
    const browser = await browseAs(server, ada);
    const uploadAvatar = () =>
      browser.submit('/settings/profile', 'Save profile', {
        avatar: Buffer.from('not a picture'),
      });
    await uploadAvatar();
    await exhaustLimit(server, 'pictures');

    expectRateLimited(await uploadAvatar(), 'pictures');
  });

  it('on a form responds with Retry-After and keeps the input', async () => {
    const browser = await browseAs(server, ada);
    const startThread = title =>
      browser.submit('/threads/new', 'Start thread', { title });
    await startThread('First');
    await exhaustLimit(server, 'posts');

    const page = await startThread('Second');

    expectRateLimited(page, 'posts');
    expect(page.formWith('Start thread').values.title).toBe('Second');
  });
});

/** Whether two X-Forwarded-For values count against the same per-IP limit. */
const shareLimit = async (server, firstHeader, secondHeader) => {
  const requestCode = header =>
    send(server.url, 'requestCode', { email: 'ada@example.com' }).set(
      'X-Forwarded-For',
      header,
    );
  await requestCode(firstHeader).expect(200);
  await exhaustLimit(server, 'codesFromAddress');
  return (await requestCode(secondHeader)).status === 429;
};

describe('without TRUST_PROXY', () => {
  const server = serverForEachTest();

  it('X-Forwarded-For is ignored', async () => {
    expect(await shareLimit(server, '203.0.113.1', '203.0.113.2')).toBe(true);
  });
});

describe('with TRUST_PROXY=1', () => {
  const server = serverForEachTest(() => ({ TRUST_PROXY: '1' }));

  it.each([
    [
      'a forged first hop',
      '198.51.100.1, 203.0.113.1',
      '198.51.100.2, 203.0.113.1',
    ],
    ['a new source port', '203.0.113.1:5001', '203.0.113.1:5002'],
    ['the IPv4-mapped form', '203.0.113.1', '::ffff:203.0.113.1'],
    [
      'another address in an IPv6 /64',
      '2001:db8:0:1::1',
      '[2001:db8:0:1:ffff::2]:5001',
    ],
  ])('%s does not bypass a limit', async (_, firstHeader, secondHeader) => {
    expect(await shareLimit(server, firstHeader, secondHeader)).toBe(true);
  });

  it.each([
    ['IPv4 address', '203.0.113.1', '203.0.113.2'],
    ['IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('each %s has its own limit', async (_, firstHeader, secondHeader) => {
    expect(await shareLimit(server, firstHeader, secondHeader)).toBe(false);
  });
});
