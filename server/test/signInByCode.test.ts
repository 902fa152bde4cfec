import { barCredentials, unbarCredentials } from '../services/accounts/bars';
import { RATE_LIMITS } from '../services/rateLimits';
import { askForCode, signInWith, withWrongCode } from './support/accounts';
import { createApiClient } from './support/apiClient';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();
const ADA = 'ada@example.com';

const outcomeOf = proof =>
  server.visitor.signIn(proof).then(
    () => 'signed in',
    ({ code }) => code,
  );

const atOnce = async (times, proof) =>
  (
    await Promise.all(Array.from({ length: times }, () => outcomeOf(proof)))
  ).sort();

it('makes an account whose name and handle tell nothing of the address', async () => {
  const { token, user } = await signInWith(
    server,
    askForCode(server, 'lovelace@example.com'),
  );

  expect(user).toMatchObject({
    email: 'lovelace@example.com',
    role: 'founder',
    knots: 0,
    profileChosen: false,
  });
  expect(user.handle + user.displayName).not.toMatch(/lovelace/i);
  expect(await createApiClient(server.url, token).getMe()).toEqual(user);
});

it('puts the code in the subject, the text and the page of the mail', async () => {
  const { code } = await askForCode(server, ADA);

  expect(server.mail.sent).toEqual([
    {
      to: ADA,
      subject: `${code} is your Knotyard code`,
      text: expect.stringContaining(code),
      html: expect.stringContaining(`>${code}<`),
    },
  ]);
});

it('minds neither spaces in a code nor the case of an address', async () => {
  const ada = await server.member('Ada');
  const { attempt, code } = await askForCode(server, ' Ada@Example.com ');

  const { user } = await server.visitor.signIn({
    attempt,
    email: 'ADA@example.COM',
    code: ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  });

  expect(user.id).toBe(ada.id);
});

it('takes a code once, even when it is sent several times at once', async () => {
  expect(await atOnce(3, await askForCode(server, ADA))).toEqual([
    'expired',
    'expired',
    'signed in',
  ]);
});

it('makes one account of two first sign-ins at once', async () => {
  const proofs = [await askForCode(server, ADA), await askForCode(server, ADA)];

  const [first, second] = await Promise.all(proofs.map(server.visitor.signIn));

  expect(first.user.id).toBe(second.user.id);
});

it('takes a code for ten minutes', async () => {
  const early = await askForCode(server, ADA);
  const late = await askForCode(server, ADA);

  server.clock.advance({ minutes: 9, seconds: 59 });
  expect(await outcomeOf(early)).toBe('signed in');
  server.clock.advance({ seconds: 1 });
  expect(await outcomeOf(late)).toBe('expired');
});

it('takes a code only for the attempt and address that asked for it', async () => {
  const proof = await askForCode(server, ADA);

  expect(await outcomeOf({ ...proof, email: 'bo@example.com' })).toBe(
    'expired',
  );
  expect(await outcomeOf({ ...proof, attempt: 'another' })).toBe('expired');
  expect(await outcomeOf(proof)).toBe('signed in');
});

it('answers a wrong code with 400, and takes the right one on the fifth try', async () => {
  const proof = await askForCode(server, ADA);
  await atOnce(3, withWrongCode(proof));

  await expect(
    server.visitor.signIn(withWrongCode(proof)),
  ).rejects.toMatchObject({
    status: 400,
    code: 'wrong_code',
    field: 'code',
  });
  expect(await outcomeOf(proof)).toBe('signed in');
});

it('allows no sixth try, however many come at once', async () => {
  const proof = await askForCode(server, ADA);

  const outcomes = await atOnce(12, withWrongCode(proof));

  expect(outcomes.filter(outcome => outcome === 'wrong_code')).toHaveLength(5);
  expect(await outcomeOf(proof)).toBe('expired');
});

it('caps an address’s wrong codes across attempts, until they lapse', async () => {
  for (let round = 0; round < 4; round++) {
    await atOnce(5, withWrongCode(await askForCode(server, ADA)));
    server.clock.advance({ hours: 1 });
  }
  await server.runJobs();

  await expect(
    signInWith(server, askForCode(server, ADA)),
  ).rejects.toMatchObject({
    status: 429,
    headers: { 'retry-after': '7200' },
  });
  expect(await outcomeOf(await askForCode(server, 'bo@example.com'))).toBe(
    'signed in',
  );
  server.clock.advance({ hours: 2 });
  expect(await outcomeOf(await askForCode(server, ADA))).toBe('signed in');
});

it('mails one address only so many codes', async () => {
  const { points } = RATE_LIMITS.codesForEmail;
  for (let sent = 0; sent < points; sent++) {
    await askForCode(server, ADA);
  }

  await expect(askForCode(server, ADA)).rejects.toMatchObject({ status: 429 });
  expect(server.mail.sent).toHaveLength(points);
});

it('says so when the mail server refuses the code, and can send it again', async () => {
  server.mail.refusing = true;
  await expect(askForCode(server, ADA)).rejects.toMatchObject({
    status: 502,
    code: 'mail_refused',
  });

  server.mail.refusing = false;
  expect(await outcomeOf(await askForCode(server, ADA))).toBe('signed in');
});

it('stores and logs no attempt, code or token', async () => {
  const proof = await askForCode(server, ADA);
  const { token } = await server.visitor.signIn(proof);

  const kept = JSON.stringify([
    await server.sql('select * from attempts'),
    await server.sql('select * from sessions'),
    server.logs.map(({ msg }) => msg),
  ]);

  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  for (const secret of [proof.attempt, proof.code, token, ADA]) {
    expect(kept).not.toContain(secret);
  }
});

it.each([
  [{ attempt: 'a', email: ADA, code: '12345' }, 'code', /six-digit/],
  [{ attempt: 'a', email: ADA }, 'code', /six-digit/],
  [{ attempt: 'a', email: 'ada', code: '123456' }, 'email', /email address/],
  [{ email: ADA, code: '123456' }, 'attempt', /Fill this in/],
  [{ attempt: 'a', provider: 'gangway' }, 'token', /Fill this in/],
])('names the field at fault in %j', async (input, field, error) => {
  await expect(server.visitor.signIn(input)).rejects.toMatchObject({
    status: 400,
    field,
    error: expect.stringMatching(error),
  });
});

describe('someone who may not sign in', () => {
  const findAda = async () =>
    server.context.db.models.User.findByPk((await server.member('Ada')).id);

  it.each([
    ['suspended', user => user.update({ suspendedAt: new Date() })],
    [
      'barred and deleted',
      async user => {
        await barCredentials(server.context, user);
        await user.destroy();
      },
    ],
  ])(
    'is told that they are %s only once the code is proved',
    async (_, shutOut) => {
      await shutOut(await findAda());

      const proof = await askForCode(server, ADA);

      expect(await outcomeOf(withWrongCode(proof))).toBe('wrong_code');
      expect(await outcomeOf(proof)).toBe('suspended');
    },
  );

  it('is let in again when the bar is lifted', async () => {
    const user = await findAda();
    await barCredentials(server.context, user);
    await unbarCredentials(server.context, user);

    expect(await outcomeOf(await askForCode(server, ADA))).toBe('signed in');
  });
});
