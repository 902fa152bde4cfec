import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listen, stopListening } from '@knotyard/dev/listen';
import { createPushRelay } from '../services/notifications/pushSender';
import { unsubscribe } from '../services/notifications/unsubscribe';
import {
  onAnotherPhone,
  tell,
  turnEverythingOn,
} from './support/notifications';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();
let ada;
let bo;

beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
  await turnEverythingOn(ada);
});

const deliver = async () => {
  await server.runJobs();
  return { pushes: server.pushes.sent.length, mails: server.mail.sent.length };
};

const pushedTokens = async () => {
  await server.runJobs();
  return server.pushes.sent.map(({ token }) => token).sort();
};

describe('push and mail', () => {
  it('follow the switches of the notification’s own kind', async () => {
    await ada.api.setNotificationPref({ kind: 'message', push: false });
    await ada.api.setNotificationPref({ kind: 'thread_reply', email: false });
    await tell(server, ada, { kind: 'message', title: 'Mailed' });
    await tell(server, ada, { kind: 'thread_reply', title: 'Pushed' });
    await server.runJobs();

    expect(server.pushes.sent).toMatchObject([{ title: 'Pushed' }]);
    expect(server.mail.sent).toMatchObject([
      { to: 'ada@example.com', subject: 'Mailed' },
    ]);
    expect(await ada.api.listNotifications()).toMatchObject({ unreadCount: 2 });
  });

  it('keep a title left-to-right when it starts with a right-to-left name', async () => {
    await tell(server, ada, { title: 'שרה replied' });
    await server.runJobs();

    expect(server.pushes.sent).toMatchObject([{ title: '\u200Eשרה replied' }]);
    expect(server.mail.sent).toMatchObject([{ subject: '\u200Eשרה replied' }]);
  });

  it('go with the transaction that caused them', async () => {
    const failing = server.context.db.transaction(async () => {
      await tell(server, ada);
      throw new Error('The cause failed');
    });

    await expect(failing).rejects.toThrow('The cause failed');
    expect(await deliver()).toEqual({ pushes: 0, mails: 0 });
    expect(await ada.api.listNotifications()).toMatchObject({ items: [] });
  });

  it('outlast an outage, go out once, and leave no text in the log', async () => {
    server.mail.refusing = server.pushes.refusing = true;
    await tell(server, ada, { detail: 'A private word' });
    expect(await deliver()).toEqual({ pushes: 0, mails: 0 });

    server.mail.refusing = server.pushes.refusing = false;
    expect(await deliver()).toEqual({ pushes: 1, mails: 1 });
    expect(await deliver()).toEqual({ pushes: 1, mails: 1 });
    const log = JSON.stringify(server.logs);
    expect(log).toContain('Refused by the stand-in');
    expect(log).not.toMatch(/A private word|phone-/);
  });

  it.each([
    ['the sender is blocked', () => ada.api.blockPerson({ blockedId: bo.id })],
    [
      'the sender’s account is deleted',
      () => server.sql('delete from users where id = $1', [bo.id]),
    ],
    [
      'both are switched off',
      () =>
        ada.api.setNotificationPref({
          kind: 'message',
          push: false,
          email: false,
        }),
    ],
  ])('are dropped if, while they wait, %s', async (_, change) => {
    await tell(server, ada, { actorId: bo.id });
    await change();

    expect(await deliver()).toEqual({ pushes: 0, mails: 0 });
  });
});

describe('a device token', () => {
  it('belongs to its latest account, even for a push that is waiting', async () => {
    await tell(server, ada, { title: 'For Ada' });
    await bo.api.registerDevice({ token: `phone-${ada.id}`, platform: 'ios' });
    await tell(server, ada, { title: 'For Ada' });
    await tell(server, bo, { title: 'For Bo' });
    await server.runJobs();

    expect(server.pushes.sent).toMatchObject([{ title: 'For Bo' }]);
  });

  it('replaces that phone’s earlier token and no other phone’s', async () => {
    const tablet = await onAnotherPhone(server, ada);
    await tablet.api.registerDevice({ token: 'tablet', platform: 'android' });
    await ada.api.registerDevice({ token: 'renewed', platform: 'ios' });
    await ada.api.registerDevice({ token: 'renewed', platform: 'ios' });
    await tell(server, ada);

    expect(await pushedTokens()).toEqual(['renewed', 'tablet']);
  });

  it.each([
    ['ended', () => ada.api.signOut()],
    ['lapsed', () => server.clock.advance({ days: 31 })],
  ])('gets nothing once its sign-in has %s', async (_, end) => {
    await end();
    await tell(server, ada);

    expect(await deliver()).toEqual({ pushes: 0, mails: 1 });
  });
});

describe('the push relay', () => {
  it('is posted each push as JSON until it takes it', async () => {
    const posted = [];
    const relay = createServer(async (request, response) => {
      posted.push(await json(request));
      response.writeHead(posted.length === 1 ? 503 : 202).end();
    });
    server.context.pushSender = createPushRelay(
      `http://${await listen(relay)}`,
    );

    await tell(server, ada);
    await server.runJobs();
    await server.runJobs();
    await server.runJobs();
    await stopListening(relay);

    const push = {
      token: `phone-${ada.id}`,
      platform: 'ios',
      notificationId: (await ada.api.listNotifications()).items[0].id,
      kind: 'message',
      title: 'Bo sent you a message',
      body: 'Tuesday works for me',
      targetRef: '/conversations/1',
    };
    expect(posted).toEqual([push, push]);
  });
});

describe('a notification mail', () => {
  const mailOf = async fields => {
    await tell(server, ada, fields);
    await server.runJobs();
    return server.mail.sent.at(-1);
  };
  const tokenIn = ({ headers }) =>
    new URL(headers['List-Unsubscribe'].slice(1, -1)).searchParams.get('token');

  it('links to its target, and keeps markup as text', async () => {
    const { text, html } = await mailOf({ detail: '<img src=x> & more' });

    expect(text).toContain('<img src=x> & more');
    expect(text).toContain(`${server.url}/conversations/1`);
    expect(html).toContain('&lt;img src=x&gt; &amp; more');
  });

  it('offers a one-click unsubscribe from its own kind of mail alone', async () => {
    const mail = await mailOf({ kind: 'message' });
    const link = `${server.url}/unsubscribe?token=${tokenIn(mail)}`;
    expect(mail.text).toContain(link);
    expect(mail.headers).toMatchObject({
      'List-Unsubscribe': `<${link}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    });

    await unsubscribe(server.context, tokenIn(mail));
    const { items } = await ada.api.listNotificationPrefs();
    expect(items.filter(({ email }) => !email)).toMatchObject([
      { kind: 'message', push: true },
    ]);
  });

  it('has a link that can’t be altered', async () => {
    const token = tokenIn(await mailOf({ kind: 'message' }));

    for (const altered of [
      token.replace(ada.id, bo.id),
      token.replace('message', 'launch_live'),
      token.slice(0, -1),
      '',
    ]) {
      await expect(unsubscribe(server.context, altered)).rejects.toMatchObject({
        code: 'invalid',
      });
    }
  });
});
