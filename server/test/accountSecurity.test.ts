import {
  confirmByCode,
  confirmByProvider,
  isConfirmed,
  requestConfirmationCode,
  startProviderConfirmation,
} from '../services/accounts/confirmation';
import {
  changeEmail,
  requestEmailChange,
} from '../services/accounts/emailChange';
import {
  linkProvider,
  listProviderLinks,
  startProviderLink,
  unlinkProvider,
} from '../services/accounts/identities';
import { findCaller } from '../services/accounts/sessions';
import {
  askForCode,
  askProvider,
  BROWSER,
  finishTrip,
  mailedCode,
  providersForEachTest,
  signInWith,
  withWrongCode,
} from './support/accounts';
import { serverForEachTest } from './support/server';

const server = serverForEachTest(providersForEachTest().environment);

const NEW_ADDRESS = 'countess@example.com';

let ada;
beforeEach(async () => {
  ada = await server.member('Ada');
});

const signInAs = username =>
  signInWith(server, askProvider(server, 'gangway', username));

const roundTrip =
  (start, finish) =>
  async ({ caller }, username, provider = 'gangway') => {
    const started = await start(server.context, caller, provider, BROWSER);
    const proof = await finishTrip(started, provider, { username });
    return finish(server.context, caller, proof, BROWSER);
  };
const link = roundTrip(startProviderLink, linkProvider);
const confirmAs = roundTrip(startProviderConfirmation, confirmByProvider);

const askToChange = async ({ caller }, email) => ({
  ...(await requestEmailChange(server.context, caller, { email }, BROWSER)),
  email,
  code: mailedCode(server),
});
const change = ({ caller }, proof) =>
  changeEmail(server.context, caller, proof, BROWSER);

describe('confirmation', () => {
  it('is needed ten minutes after signing in, for each change to the ways in', async () => {
    server.clock.advance({ minutes: 9 });
    const proof = await askToChange(ada, NEW_ADDRESS);
    server.clock.advance({ minutes: 1 });

    for (const attempt of [
      () => askToChange(ada, NEW_ADDRESS),
      () => change(ada, proof),
      () => link(ada, 'ada'),
      () => unlinkProvider(server.context, ada.caller, 'gangway'),
    ]) {
      await expect(attempt()).rejects.toMatchObject({
        code: 'confirmation_needed',
      });
    }
  });

  it('is renewed by a code, on the session that asked alone', async () => {
    const tablet = await signInWith(server, askForCode(server, ada.email));
    server.clock.advance({ hours: 1 });
    const { attempt } = await requestConfirmationCode(
      server.context,
      ada.caller,
      BROWSER,
    );
    const proof = { attempt, code: mailedCode(server, ada.email) };

    await expect(
      confirmByCode(server.context, tablet.caller, proof),
    ).rejects.toMatchObject({ code: 'expired' });
    await confirmByCode(server.context, ada.caller, proof);

    expect(await isConfirmed(server.context, ada.caller)).toBe(true);
    expect(await isConfirmed(server.context, tablet.caller)).toBe(false);
  });

  it('is renewed by the account’s own identity alone', async () => {
    const bo = await signInAs('bo');
    await signInAs('cy');
    server.clock.advance({ hours: 1 });

    await expect(confirmAs(bo, 'cy')).rejects.toMatchObject({
      code: 'provider_refused',
    });
    expect(await isConfirmed(server.context, bo.caller)).toBe(false);
    await confirmAs(bo, 'bo');
    expect(await isConfirmed(server.context, bo.caller)).toBe(true);
  });
});

describe('a provider', () => {
  it('signs in to the account while it is linked', async () => {
    await link(ada, 'ada');
    expect((await signInAs('ada')).user.id).toBe(ada.id);

    await unlinkProvider(server.context, ada.caller, 'gangway');
    expect((await signInAs('ada')).user.id).not.toBe(ada.id);
  });

  it('isn’t taken from another account', async () => {
    const bo = await signInAs('bo');

    await expect(link(ada, 'bo')).rejects.toMatchObject({ code: 'conflict' });
    expect((await signInAs('bo')).user.id).toBe(bo.user.id);
  });

  it('can’t be unlinked when it is the last way in, even two at once', async () => {
    const bo = await signInAs('bo');
    await link(bo, 'bo', 'porthole');

    await Promise.allSettled(
      ['gangway', 'porthole'].map(id =>
        unlinkProvider(server.context, bo.caller, id),
      ),
    );

    const links = await listProviderLinks(server.context, bo.user.id);
    expect(links.filter(({ isLinked }) => isLinked)).toHaveLength(1);
  });
});

describe('an address', () => {
  it('changes only once its code is proved, and the former one is warned', async () => {
    const proof = await askToChange(ada, NEW_ADDRESS);

    await expect(change(ada, withWrongCode(proof))).rejects.toMatchObject({
      code: 'wrong_code',
    });
    expect((await ada.api.getMe()).email).toBe(ada.email);

    await change(ada, proof);
    expect((await ada.api.getMe()).email).toBe(NEW_ADDRESS);
    expect(server.mail.sent.map(({ to }) => to)).toEqual([
      NEW_ADDRESS,
      ada.email,
    ]);
  });

  it('has a code that is no good for signing in', async () => {
    await expect(
      signInWith(server, askToChange(ada, NEW_ADDRESS)),
    ).rejects.toMatchObject({ code: 'expired' });
  });

  it('can be added by someone who came by a provider', async () => {
    const bo = await signInAs('bo');

    await change(bo, await askToChange(bo, NEW_ADDRESS));

    const { user } = await signInWith(server, askForCode(server, NEW_ADDRESS));
    expect(user.id).toBe(bo.user.id);
  });

  it('joins a provider’s newcomer to the account that has it', async () => {
    const newcomer = await signInAs('ada');

    const { joinedToken } = await change(
      newcomer,
      await askToChange(newcomer, ada.email),
    );

    expect((await findCaller(server.context, joinedToken)).userId).toBe(ada.id);
    expect((await signInAs('ada')).user.id).toBe(ada.id);
    expect(await server.sql('select from users')).toHaveLength(1);
  });

  it('joins no account that has an address or a listing to lose', async () => {
    const founder = await signInAs('ada');
    await server.product(founder.user, 'Postloom');

    for (const person of [founder, await server.member('Bo')]) {
      const proof = await askToChange(person, ada.email);
      await expect(change(person, proof)).rejects.toMatchObject({
        code: 'conflict',
      });
    }
    expect(await server.sql('select from users')).toHaveLength(3);
  });
});
