import { MAX_UNREAD_COUNT } from '@knotyard/contract/api/notifications';
import { markTargetRead } from '../services/notifications/centre';
import { tell } from './support/notifications';
import { allPages, serverForEachTest, START_OF_TEST } from './support/server';

const server = serverForEachTest();
let ada;
let bo;

beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
});

const unreadTitles = async ({ api }) =>
  (await allPages(api.listNotifications))
    .filter(({ readAt }) => !readAt)
    .map(({ title }) => title);

describe('the notification centre', () => {
  it('lists only one’s own, newest first, across pages', async () => {
    const titles = Array.from({ length: 101 }, (_, index) => `No. ${index}`);
    for (const title of titles) {
      await tell(server, ada, { title });
    }
    await tell(server, bo);

    expect(await unreadTitles(ada)).toEqual(titles.reverse());
    expect(await ada.api.listNotifications()).toMatchObject({
      unreadCount: MAX_UNREAD_COUNT,
    });
    expect(await bo.api.listNotifications()).toMatchObject({ unreadCount: 1 });
  });

  it('keeps one line of a long text, and no half of an emoji', async () => {
    await tell(server, ada, { detail: `Hi\n\n${'🎉'.repeat(1990)}` });

    const { items } = await ada.api.listNotifications();
    expect(items[0].detail).toBe(`Hi ${'🎉'.repeat(157)}…`);
  });

  it('marks one read, once, and only for its owner', async () => {
    await tell(server, ada, { title: 'Older' });
    await tell(server, ada, { title: 'Newer' });
    const [{ id }] = (await ada.api.listNotifications()).items;

    await expect(bo.api.markNotificationRead({ id })).rejects.toMatchObject({
      status: 404,
    });
    await expect(
      bo.api.markAllNotificationsRead({ throughId: id }),
    ).rejects.toMatchObject({ status: 404 });
    expect(await unreadTitles(ada)).toEqual(['Newer', 'Older']);

    await ada.api.markNotificationRead({ id });
    server.clock.advance({ minutes: 1 });
    await ada.api.markNotificationRead({ id });
    expect(await ada.api.listNotifications()).toMatchObject({
      items: [{ readAt: START_OF_TEST }, { readAt: null }],
      unreadCount: 1,
    });
  });

  it('marks all read but one that the reader hasn’t seen', async () => {
    await tell(server, ada);
    await tell(server, ada);
    const [newest] = (await ada.api.listNotifications()).items;
    await tell(server, ada, { title: 'Unseen' });

    await ada.api.markAllNotificationsRead({ throughId: newest.id });
    expect(await unreadTitles(ada)).toEqual(['Unseen']);
  });

  it('marks one person’s notifications of one target read', async () => {
    await tell(server, ada, { targetRef: '/conversations/1' });
    await tell(server, ada, { targetRef: '/conversations/10', title: 'Other' });
    await tell(server, bo, { targetRef: '/conversations/1', title: 'Bo’s' });

    await markTargetRead(server.context, ada.id, '/conversations/1');
    expect(await unreadTitles(ada)).toEqual(['Other']);
    expect(await unreadTitles(bo)).toEqual(['Bo’s']);
  });

  it('hides what came before a block from both, until it is lifted', async () => {
    await tell(server, ada, { actorId: bo.id, title: 'Before' });
    await tell(server, bo, { actorId: ada.id, title: 'Before' });

    await ada.api.blockPerson({ blockedId: bo.id });
    await tell(server, ada, { actorId: bo.id, title: 'During' });
    await tell(server, bo, { actorId: ada.id, title: 'During' });
    const nothing = { items: [], unreadCount: 0 };
    expect(await ada.api.listNotifications()).toMatchObject(nothing);
    expect(await bo.api.listNotifications()).toMatchObject(nothing);

    await ada.api.unblockPerson({ blockedId: bo.id });
    expect(await unreadTitles(ada)).toEqual(['Before']);
    expect(await unreadTitles(bo)).toEqual(['Before']);
  });

  it('hides what a suspended person caused', async () => {
    await tell(server, ada, { actorId: bo.id });
    await tell(server, ada, { kind: 'launch_live' });

    await server.sql('update users set suspended_at = now() where id = $1', [
      bo.id,
    ]);
    expect(await ada.api.listNotifications()).toMatchObject({
      items: [{ kind: 'launch_live' }],
      unreadCount: 1,
    });
  });
});

describe('preferences', () => {
  const switches = async ({ api }) =>
    (await api.listNotificationPrefs()).items.map(({ kind, push, email }) => [
      kind,
      push,
      email,
    ]);

  it('begin with push on and mail off, and change one switch at a time', async () => {
    await ada.api.setNotificationPref({ kind: 'message', push: false });
    await ada.api.setNotificationPref({ kind: 'message', email: true });
    await bo.api.setNotificationPref({ kind: 'launch_live', push: false });

    expect(await switches(ada)).toEqual([
      ['launch_live', true, false],
      ['revenue_milestone', true, false],
      ['investor_watch', true, false],
      ['thread_reply', true, false],
      ['message', false, true],
    ]);
  });

  it('refuse mail, and only mail, to someone with no address', async () => {
    await server.sql('update users set email = null where id = $1', [ada.id]);

    await expect(
      ada.api.setNotificationPref({ kind: 'message', email: true }),
    ).rejects.toMatchObject({ status: 409, code: 'email_needed' });
    expect(
      await ada.api.setNotificationPref({ kind: 'message', push: false }),
    ).toMatchObject({ push: false, email: false });
  });
});
