import { screen } from '@testing-library/react-native';
import { type EndpointName, endpoints } from '@knotyard/contract/endpoints';
import { aNotification, notificationPage } from '../../test/fixtures/alerts';
import { ada, page } from '../../test/fixtures/basics';
import { postloom } from '../../test/fixtures/discover';
import {
  aConversation,
  aDashboard,
  anInbox,
  blockOfNoor,
} from '../../test/fixtures/inbox';
import { harborhost } from '../../test/fixtures/stacks';
import { createPhone } from '../../test/phone';
import { renderApp, settle } from '../../test/renderApp';
import { stackPaths, tabPaths } from '../../test/screenPaths';
import { tap } from '../../test/tap';
import { errors } from '../config/strings/common';

const PATHS = [...tabPaths, ...stackPaths].map(({ path }) => path);

// Search results are cached in memory only.
const PERSISTED_PATHS = PATHS.filter(path => !path.startsWith('/search/'));

// Lists that a tab selects within a route.
const SEGMENTS = [
  ['Rankings', '/'],
  ['Articles', '/community'],
  ['Shipping now', '/community'],
  ['Milestones', '/community'],
  ['Leaderboards', '/community'],
  ['Jobs', '/directory'],
];

// No list is empty, because a row that fetches on mount is a waterfall too.
const createPopulatedPhone = () =>
  createPhone({
    listBlocks: page([blockOfNoor]),
    listConversations: anInbox(aConversation()),
    listMyListings: page([aDashboard()]),
    listNotifications: notificationPage(aNotification()),
    searchTools: page([harborhost]),
  });

const openPath = (path, phone = createPopulatedPhone()) =>
  renderApp({ path, phone, signedInAs: ada });

const holdResponses = api => {
  const releases = (Object.keys(endpoints) as EndpointName[]).map(api.delay);
  return async () => {
    releases.forEach(release => release());
    await settle();
  };
};

const getDistinctReads = api =>
  new Set(
    api.calls
      .filter(({ name }) => endpoints[name].method === 'GET')
      .map(({ name, input }) => `${name} ${JSON.stringify(input)}`),
  );

const getTextContent = node =>
  typeof node === 'string' ? node : node.children.map(getTextContent).join('');

const getVisibleText = () => screen.getAllByText(/./).map(getTextContent);

const expectLoaded = () => {
  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(screen.queryByText(errors.goneTitle)).toBeNull();
  expect(screen.queryByText('Try again')).toBeNull();
};

describe('with an empty cache', () => {
  test.each(PATHS)('%s loads in one round trip', async path => {
    const phone = createPopulatedPhone();
    const releaseResponses = holdResponses(phone.api);
    const { api } = await openPath(path, phone);
    const readsBeforeAnyResponse = getDistinctReads(api);

    await releaseResponses();

    expect(getDistinctReads(api)).toEqual(readsBeforeAnyResponse);
    expectLoaded();
  });

  test.each(SEGMENTS)('%s loads in one round trip', async (label, path) => {
    const { api } = await openPath(path);
    const releaseResponses = holdResponses(api);
    await tap(label, 'tab');
    const readsBeforeAnyResponse = getDistinctReads(api);

    await releaseResponses();

    expect(getDistinctReads(api)).toEqual(readsBeforeAnyResponse);
    expectLoaded();
  });
});

describe('after a restart, before any response arrives', () => {
  test.each(PERSISTED_PATHS)('%s shows its full content', async path => {
    const { api, restart } = await openPath(path);
    const expectedText = getVisibleText();
    holdResponses(api);

    await restart();

    expect(getVisibleText()).toEqual(expectedText);
    expectLoaded();
  });

  test.each(SEGMENTS)('%s shows its full content', async (label, path) => {
    const { api, restart } = await openPath(path);
    await tap(label, 'tab');
    const expectedText = getVisibleText();
    holdResponses(api);

    await restart();
    await tap(label, 'tab');

    expect(getVisibleText()).toEqual(expectedText);
    expectLoaded();
  });
});

test('a repeated search shows its results before any response arrives', async () => {
  const { api, user } = await openPath('/search');
  const results = {
    products: [postloom],
    tools: [],
    founders: [],
    threads: [],
  };
  api.answer('search', results);
  const searchField = screen.getByRole('searchbox');
  await user.type(searchField, 'mail', { submitEditing: true });
  await settle();
  await user.clear(searchField);
  holdResponses(api);

  await user.type(searchField, 'mail', { submitEditing: true });

  expect(screen.getByText(postloom.name)).toBeOnTheScreen();
});
