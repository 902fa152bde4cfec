import { eventsUrl } from '@knotyard/dev/standIns/billingSource/sender';
import request from 'supertest';
import { MAX_JSON_BYTES, MAX_JSON_DEPTH } from '../../services/bodyLimits';
import { gzipSync } from 'node:zlib';
import { playSource, synced, TEST_SOURCE } from '../support/revenue';
import { serverForEachTest } from '../support/server';

const server = serverForEachTest();

const TOO_LARGE = { status: 413, body: { code: 'too_large' } };
const email = 'ada@example.com';

const postJson = () =>
  request(server.url).post('/api/v1/auth/codes').type('json');

const buildBodyOfSize = byteCount =>
  JSON.stringify({ email }).padEnd(byteCount);

const buildNestedArray = depth =>
  JSON.parse('['.repeat(depth) + ']'.repeat(depth));

describe('a JSON body', () => {
  it('is accepted at the size limit', async () => {
    expect(
      (await postJson().send(buildBodyOfSize(MAX_JSON_BYTES))).status,
    ).toBe(200);
  });

  it('is rejected one byte over the size limit', async () => {
    expect(
      await postJson().send(buildBodyOfSize(MAX_JSON_BYTES + 1)),
    ).toMatchObject(TOO_LARGE);
  });

  it('is measured after decompression', async () => {
    const response = await fetch(`${server.url}/api/v1/auth/codes`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
      },
      body: gzipSync(buildBodyOfSize(MAX_JSON_BYTES + 1)),
    });

    expect(response.status).toBe(413);
  });

  it('is accepted at the depth limit', async () => {
    const extra = buildNestedArray(MAX_JSON_DEPTH - 1);

    expect((await postJson().send({ email, extra })).status).toBe(200);
  });

  it('is rejected one level over the depth limit', async () => {
    const extra = buildNestedArray(MAX_JSON_DEPTH);

    expect(await postJson().send({ email, extra })).toMatchObject(TOO_LARGE);
  });

  it('is rejected when it is deep enough to overflow the stack', async () => {
    const depth = MAX_JSON_BYTES / 2;

    expect(
      await postJson().send('['.repeat(depth) + ']'.repeat(depth)),
    ).toMatchObject(TOO_LARGE);
  });
});

describe('a billing event', () => {
  it('is rejected over the size limit', async () => {
    const response = await request(eventsUrl(server.url, TEST_SOURCE.id))
      .post('')
      .send(buildBodyOfSize(MAX_JSON_BYTES + 1));

    expect(response).toMatchObject(TOO_LARGE);
  });

  it('is rejected over the depth limit', async () => {
    const event = {
      ...synced(server.clock.now()),
      extra: buildNestedArray(MAX_JSON_DEPTH),
    };

    expect(await playSource(server).send(event)).toMatchObject(TOO_LARGE);
  });
});
