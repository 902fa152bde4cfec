import { refuseIfBarred } from '../../services/accounts/bars';
import { askForCode, signInWith } from '../support/accounts';
import { openThread } from '../support/community';
import { openSocket } from '../support/live';
import {
  getRowTitles,
  operatorServerForEachTest,
  submitContentAction,
  submitUserAction,
} from '../support/operator';
import { createPopulatedAccount } from '../support/populatedAccount';
import {
  fetchPublicResponses,
  findResponsesWith,
} from '../support/publicResponses';
import { browseConfirmedAs } from '../support/website';

const server = operatorServerForEachTest();

const SUSPENDED = { status: 403, code: 'suspended' };

const suspend = user => submitUserAction(server, 'Suspend', user);
const reinstate = user => submitUserAction(server, 'Reinstate', user);
const deleteUser = user => submitUserAction(server, 'Delete', user);
const signInByCode = ({ email }) =>
  signInWith(server, askForCode(server, email));
const listThreadIds = async () =>
  (await server.visitor.listThreads()).items.map(({ id }) => id);

let ada;
beforeEach(async () => {
  ada = await server.member('Ada');
});

describe('suspension', () => {
  it('ends app and website sessions permanently', async () => {
    const browser = await browseConfirmedAs(server, ada);

    await suspend(ada);
    await reinstate(ada);

    await expect(ada.api.getMe()).rejects.toMatchObject({ status: 401 });
    expect((await browser.get('/me')).path).toMatch(/^\/signin/);
  });

  it('closes a socket that another server process holds', async () => {
    const { socket, closed } = await openSocket(
      await server.startAnother(),
      ada,
    );

    await suspend(ada);
    await closed;

    expect(socket.readyState).toBe(socket.CLOSED);
  });

  it('rejects sign-in by email', async () => {
    await suspend(ada);

    await expect(signInByCode(ada)).rejects.toMatchObject(SUSPENDED);
  });

  it('hides the profile and all content from public responses', async () => {
    const fixture = await createPopulatedAccount(server);

    await suspend(fixture.user);

    expect(
      findResponsesWith(await fetchPublicResponses(server, fixture), 'qq'),
    ).toEqual([]);
  });

  it('hides the notifications that the user caused', async () => {
    const { user, peer } = await createPopulatedAccount(server);

    await suspend(user);

    expect(await peer.api.listNotifications()).toMatchObject({
      items: [{ kind: 'launch_live' }],
      unreadCount: 1,
    });
  });

  it('deletes the user’s votes and the Knots they gave', async () => {
    const bo = await server.member('Bo');
    const { id } = await openThread(server, bo);
    await ada.api.castVote({ targetType: 'thread', targetId: id });

    await suspend(ada);

    expect((await server.visitor.getThread({ id })).upvotes).toBe(0);
    expect((await bo.api.getMe()).knots).toBe(0);
  });

  it('keeps the ranks of a board that ended before it', async () => {
    const bo = await server.member('Bo');
    await server.launch(await server.product(bo, 'Runner-up'));
    const { id } = await server.launch(await server.product(bo, 'Winner'));
    await ada.api.castVote({ targetType: 'launch', targetId: id });
    server.clock.set('2026-03-15T00:00:01Z');

    await suspend(ada);

    const { items } = await server.visitor.listLaunches({ date: '2026-03-14' });
    expect(items[0]).toMatchObject({ id, rank: 1, upvotes: 0 });
  });

  // Calls the service directly, like a request that authenticated earlier.
  it('hides content from a request that was in flight', async () => {
    await suspend(ada);

    await openThread(server, ada);

    expect(await listThreadIds()).toEqual([]);
  });

  it('keeps content hidden when an operator restores it', async () => {
    const thread = await openThread(server, ada);
    await submitContentAction(server, 'Remove', 'thread', thread);
    await suspend(ada);

    await submitContentAction(server, 'Restore', 'thread', thread);

    expect(await listThreadIds()).toEqual([]);
  });

  it('is rejected for an operator', async () => {
    const { operatorBrowser, operator } = server;
    const page = await operatorBrowser.get(`/operator/people/${ada.id}`);

    expect(
      await operatorBrowser.post(
        `/operator/people/${operator.id}/suspend`,
        page.formWith('Suspend').values,
      ),
    ).toMatchObject({ status: 403, alert: 'An operator can’t be suspended.' });
  });
});

describe('reinstatement', () => {
  it('allows sign-in to the same account', async () => {
    await suspend(ada);

    await reinstate(ada);

    expect((await signInByCode(ada)).user.id).toBe(ada.id);
  });

  it('restores identical public responses, apart from votes', async () => {
    const fixture = await createPopulatedAccount(server);
    await server.sql('delete from votes where user_id = $1', [fixture.user.id]);
    const expected = await fetchPublicResponses(server, fixture);
    await suspend(fixture.user);
    await server.runJobs();

    await reinstate(fixture.user);
    await server.runJobs();

    expect(await fetchPublicResponses(server, fixture)).toEqual(expected);
  });

  it('does not restore content that an operator removed', async () => {
    const keptThread = await openThread(server, ada);
    const removedThread = await openThread(server, ada);
    await submitContentAction(server, 'Remove', 'thread', removedThread);
    await suspend(ada);

    await reinstate(ada);

    expect(await listThreadIds()).toEqual([keptThread.id]);
  });
});

describe('deleting a suspended account', () => {
  it('requires a recent confirmation from the operator', async () => {
    await suspend(ada);
    server.clock.set('2026-03-14T12:11:00Z');

    expect((await deleteUser(ada)).path).toMatch(/^\/confirm/);
  });

  it('keeps the email address barred', async () => {
    await suspend(ada);

    expect((await deleteUser(ada)).notice).toBe('Account deleted.');

    await expect(
      signInByCode({ email: ada.email.toUpperCase() }),
    ).rejects.toMatchObject(SUSPENDED);
  });

  it('keeps a provider identity barred', async () => {
    const identity = { issuer: 'https://issuer.example', subject: 'ada' };
    await server.context.db.models.Identity.create({
      ...identity,
      userId: ada.id,
    });
    await suspend(ada);

    await deleteUser(ada);

    await expect(
      refuseIfBarred(server.context, identity),
    ).rejects.toMatchObject({ code: 'suspended' });
  });

  it('lets an operator lift the bar by searching for the address', async () => {
    await suspend(ada);
    await deleteUser(ada);

    await server.operatorBrowser.submit(
      `/operator/people?q=${ada.email}`,
      'Lift the bar',
    );

    expect((await signInByCode(ada)).user.email).toBe(ada.email);
  });
});

describe('the people list', () => {
  const listPeople = async query =>
    getRowTitles(await server.operatorBrowser.get(`/operator/people?${query}`));

  it.each(['LOVE', '@bo-love', 'harbour.example'])('matches %s', async text => {
    await server.member('Bo Lovelace', 'bo@harbour.example');

    expect(await listPeople(`q=${text}`)).toEqual(['Bo Lovelace']);
  });

  it('filters to suspended accounts', async () => {
    await suspend(ada);

    expect(await listPeople('show=suspended')).toEqual(['Ada']);
  });

  it('keeps the filter in the search form', async () => {
    const page = await server.operatorBrowser.get(
      '/operator/people?show=suspended',
    );

    expect(page.formWith('Find').values.show).toBe('suspended');
  });

  it('keeps the search in the filter links', async () => {
    const { html } = await server.operatorBrowser.get('/operator/people?q=ada');

    expect(
      html.querySelector('[aria-label=Show] a:last-child').getAttribute('href'),
    ).toBe('/operator/people?show=suspended&q=ada');
  });
});
