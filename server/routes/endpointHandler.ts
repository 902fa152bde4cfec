import { type Endpoint, hasBody } from '@knotyard/contract/endpoint';
import { type EndpointName, endpoints } from '@knotyard/contract/endpoints';
import { millisecondsInDay } from 'date-fns/constants';
import type { Request, RequestHandler } from 'express';
import fastq from 'fastq';
import { identifyCaller } from '../middleware/identifyCaller';
import { enforceMaxDepth } from '../services/bodyLimits';
import type { Context } from '../services/context';
import { notFound, parseInput, Refusal } from '../services/refusal';
import { routes } from '.';
import type { ResponseCache } from './responseCache';
import { encodeJsonBody, sendJsonBody } from './jsonBody';
import type { Call, Route } from './route';

// Per private endpoint. The rest of a burst queues here, not in the connection
// pools, where it would time out and delay every other request.
const MAX_CONCURRENT_CALLS = 64;

type LoadJson = (request: Request) => Promise<string>;

const readInput = (endpoint: Endpoint, request: Request): object => {
  const fields = hasBody(endpoint)
    ? enforceMaxDepth(request.body)
    : request.query;
  try {
    return parseInput(endpoint.input, { ...fields, ...request.params });
  } catch (error) {
    const faults = error instanceof Refusal ? error.details.faults : undefined;
    const isBadPath = Object.keys(request.params).some(name => faults?.[name]);
    throw isBadPath ? notFound('address') : error;
  }
};

const limitConcurrency = (loadJson: LoadJson): LoadJson =>
  fastq.promise(loadJson, MAX_CONCURRENT_CALLS).push;

/** Authenticates, validates, calls the endpoint's route and sends its result. */
export const createEndpointHandler = (
  context: Context,
  cache: ResponseCache,
  name: EndpointName,
): RequestHandler => {
  const endpoint: Endpoint = endpoints[name];
  const { access, method } = endpoint;
  const route = routes[name] as Route<EndpointName>;

  const callRoute: LoadJson = async request => {
    const caller = await identifyCaller(context, access, request);
    const input = readInput(endpoint, request);
    const call = { context, caller, input, request } as Call<EndpointName>;
    const result = await route(call);
    return typeof result === 'string' ? result : (JSON.stringify(result) ?? '');
  };

  if (access === 'public' && method === 'GET') {
    return async (request, response) => {
      const day = Math.floor(context.clock().getTime() / millisecondsInDay);
      const key = `${day} ${request.url}`;
      const loadBody = request.headers['cache-control']?.includes('no-cache')
        ? cache.revalidate
        : cache.get;
      const body = await loadBody(key, () => callRoute(request));
      response.setHeader('Cache-Control', 'public, max-age=0, s-maxage=5');
      sendJsonBody(request, response, body);
    };
  }

  const loadJson =
    access === 'private' ? limitConcurrency(callRoute) : callRoute;
  return async (request, response) => {
    const body = encodeJsonBody(await loadJson(request));
    // So that the caller's next read includes this write.
    if (access === 'private' && method !== 'GET') {
      cache.clear();
    }
    response.setHeader('Cache-Control', 'private, no-store');
    response.status(body.json === '' ? 204 : 200);
    sendJsonBody(request, response, body);
  };
};
