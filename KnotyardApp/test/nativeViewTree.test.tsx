// The browser preview tolerates both of these faults; iOS and Android do not.
import { screen } from '@testing-library/react-native';
import { aNotification, notificationPage } from './fixtures/alerts';
import { ada, page } from './fixtures/basics';
import {
  aConversation,
  aDashboard,
  anInbox,
  blockOfNoor,
} from './fixtures/inbox';
import { harborhost } from './fixtures/stacks';
import { renderApp } from './renderApp';
import { stackPaths, tabPaths } from './screenPaths';

const answers = {
  listBlocks: page([blockOfNoor]),
  listConversations: anInbox(aConversation()),
  listMyListings: page([aDashboard()]),
  listNotifications: notificationPage(aNotification()),
  searchTools: page([harborhost]),
};

const findHostViews = (root, predicate) =>
  root.findAll(node => typeof node.type === 'string' && predicate(node));

const isControl = ({ type, props }) =>
  type === 'TextInput' || (type === 'View' && props.onClick !== undefined);

const findTextOutsideText = () =>
  findHostViews(screen.root, view => view.type !== 'Text')
    .flatMap(view => view.children)
    .filter(child => typeof child === 'string');

/** A screen reader treats an `accessible` view as a single element. */
const findUnreachableControls = () =>
  findHostViews(screen.root, view => view.props.accessible)
    .flatMap(container =>
      findHostViews(container, view => view !== container && isControl(view)),
    )
    .map(({ props }) => props.accessibilityLabel ?? props.role);

test.each([...tabPaths, ...stackPaths])(
  '$name has no text outside <Text> and no control inside an accessible view',
  async ({ path }) => {
    await renderApp({ path, signedInAs: ada, answers });

    expect(screen.queryByText('This screen ran into a problem')).toBeNull();
    expect(findHostViews(screen.root, isControl).length).toBeGreaterThan(0);
    expect(findTextOutsideText()).toEqual([]);
    expect(findUnreachableControls()).toEqual([]);
  },
);
