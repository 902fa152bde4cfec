import { listen } from '@knotyard/dev/listen';
import { runSql } from '@knotyard/dev/postgres';
import fc from 'fast-check';
import { serveKnotyard } from '../app';
import { createHttpServer } from '../httpServer';
import { closeContext, openContext } from '../services/context';
import { converse } from './support/inbox';
import { connect, openSocket, settle } from './support/live';
import { onAnotherPhone, tell } from './support/notifications';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();
let ada;
let bo;

beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
});

describe('opening a socket', () => {
  it.each(['/live', '/api/v1/live'])('works at %s', async path => {
    const { ticket } = await ada.api.createLiveTicket();
    const socket = await connect(server, `${path}?token=${ticket}`);
    await tell(server, ada);

    const { items } = await ada.api.listNotifications();
    expect(await socket.next('notification.new')).toEqual(items[0]);
  });

  it('works at no other path', async () => {
    await expect(connect(server, '/lively')).rejects.toMatchObject({
      status: 404,
    });
  });

  it('takes no used ticket, old ticket or session token', async () => {
    const old = await ada.api.createLiveTicket();
    server.clock.advance({ seconds: 61 });
    const used = await ada.api.createLiveTicket();
    await connect(server, `/live?token=${used.ticket}`);

    for (const token of [used.ticket, old.ticket, ada.token, '%00']) {
      await expect(
        connect(server, `/live?token=${token}`),
      ).rejects.toMatchObject({ status: 401 });
    }
  });
});

describe('events', () => {
  it('reach a visitor on another process when they are public', async () => {
    const visitor = await openSocket(await server.startAnother());
    const launch = await server.launch(await server.product(ada, 'Tidepool'));
    const target = { targetType: 'launch', targetId: launch.id };

    await bo.api.castVote(target);
    expect(await visitor.next('vote.count')).toMatchObject({
      ...target,
      upvotes: 1,
    });
    await bo.api.withdrawVote(target);
    expect(await visitor.next('vote.count')).toMatchObject({ upvotes: 0 });
  });

  it('reach each of the owner’s sockets, and no other, when private', async () => {
    const other = await server.startAnother();
    const own = [await openSocket(server, ada), await openSocket(other, ada)];
    const strangers = [
      await openSocket(other),
      await openSocket(other, await server.member('Cy')),
    ];

    const message = await converse(server, bo, ada, '🎉'.repeat(2000));
    await settle(server, ...own, ...strangers);

    for (const { frames } of own) {
      expect(frames).toContainEqual({ event: 'message.new', data: message });
      expect(frames).toHaveLength(2);
    }
    expect(strangers.flatMap(({ frames }) => frames)).toEqual([]);
  });

  it('arrive whole and in order, whatever their size', async () => {
    const socket = await openSocket(server);
    const text = fc
      .tuple(fc.string({ unit: 'binary', maxLength: 3 }), fc.nat(3000))
      .map(([part, times]) => part.repeat(times));

    await fc.assert(
      fc.asyncProperty(fc.array(text, { maxLength: 4 }), async texts => {
        texts.forEach(data => server.context.live.publish('ship.new', data));
        await settle(server, socket);
        expect(socket.frames.splice(0).map(({ data }) => data)).toEqual(texts);
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('go on after something else has written to their channel', async () => {
    const socket = await openSocket(server);

    await server.sql("notify live, '1/1 not JSON'");
    await settle(server, socket);
    expect(socket.frames).toEqual([]);
  });

  it('are never sent for a transaction that rolls back', async () => {
    const socket = await openSocket(server, ada);
    const failing = server.context.db.transaction(async () => {
      await tell(server, ada);
      throw new Error('The cause failed');
    });

    await expect(failing).rejects.toThrow('The cause failed');
    await settle(server, socket);
    expect(socket.frames).toEqual([]);
  });

  it('go out from a command that closes straight after', async () => {
    const socket = await openSocket(server);
    const command = openContext(server.context);
    command.live.publish('ship.new', 'first');
    command.live.publish('ship.new', 'second');
    await closeContext(command);

    await settle(server, socket);
    expect(socket.frames.map(({ data }) => data)).toEqual(['first', 'second']);
  });
});

describe('the server closes', () => {
  const duringOutage = async work => {
    const { DATABASE_URL } = server.context.settings;
    const name = new URL(DATABASE_URL).pathname.slice(1);
    const fromOutside = sql =>
      runSql(DATABASE_URL.replace(name, 'postgres'), sql);

    await fromOutside(`alter database ${name} allow_connections false`);
    try {
      await fromOutside(`select pg_terminate_backend(pid, 5000)
        from pg_stat_activity where datname = '${name}' and usename = user`);
      await work();
    } finally {
      await fromOutside(`alter database ${name} allow_connections true`);
    }
  };

  it('the sockets of a sign-in that ends, on every process', async () => {
    const other = await server.startAnother();
    const ending = [
      await openSocket(server, ada),
      await openSocket(other, ada),
    ];
    const staying = await openSocket(other, await onAnotherPhone(server, ada));

    await ada.api.signOut();
    expect(await Promise.all(ending.map(({ closed }) => closed))).toEqual([
      4401, 4401,
    ]);
    await tell(server, ada, { title: 'Still here' });
    expect(await staying.next('notification.new')).toMatchObject({
      title: 'Still here',
    });
  });

  it('the sockets of a deleted account', async () => {
    const { closed } = await openSocket(server, ada);

    await server.sql('delete from users where id = $1', [ada.id]);
    expect(await closed).toBe(4401);
  });

  it('every socket after a database outage, then carries on', async () => {
    const before = await openSocket(server);

    await duringOutage(() =>
      expect(connect(server, '/live?token=any')).rejects.toMatchObject({
        status: 503,
      }),
    );
    expect(await before.closed).toBe(1012);
    const after = await openSocket(server, ada);
    await tell(server, ada, { title: 'Back again' });
    expect(await after.next('notification.new')).toMatchObject({
      title: 'Back again',
    });
  });

  it('at shutdown, though the database is away and a client has stalled', async () => {
    const httpServer = createHttpServer();
    const url = `http://${await listen(httpServer)}`;
    const { close } = await serveKnotyard(httpServer, server.context);
    const [stalled, reading] = [await connect({ url }), await connect({ url })];
    stalled.socket.pause();
    const gaveUpReconnecting = new Promise(resolve =>
      jest
        .spyOn(server.context.logger, 'warn')
        .mockImplementation(({ err }) => /stopped/.test(err) && resolve()),
    );

    await duringOutage(() => Promise.all([close(), gaveUpReconnecting]));
    expect(await reading.closed).toBe(1001);
    stalled.socket.terminate();
  });
});
