import { once } from 'node:events';
import { HEARTBEAT_MS } from '@knotyard/contract/api/live';
import { SOCKET_LIMITS } from '../socket/limits';
import { throttleVoteCounts } from '../socket/voteCounts';
import { connect, openSocket, settle } from './support/live';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();
const DROPPED = 1006;

afterEach(() => jest.restoreAllMocks());

describe('a client is cut off', () => {
  it('for too large a frame', async () => {
    const { socket, closed } = await openSocket(server);

    socket.send('x'.repeat(SOCKET_LIMITS.frameBytes + 1));
    expect(await closed).toBe(1009);
  });

  it.each(['send', 'ping'])('for too many frames by %s', async method => {
    const { socket, closed } = await openSocket(server);

    for (let sent = 0; sent <= SOCKET_LIMITS.framesPerHeartbeat; sent++) {
      socket[method]('hello');
    }
    expect(await closed).toBe(1008);
  });

  it('for not reading, while the others are served', async () => {
    const stalled = await openSocket(server);
    const reading = await openSocket(server);
    const ROUNDS = 40;

    stalled.socket.pause();
    for (let round = 0; round < ROUNDS; round++) {
      server.context.live.publish('ship.new', 'x'.repeat(500_000));
      await reading.next('ship.new');
    }
    stalled.socket.resume();
    expect(await stalled.closed).toBe(DROPPED);
    expect(stalled.frames.length).toBeLessThan(ROUNDS);
  });

  it('for leaving a heartbeat unanswered', async () => {
    const intervals = jest.spyOn(global, 'setInterval');
    const other = await server.startAnother();
    const [beat] = intervals.mock.calls.find(([, ms]) => ms === HEARTBEAT_MS);
    const silent = await connect(other, '/live', { autoPong: false });
    const answering = await connect(other);

    beat();
    await answering.next('heartbeat');
    answering.socket.ping();
    await once(answering.socket, 'pong');
    beat();

    expect(await silent.closed).toBe(DROPPED);
    expect(await answering.next('heartbeat')).toEqual({});
  });
});

describe('the number of sockets', () => {
  const TOO_MANY = { status: 429, headers: { 'retry-after': '30' } };

  const allowOneFromEachAddress = async proxies => {
    jest.replaceProperty(SOCKET_LIMITS, 'fromAddress', 1);
    const strict = await server.startAnother();
    strict.context.settings.TRUST_PROXY = proxies;
    return address =>
      connect(strict, '/live', { headers: { 'X-Forwarded-For': address } });
  };

  it('is limited for an account, and a closed one frees its place', async () => {
    const ada = await server.member('Ada');
    const sockets = [];
    while (sockets.length < SOCKET_LIMITS.forAccount) {
      sockets.push(await openSocket(server, ada));
    }
    await expect(openSocket(server, ada)).rejects.toMatchObject(TOO_MANY);

    sockets[0].socket.close();
    await sockets[0].closed;
    await settle(server, await openSocket(server, ada));
  });

  it('is limited for an address, whatever it claims to be', async () => {
    const from = await allowOneFromEachAddress(0);

    await from('192.0.2.1');
    await expect(from('192.0.2.2')).rejects.toMatchObject(TOO_MANY);
  });

  it('goes by the address that a trusted proxy saw', async () => {
    const from = await allowOneFromEachAddress(1);

    await from('192.0.2.1');
    await from('192.0.2.2');
    await expect(from('192.0.2.3, 192.0.2.1')).rejects.toMatchObject(TOO_MANY);
  });
});

it('gathers a burst of vote counts into the newest of each target', () => {
  jest.useFakeTimers();
  const broadcasts = [];
  const send = throttleVoteCounts(frames =>
    broadcasts.push(frames.map(({ data }) => [data.targetId, data.upvotes])),
  );
  const count = (targetId, voteVersion, upvotes) =>
    send({
      event: 'vote.count',
      data: { targetType: 'launch', targetId, voteVersion, upvotes },
    });

  count('1', 1, 1);
  count('1', 4, 2);
  count('1', 3, 3);
  count('2', 7, 7);
  jest.runOnlyPendingTimers();
  count('1', 2, 2);
  jest.runAllTimers();
  count('2', 8, 6);
  jest.useRealTimers();

  expect(broadcasts).toEqual([
    [['1', 1]],
    [
      ['1', 2],
      ['2', 7],
    ],
    [['2', 6]],
  ]);
});
