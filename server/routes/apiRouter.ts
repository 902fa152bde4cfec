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

const serve = (
  context: Context,
  cache: AnswerCache,
  name: EndpointName,
): RequestHandler => {
  const endpoint: Endpoint = endpoints[name];
  const route = routes[name] as Route<EndpointName>;

  const answerTo = async (request: Request): Promise<string> => {
    const caller = await identifyCaller(context, endpoint.access, request);
    const input = readInput(endpoint, request);
    const call = { context, caller, input, request } as Call<EndpointName>;
    const answer = await route(call);
    return typeof answer === 'string' ? answer : (JSON.stringify(answer) ?? '');
  };

  if (endpoint.access === 'public' && endpoint.method === 'GET') {
    return async (request, response) => {
      const key = dayOf(context.clock()) + request.url;
      const answer = request.headers['cache-control']?.includes('no-cache')
        ? await answerTo(request)
        : await cache.get(key, () => answerTo(request));
      response.set('Cache-Control', 'public, max-age=0, s-maxage=5');
      response.type('json').send(answer);
    };
  }
  return async (request, response) => {
    const answer = await answerTo(request);
    if (endpoint.access === 'private' && endpoint.method !== 'GET') {
      cache.clear();
    }
    response.set('Cache-Control', 'private, no-store');
    response
      .status(answer ? 200 : 204)
      .type('json')
      .send(answer);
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
      serve(context, cache, name),
    );
  }

  router.use(() => {
    throw notFound('address');
  });
  router.use(createErrorHandler(context, sendJsonError));
  return router;
};
