import request from 'supertest';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();

let ada, bo, launch;
beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
  // Enough rows for the board to exceed the compression threshold.
  for (const name of ['Tidepool', 'Postloom', 'Harbor', 'Ledger']) {
    launch = await server.launch(await server.product(ada, name));
  }
});

const getBoard = (headers = {}) =>
  request(server.url).get('/api/v1/launches').set(headers);

describe('a public response', () => {
  it('is gzipped for a client that accepts gzip', async () => {
    const { headers, text } = await getBoard({ 'Accept-Encoding': 'br, gzip' });

    expect(headers['content-encoding']).toBe('gzip');
    expect(Number(headers['content-length'])).toBeLessThan(text.length / 2);
  });

  it.each(['identity', 'gzip;q=0'])(
    'is uncompressed for Accept-Encoding %s, also from the cache',
    async encoding => {
      const gzipped = await getBoard({ 'Accept-Encoding': 'gzip' });
      const { headers, body } = await getBoard({ 'Accept-Encoding': encoding });

      expect(headers['content-encoding']).toBeUndefined();
      expect(body).toEqual(gzipped.body);
    },
  );

  it('can be stored by a CDN, once per encoding', async () => {
    expect((await getBoard()).headers).toMatchObject({
      'cache-control': 'public, max-age=0, s-maxage=5',
      vary: 'Accept-Encoding',
    });
  });

  it('is a 304 while its ETag matches', async () => {
    const { etag } = (await getBoard()).headers;

    expect((await getBoard({ 'If-None-Match': etag })).status).toBe(304);
  });

  it('gets a new ETag when its data changes', async () => {
    const { etag } = (await getBoard()).headers;
    await bo.api.castVote({ targetType: 'launch', targetId: launch.id });

    expect((await getBoard({ 'If-None-Match': etag })).status).toBe(200);
  });

  it('is compressed again when its data changes', async () => {
    await getBoard({ 'Accept-Encoding': 'gzip' });
    await bo.api.castVote({ targetType: 'launch', targetId: launch.id });
    const { body } = await getBoard({ 'Accept-Encoding': 'gzip' });

    expect(body.items[0]).toMatchObject({ id: launch.id, upvotes: 1 });
  });

  it('can’t be sniffed, framed or run as a document', async () => {
    expect((await getBoard()).headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });
});

it('forbids storing a private response', async () => {
  const { status, headers } = await request(server.url)
    .get('/api/v1/me/listings')
    .auth(ada.token, { type: 'bearer' });

  expect(status).toBe(200);
  expect(headers['cache-control']).toBe('private, no-store');
});

it('forbids storing an error of a public endpoint', async () => {
  const { status, headers } = await request(server.url).get(
    '/api/v1/products/999999',
  );

  expect(status).toBe(404);
  expect(headers['cache-control']).toBe('no-store');
});
