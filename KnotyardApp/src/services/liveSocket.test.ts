import { focusManager, onlineManager } from '@tanstack/react-query';
import { HEARTBEAT_MS } from '@knotyard/contract/api/live';
import { createLiveSocket } from './liveSocket';

const LIVE_URL = 'wss://knotyard.example/api/v1/live';

let sockets;
let heard;
let getTicket;
let onReconnect;
let disconnect;

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const latest = () => sockets.at(-1);
const stillOpen = () => sockets.filter(({ isClosed }) => !isClosed);
const receive = frame => latest().onmessage({ data: JSON.stringify(frame) });

const connect = async () => {
  const liveEvents = createLiveSocket('https://knotyard.example');
  liveEvents.subscribe(frame => heard.push(frame));
  disconnect = liveEvents.connect({ getTicket, onReconnect });
  await wait();
};

/** How long after losing its socket the client tries another. */
const timeToRedial = async () => {
  const [lostAt, lost] = [jest.now(), latest()];
  lost.onclose();
  await jest.advanceTimersToNextTimerAsync();
  expect(latest()).not.toBe(lost);
  return jest.now() - lostAt;
};

beforeEach(() => {
  sockets = [];
  heard = [];
  onReconnect = jest.fn();
  getTicket = jest.fn(async () => `ticket-${getTicket.mock.calls.length}`);
  global.WebSocket = jest.fn(url => {
    const socket = { url, close: () => (socket.isClosed = true) };
    sockets.push(socket);
    return socket;
  });
});

afterEach(() => {
  disconnect();
  jest.restoreAllMocks();
});

it('connects a visitor with no ticket', async () => {
  getTicket.mockResolvedValue(null);
  await connect();

  expect(sockets).toMatchObject([{ url: LIVE_URL }]);
});

it('passes frames on, and outlives what isn’t one', async () => {
  const frame = { event: 'notification.new', data: { kind: 'a_newer_kind' } };
  await connect();

  latest().onmessage({ data: '<html>' });
  receive(null);
  receive({ event: 'vote.count', data: null });
  receive(frame);
  expect(heard).toEqual([frame]);
});

it('comes back with a fresh ticket, and only then asks for a refetch', async () => {
  await connect();
  latest().onopen();
  await timeToRedial();
  expect(onReconnect).not.toHaveBeenCalled();

  latest().onopen();
  expect(latest().url).toBe(`${LIVE_URL}?token=ticket-2`);
  expect(onReconnect).toHaveBeenCalledTimes(1);
});

it.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000, 500]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000, 1000]],
])(
  'backs off to a cap until it hears a frame (jitter %d)',
  async (jitter, expected) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    await connect();

    const waits = [];
    while (waits.length < 7) {
      waits.push(await timeToRedial());
    }
    receive({ event: 'heartbeat', data: {} });
    expect([...waits, await timeToRedial()]).toEqual(expected);
  },
);

it('tries again when no ticket can be had, never going on as a visitor', async () => {
  getTicket.mockRejectedValueOnce(new Error('Unreachable'));
  await connect();
  await wait(1000);

  expect(sockets).toMatchObject([{ url: `${LIVE_URL}?token=ticket-2` }]);
});

it('replaces a socket that never opens', async () => {
  await connect();
  await wait(16_000);

  expect(stillOpen()).toEqual([sockets[1]]);
});

it('keeps a socket with a heartbeat, and replaces one gone silent', async () => {
  await connect();
  latest().onopen();
  for (let beats = 0; beats < 5; beats++) {
    await wait(HEARTBEAT_MS);
    receive({ event: 'heartbeat', data: {} });
  }
  expect(stillOpen()).toEqual([sockets[0]]);

  await wait(HEARTBEAT_MS * 2.5);
  expect(stillOpen()).toEqual([sockets[1]]);
});

it.each([
  ['in the background', isIn => focusManager.setFocused(!isIn)],
  ['offline', isIn => onlineManager.setOnline(!isIn)],
])('rests %s, and reconnects at once after', async (_, setResting) => {
  await connect();
  setResting(true);
  await wait(600_000);
  expect(sockets).toMatchObject([{ isClosed: true }]);

  setResting(false);
  await wait();
  latest().onopen();
  expect(onReconnect).toHaveBeenCalledTimes(1);
});

it('opens nothing with a ticket that arrives after it has disconnected', async () => {
  let giveTicket;
  getTicket.mockReturnValue(new Promise(resolve => (giveTicket = resolve)));
  await connect();

  disconnect();
  giveTicket('late');
  await wait(600_000);
  expect(sockets).toEqual([]);
});
