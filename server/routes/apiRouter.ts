import { dayOf } from '@knotyard/contract/calendar';
import {
  type Endpoint,
  hasBody,
  PATH_PARAMETER,
} from '@knotyard/contract/endpoint';
import { type EndpointName, endpoints } from '@knotyard/contract/endpoints';
import cors from 'cors';
import express, { type Request, type RequestHandler, Router } from 'express';
import { createErrorHandler, sendJsonError } from '../middleware/errorHandler';
import { identifyCaller } from '../middleware/identifyCaller';
import { enforceMaxDepth, MAX_JSON_BYTES } from '../services/bodyLimits';
import type { Context } from '../services/context';
import { notFound, parseInput, Refusal } from '../services/refusal';
import { routes } from '.';
import type { AnswerCache } from './answerCache';
import { encodeJsonBody, type JsonBody, sendJsonBody } from './jsonBody';
import type { Call, Route } from './route';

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

const createHandler = (
  context: Context,
  cache: AnswerCache,
  name: EndpointName,
): RequestHandler => {
  const endpoint: Endpoint = endpoints[name];
  const route = routes[name] as Route<EndpointName>;

  const loadBody = async (request: Request): Promise<JsonBody> => {
    const caller = await identifyCaller(context, endpoint.access, request);
    const input = readInput(endpoint, request);
    const call = { context, caller, input, request } as Call<EndpointName>;
    const result = await route(call);
    return encodeJsonBody(
      typeof result === 'string' ? result : (JSON.stringify(result) ?? ''),
    );
  };

  if (endpoint.access === 'public' && endpoint.method === 'GET') {
    return async (request, response) => {
      const key = dayOf(context.clock()) + request.url;
      const body = request.headers['cache-control']?.includes('no-cache')
        ? await loadBody(request)
        : await cache.get(key, () => loadBody(request));
      response.setHeader('Cache-Control', 'public, max-age=0, s-maxage=5');
      sendJsonBody(request, response, body);
    };
  }
  return async (request, response) => {
    const body = await loadBody(request);
    if (endpoint.access === 'private' && endpoint.method !== 'GET') {
      cache.clear();
    }
    response.setHeader('Cache-Control', 'private, no-store');
    response.status(body.identity.length > 0 ? 200 : 204);
    sendJsonBody(request, response, body);
  };
};

export const createApiRouter = (
  context: Context,
  cache: AnswerCache,
): Router => {
  const router = Router();
  // Any origin may call: the API reads a bearer token, and never a cookie.
  router.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 86_400 }));

  const readBody = express.json({ limit: MAX_JSON_BYTES });
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const endpoint: Endpoint = endpoints[name];
    const method = endpoint.method.toLowerCase() as Lowercase<
      Endpoint['method']
    >;
    router[method](
      endpoint.path.replace(PATH_PARAMETER, ':$1'),
      hasBody(endpoint) ? readBody : [],
      createHandler(context, cache, name),
    );
  }

  router.use(() => {
    throw notFound('address');
  });
  router.use(createErrorHandler(context, sendJsonError));
  return router;
};
