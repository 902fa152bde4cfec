import { rankingMetric } from '@knotyard/contract/api/rankings';
import { endpoints } from '@knotyard/contract/endpoints';
import { sharedPaths } from '@knotyard/contract/website';
import { send } from './apiClient';
import { openBrowser } from './website';

const PUBLIC_READS = Object.entries(endpoints).filter(
  ([, { method, access }]) => method === 'GET' && access === 'public',
);

const getIdsByResource = fixture => ({
  products: [fixture.content.product.id, fixture.peerProduct.id],
  threads: [fixture.content.thread.id, fixture.peerThread.id],
  articles: [fixture.content.article.id],
  founders: [fixture.user.id, fixture.peer.id],
  tools: [fixture.toolId],
  // Stack reports hold only aggregates and tool names.
  'stack-reports': [],
});

const getInputs = ({ path }, idsByResource) => {
  const [, resource] = path.split('/');
  if (path.includes('{id}')) {
    return idsByResource[resource].map(id => ({ id }));
  }
  if (resource === 'rankings') {
    return rankingMetric.options.map(metric => ({ metric }));
  }
  // "qq" is the prefix of every value in MARKERS.
  return [resource === 'search' ? { q: 'qq' } : {}];
};

/**
 * Requests every public GET endpoint in the contract, and the public pages, for
 * a `createPopulatedAccount` fixture. Returns the bodies, keyed by request.
 */
export const fetchPublicResponses = async (server, fixture) => {
  const idsByResource = getIdsByResource(fixture);
  const responses = {};
  for (const [name, endpoint] of PUBLIC_READS) {
    for (const input of getInputs(endpoint, idsByResource)) {
      const { status, body } = await send(server.url, name, input);
      if (status !== 200 && status !== 404) {
        throw new Error(`${name} returned ${status}: ${body.error}`);
      }
      responses[`${name} ${JSON.stringify(input)}`] = body;
    }
  }
  const pagePaths = Object.entries(sharedPaths).flatMap(([kind, getPath]) =>
    idsByResource[`${kind}s`].map(getPath),
  );
  for (const path of ['/', ...pagePaths]) {
    const { title, text } = await openBrowser(server).get(path);
    responses[path] = { title, text };
  }
  return responses;
};

/** Returns the keys of the `responses` that contain `text`. */
export const findResponsesWith = (responses, text) =>
  Object.keys(responses).filter(key =>
    JSON.stringify(responses[key]).includes(text),
  );
