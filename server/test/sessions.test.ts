import fc from 'fast-check';
import { nameDevice } from '../services/accounts/client';
import { isConfirmed } from '../services/accounts/confirmation';
import {
  listSignedInDevices,
  signOutDevice,
  signOutEverywhere,
} from '../services/accounts/devices';
import { redeemHandoff, toOwnPath } from '../services/accounts/handoffs';
import { findCaller } from '../services/accounts/sessions';
import { askForCode, BROWSER, signInWith } from './support/accounts';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();

const PATH = '/products/7/edit?from=app#logo';

let ada;
beforeEach(async () => {
  ada = await server.member('Ada');
});

const isLive = async ({ token }) =>
  Boolean(await findCaller(server.context, token));

const ticketFor = async member => {
  const { url } = await member.api.createHandoff({ path: PATH });
  return url.replace(`${server.url}/handoff?ticket=`, '');
};

const arrive = (ticket, current?) =>
  redeemHandoff(server.context, ticket, BROWSER, current);

describe('a token', () => {
  it('ends at sign-out, leaving the person’s others', async () => {
    const tablet = await signInWith(server, askForCode(server, ada.email));

    await ada.api.signOut();

    await expect(ada.api.getMe()).rejects.toMatchObject({ status: 401 });
    expect(await isLive(tablet)).toBe(true);
  });

  it('ends after thirty idle days', async () => {
    server.clock.advance({ days: 30 });

    expect(await isLive(ada)).toBe(false);
  });

  it('ends after a year, however much it is used', async () => {
    for (let uses = 0; uses < 13; uses++) {
      server.clock.advance({ days: 28 });
      expect(await isLive(ada)).toBe(true);
    }
    server.clock.advance({ days: 1 });

    expect(await isLive(ada)).toBe(false);
  });

  it('is no good while its user is suspended', async () => {
    await server.sql('update users set suspended_at = now()');

    expect(await isLive(ada)).toBe(false);
  });
});

describe('a hand-off link', () => {
  it('signs a browser in at its path, once, without confirming it', async () => {
    const ticket = await ticketFor(ada);

    const { path, token } = await arrive(ticket);
    const caller = await findCaller(server.context, token);

    expect([path, caller.userId]).toEqual([PATH, ada.id]);
    expect(await isConfirmed(server.context, caller)).toBe(false);
    await expect(arrive(ticket)).rejects.toMatchObject({ code: 'expired' });
  });

  it('lapses after a minute', async () => {
    const ticket = await ticketFor(ada);
    server.clock.advance({ seconds: 60 });

    await expect(arrive(ticket)).rejects.toMatchObject({ code: 'expired' });
  });

  it('ends with the token that it came from', async () => {
    const browser = await arrive(await ticketFor(ada));

    await ada.api.signOut();

    expect(await isLive(browser)).toBe(false);
  });

  it('adds no session to a browser that is signed in as the same person', async () => {
    expect(await arrive(await ticketFor(ada), ada.caller)).toEqual({
      outcome: 'alreadySignedIn',
      path: PATH,
    });
  });

  it('asks before replacing someone else', async () => {
    const bo = await server.member('Bo');

    const asked = await arrive(await ticketFor(ada), bo.caller);

    expect(asked).toMatchObject({
      outcome: 'someoneElse',
      arriving: { handle: 'ada' },
    });
    expect(await isLive(bo)).toBe(true);
    expect(await arrive(asked.ticket)).toMatchObject({
      outcome: 'signedIn',
      path: PATH,
    });
  });

  it.each([
    'https://elsewhere.example',
    '//elsewhere.example',
    '/\\elsewhere.example',
    '/\t/elsewhere.example',
    '/.//elsewhere.example',
    '//',
    'products/new',
  ])('can’t lead to %j', async path => {
    await expect(ada.api.createHandoff({ path })).rejects.toMatchObject({
      status: 400,
      field: 'path',
    });
  });

  it('stays on our website, whatever the path', () => {
    const part = fc.constantFrom(
      '/',
      '\\',
      '.',
      '..',
      '%2e',
      '\t',
      '\n',
      '@',
      ':',
      'a',
    );
    fc.assert(
      fc.property(fc.array(part), parts => {
        const path = toOwnPath(server.context, `/${parts.join('')}`) ?? '/';
        expect(new URL(path, server.url).origin).toBe(server.url);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('signed-in devices', () => {
  it.each([
    [
      'app',
      'Knotyard/1 CFNetwork/1494.0.7 Darwin/23.4.0',
      'Knotyard app on iOS',
    ],
    ['app', 'okhttp/4.12.0', 'Knotyard app on Android'],
    ['website', BROWSER.userAgent, 'Firefox on Linux'],
    ['website', '', 'A browser'],
  ])('have readable names: %s, %j', (kind, userAgent, name) => {
    expect(nameDevice({ kind, userAgent })).toBe(name);
  });

  it('are listed to their owner, who alone can end one', async () => {
    const bo = await server.member('Bo');
    const browser = await arrive(await ticketFor(ada));

    const devices = await listSignedInDevices(server.context, ada.caller);
    expect(devices).toMatchObject([
      { isCurrent: true },
      { isCurrent: false, isFromApp: true, name: 'Firefox on Linux' },
    ]);

    await signOutDevice(server.context, bo.caller, devices[1].sessionId);
    expect(await isLive(browser)).toBe(true);
    await signOutDevice(server.context, ada.caller, devices[1].sessionId);
    expect([await isLive(browser), await isLive(ada)]).toEqual([false, true]);
  });

  it('can all be ended at once', async () => {
    const bo = await server.member('Bo');
    const tablet = await signInWith(server, askForCode(server, ada.email));

    await signOutEverywhere(server.context, ada.id);

    expect(await Promise.all([ada, tablet, bo].map(isLive))).toEqual([
      false,
      false,
      true,
    ]);
  });
});

it('sweeps away what has lapsed, and nothing else', async () => {
  await askForCode(server, ada.email);
  await ticketFor(ada);
  server.clock.advance({ days: 30 });
  const bo = await server.member('Bo');
  await askForCode(server, bo.email);
  await ticketFor(bo);
  server.clock.advance({ minutes: 1 });
  await server.sql('update rate_limits set expire = 1');
  await ticketFor(bo);

  await server.runJobs();

  for (const table of ['attempts', 'tickets', 'sessions', 'rate_limits']) {
    const { length } = await server.sql(`select from ${table}`);
    expect([table, length]).toEqual([table, 1]);
  }
  expect(await isLive(bo)).toBe(true);
});

it('gives each caller in a batch of lookups their own session', async () => {
  const bo = await server.member('Bo');
  const callers = await Promise.all(
    [ada.token, 'unknown', bo.token].map(token =>
      findCaller(server.context, token),
    ),
  );

  expect(callers.map(caller => caller?.userId)).toEqual([
    ada.id,
    undefined,
    bo.id,
  ]);
});
