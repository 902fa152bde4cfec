import { randomUUID } from 'node:crypto';
import { API_ROOT, hasBody, PATH_PARAMETER } from '@knotyard/contract/endpoint';
import { endpoints } from '@knotyard/contract/endpoints';
import { siteMap } from '../../../website/siteMap';
import { browseConfirmedAs, openBrowser } from '../../support/website';

// A union is tested through its first option.
const getFieldNames = schema =>
  Object.keys(schema.shape ?? schema.options[0].shape);

const fromEndpoint = endpoint => ({
  name: `${endpoint.method} ${API_ROOT}${endpoint.path}`,
  isApi: true,
  method: endpoint.method,
  path: API_ROOT + endpoint.path,
  access: endpoint.access,
  fieldNames: getFieldNames(endpoint.input),
});

const fromWebsiteRoute = ({ method, path, access, fields = {} }) => {
  const template = path.replace(':id', '{id}');
  return {
    name: `${method} ${template}`,
    isApi: false,
    method,
    path: template,
    access,
    fieldNames: [
      ...(path.includes(':id') ? ['id'] : []),
      ...Object.keys(fields),
    ],
  };
};

/** Every API endpoint, website page and website form, in one format. */
export const routes = [
  ...Object.values(endpoints).map(fromEndpoint),
  ...siteMap.map(fromWebsiteRoute),
];

// The site map does not declare query parameters. Cursors are omitted: an invalid
// one fails the page before it reads the rest, and the API tests cover their parser.
export const PAGE_QUERY_PARAMETERS = [
  'q',
  'show',
  'sort',
  'date',
  'next',
  'token',
  'ticket',
  'product',
  'state',
  'code',
];

export const findRoute = name => routes.find(route => route.name === name);

export const isRead = ({ method }) => method === 'GET';
export const isWrite = route => !isRead(route);
export const isPage = route => !route.isApi && isRead(route);
export const isForm = route => !route.isApi && isWrite(route);
export const isPublic = ({ access }) => ['public', 'optional'].includes(access);
export const isPrivate = route => !isPublic(route);

/** API and website credentials for `user`, or for a visitor if undefined. */
export const createClient = async (server, user?) => {
  const browser = user
    ? await browseConfirmedAs(server, user)
    : openBrowser(server);
  const { html } = await browser.get(user ? '/settings/profile' : '/signin');
  return {
    agent: browser.agent,
    csrfToken: html.querySelector('[name=_csrf]').getAttribute('value'),
    bearerToken: user?.token,
  };
};

const toText = value =>
  typeof value === 'string' ? value : JSON.stringify(value);

/** An array repeats its key, and undefined omits it. */
const toUrlEncoded = fields => {
  const pairs = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [value].flat().map(item => [key, toText(item)]));
  return String(new URLSearchParams(pairs));
};

/** An authenticated request with no body, its path filled in from `input`. */
export const createRequest = (client, route, input) => {
  const path = route.path.replace(PATH_PARAMETER, (_, name) =>
    encodeURIComponent(String(toText(input[name])).toWellFormed()),
  );
  const request = client.agent[route.method.toLowerCase()](path);
  return route.isApi && client.bearerToken
    ? request.auth(client.bearerToken, { type: 'bearer' })
    : request;
};

/** `input.query` goes in the query string, even for a route that has a body. */
export const sendRequest = (client, route, { query, ...input }) => {
  const request = createRequest(client, route, input);
  if (!hasBody(route)) {
    return request
      .query(toUrlEncoded({ ...query, ...input }))
      .set('Cache-Control', 'no-cache');
  }
  if (route.isApi) {
    return request.send(input);
  }
  const form = { _csrf: client.csrfToken, _nonce: randomUUID(), ...input };
  return request
    .query({ ...query })
    .type('form')
    .send(toUrlEncoded(form));
};
