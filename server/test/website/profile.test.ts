import sharp from 'sharp';
import { serverForEachTest } from '../support/server';
import { browseAs, createPng } from '../support/website';

const server = serverForEachTest();

let ada, browser;
beforeEach(async () => {
  ada = await server.member('Ada');
  browser = await browseAs(server, ada);
});

const saveProfile = fields =>
  browser.submit('/settings/profile', 'Save profile', fields);
const getProfile = () => ada.api.getMe({});

test('normalizes the name and the handle', async () => {
  await saveProfile({ displayName: ' Ada   Okafor ', handle: ' @Ada-O ' });
  expect(await getProfile()).toMatchObject({
    displayName: 'Ada Okafor',
    handle: 'ada-o',
  });
});

test('reports a taken handle, and keeps the name that was typed', async () => {
  await server.member('Bo Strand');

  const page = await saveProfile({ displayName: 'Ada O', handle: 'bo-strand' });

  expect(page.faults).toEqual({ handle: 'That handle is taken.' });
  expect(page.formWith('Save profile').values.displayName).toBe('Ada O');
});

test('fills a picture’s transparent pixels with white', async () => {
  const avatar = await sharp(await createPng())
    .ensureAlpha(0)
    .toBuffer();
  await saveProfile({ avatar });

  const { body } = await browser.agent.get(
    new URL((await getProfile()).avatarUrl).pathname,
  );

  expect(new Set(await sharp(body).raw().toBuffer())).toEqual(new Set([255]));
});

describe('an uploaded picture', () => {
  beforeEach(async () => saveProfile({ avatar: await createPng() }));

  test('survives a save without a file', async () => {
    await saveProfile({ displayName: 'Ada O' });
    expect((await getProfile()).avatarUrl).toMatch(/\.webp$/);
  });

  test('survives an upload that is not an image', async () => {
    const { faults } = await saveProfile({ avatar: Buffer.from('Plain text') });
    expect(faults.avatar).toMatch(/^Choose a PNG, JPEG or WebP/);
    expect((await getProfile()).avatarUrl).toMatch(/\.webp$/);
  });

  test('can be removed', async () => {
    await saveProfile({ dropPicture: 'on' });
    expect((await getProfile()).avatarUrl).toBeNull();
  });
});
