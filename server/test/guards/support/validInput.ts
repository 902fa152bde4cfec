import { randomUUID } from 'node:crypto';
import { unsubscribeUrl } from '../../../services/notifications/unsubscribe';
import { askForCode, mailedCode } from '../../support/accounts';
import { TEST_SOURCE } from '../../support/revenue';
import { handoffPath } from '../../support/website';
import { createClient, sendRequest } from './routes';

// The fixture record that `{id}` refers to, by the path segment before it.
const RECORD_BY_SEGMENT = {
  articles: 'article',
  conversations: 'conversation',
  devices: 'session',
  founders: 'owner',
  investors: 'application',
  jobs: 'job',
  listings: 'product',
  notifications: 'notification',
  people: 'owner',
  posts: 'post',
  prices: 'priceChange',
  products: 'product',
  reports: 'report',
  revenue: 'billingAccount',
  'stack-reports': 'stackReport',
  threads: 'thread',
  tools: 'tool',
  updates: 'update',
};

const getRecordId = (route, fixture) => {
  const [, segment] = route.path.match(/([\w-]+)\/\{id\}/);
  const record = fixture[RECORD_BY_SEGMENT[segment]];
  if (!record) {
    throw new Error(`${route.name}: add "${segment}" to RECORD_BY_SEGMENT`);
  }
  return record.id;
};

const getFieldDefaults = ({ context }, fixture) => ({
  applyUrl: 'jobs.example/apply',
  blockedId: fixture.investor.id,
  body: 'A body',
  category: fixture.tool.category,
  checkMaxCents: '50k',
  checkMinCents: '10k',
  clientId: randomUUID(),
  confirmation: 'delete',
  conversationId: fixture.conversation.id,
  currency: 'USD',
  date: '2026-03-14',
  displayName: 'A name',
  email: 'new@example.com',
  handle: 'new-handle',
  installId: randomUUID(),
  kind: 'question',
  launchDate: '2026-08-01',
  launchId: fixture.scheduledLaunch.id,
  location: 'Lisbon',
  metric: 'mrr',
  name: 'A name',
  newPrice: '12',
  note: 'A note',
  noteId: fixture.note.id,
  oldPrice: '10',
  path: '/me',
  payMaxCents: '90k',
  payMinCents: '80k',
  period: 'year',
  platform: 'ios',
  productId: fixture.product.id,
  provider: context.settings.IDENTITY_PROVIDERS[0].id,
  q: 'my',
  reason: 'spam',
  sourceId: TEST_SOURCE.id,
  targetId: fixture.thread.id,
  targetType: 'thread',
  text: 'A text',
  throughId: fixture.message.id,
  title: 'A title',
  to: fixture.investor.id,
  token: 'a-device-token',
  type: 'fund',
  updateId: fixture.update.id,
  websiteUrl: 'new.example',
});

const getQuery = url =>
  Object.fromEntries(new URLSearchParams(url.split('?')[1]));

const getUnsubscribeInput = ({ owner }, { context }) => ({
  query: getQuery(
    unsubscribeUrl(context, { userId: owner.id, kind: 'message' }),
  ),
});

// For the routes where the defaults by field name are not valid.
const ROUTE_OVERRIDES = {
  'POST /api/v1/auth/signin': (_, server) =>
    askForCode(server, 'new@example.com'),
  'POST /api/v1/notifications/read': ({ notification }) => ({
    throughId: notification.id,
  }),
  'PATCH /api/v1/me/notification-prefs/{kind}': () => ({
    kind: 'message',
    push: false,
  }),
  'POST /api/v1/reports': () => ({
    targetType: undefined,
    targetId: undefined,
  }),
  'POST /signin/code': (_, server) => ({ code: mailedCode(server) }),
  'POST /handoff': async ({ investor }, server) =>
    getQuery(await handoffPath(server, investor)),
  'GET /conversations/new': ({ investor, product }) => ({
    to: investor.id,
    product: product.id,
  }),
  'POST /products/{id}/edit': () => ({
    websiteUrl: 'edited.example',
    'pricing.0.name': 'Pro',
    'pricing.0.priceCents': '19',
    'pricing.0.interval': 'month',
    'stack.0.name': 'PostgreSQL',
    'stack.0.since': '2025-01',
    'stack.0.until': '2026-01',
  }),
  'POST /jobs/{id}/edit': ({ job }) => ({ title: job.title }),
  'GET /unsubscribe': getUnsubscribeInput,
  'POST /unsubscribe': getUnsubscribeInput,
  'POST /operator/prices/{id}': ({ priceChange }) => ({
    date: priceChange.date,
  }),
  'POST /operator/bars/lift': ({ owner }) => ({ email: owner.email }),
  'POST /operator/investors/{id}/remove': ({ investorEntry }) => ({
    id: investorEntry.id,
  }),
};

/** Input that `route` accepts from `getAuthorizedUser(route, fixture)`. */
export const buildValidInput = async (server, fixture, route) => {
  const defaults = getFieldDefaults(server, fixture);
  const entries = route.fieldNames.map(name => [
    name,
    name === 'id' ? getRecordId(route, fixture) : defaults[name],
  ]);
  const overrides = await ROUTE_OVERRIDES[route.name]?.(fixture, server);
  return { ...Object.fromEntries(entries), ...overrides };
};

export const getAuthorizedUser = (route, fixture) => {
  if (route.access === 'operator') {
    return fixture.operator;
  }
  return route.path.endsWith('watch') ? fixture.investor : fixture.owner;
};

/** Signs in each authorized user once; returns a client lookup by route. */
export const createAuthorizedClients = async (server, fixture) => {
  const clients = new Map();
  for (const user of [fixture.owner, fixture.investor, fixture.operator]) {
    clients.set(user, await createClient(server, user));
  }
  return route => clients.get(getAuthorizedUser(route, fixture));
};

/** Sends a valid request to each of `routes` in order; returns the responses. */
export const sendValidRequests = async (
  server,
  fixture,
  client,
  routes,
  overrides = {},
) => {
  const responses = [];
  for (const route of routes) {
    const input = await buildValidInput(server, fixture, route);
    const {
      status,
      headers,
      text = '',
    } = await sendRequest(client, route, { ...input, ...overrides });
    responses.push({ route: route.name, status, headers, text });
  }
  expect(responses).not.toHaveLength(0);
  return responses;
};

/** Formats `responses` for a readable assertion failure. */
export const summarizeResponses = responses =>
  responses.map(({ route, status }) => `${route}: ${status}`);
