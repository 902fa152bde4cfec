import sharp from 'sharp';
import { isOperator, updateProfile } from '../services/accounts/profile';
import { askForCode, signInWith } from './support/accounts';
import { createApiClient } from './support/apiClient';
import { serverForEachTest } from './support/server';

const server = serverForEachTest(() => ({
  OPERATOR_EMAILS: 'Ada@Example.com',
}));

it('lets a newcomer choose a name and handle, as people type them', async () => {
  const { token } = await signInWith(
    server,
    askForCode(server, 'new@example.com'),
  );

  const user = await createApiClient(server.url, token).updateProfile({
    displayName: ' Ada   Lovelace ',
    handle: ' @Ada_L ',
  });

  expect(user).toMatchObject({
    displayName: 'Ada Lovelace',
    handle: 'ada_l',
    profileChosen: true,
  });
});

it.each([
  ['ADA', 409],
  ['a', 400],
  ['ada lovelace', 400],
])('refuses the handle %j with %i', async (handle, status) => {
  await server.member('Ada');
  const bo = await server.member('Bo');

  await expect(
    bo.api.updateProfile({ displayName: 'Bo', handle }),
  ).rejects.toMatchObject({ status, field: 'handle' });
});

it('keeps a picture until it is removed', async () => {
  const ada = await server.member('Ada');
  const names = { displayName: 'Ada', handle: 'ada' };
  const avatar = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();

  await updateProfile(server.context, ada.id, { ...names, avatar });
  const { avatarUrl } = await ada.api.updateProfile(names);
  expect((await fetch(avatarUrl)).status).toBe(200);

  await updateProfile(server.context, ada.id, { ...names, avatar: null });
  expect((await ada.api.getMe()).avatarUrl).toBeNull();
  expect((await fetch(avatarUrl)).status).toBe(404);
});

it.each([
  ['ada@example.com', true],
  ['bo@example.com', false],
  [null, false],
])('knows whether %s is an operator', (email, expected) => {
  expect(isOperator(server.context, { email })).toBe(expected);
});
