import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ada } from './fixtures/basics';
import { renderApp } from './renderApp';
import { tap } from './tap';

const getMaxFontScale = text =>
  screen.getByText(text).props.maxFontSizeMultiplier;

beforeAll(() =>
  Dimensions.set({
    window: { width: 320, height: 568, scale: 2, fontScale: 2 },
  }),
);

test('text in a header has a limited font scale', async () => {
  await renderApp({ path: '/me', signedInAs: ada });

  expect(getMaxFontScale('@ada')).toBe(1.4);
});

test('text in scrolling content has no font scale limit', async () => {
  await renderApp({ path: '/me', signedInAs: ada });

  expect(getMaxFontScale('My public page')).toBeUndefined();
});

test('a sheet opened from a header does not inherit its limit', async () => {
  await renderApp({ path: '/threads/31', signedInAs: ada });

  await tap('More options for How do you price an API?');
  await tap('Report thread', 'menuitem');

  expect(getMaxFontScale('Spam')).toBeUndefined();
});

test('a thread card shows its details with the title, not beside the handle', async () => {
  await renderApp({ path: '/community' });

  expect(screen.getByRole('button', { name: /^Question/ })).toHaveTextContent(
    /1 reply · 2 h ago$/,
  );
});

test('a reply shows its upvote button after its text', async () => {
  await renderApp({ path: '/threads/31' });

  expect(screen.root).toHaveTextContent(/just nowBy call, with a cap\.\D*10/);
});

test('the MRR ranking abbreviates its amounts', async () => {
  await renderApp();

  await tap('Rankings', 'tab');

  expect(screen.getByRole('button', { name: /Postloom/ })).toHaveTextContent(
    /\$12\.4KVerified$/,
  );
});
