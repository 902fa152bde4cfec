import {
  type Endpoint,
  hasBody,
  PATH_PARAMETER,
} from '@knotyard/contract/endpoint';
import { type EndpointName, endpoints } from '@knotyard/contract/endpoints';
import cors from 'cors';
import express, { Router } from 'express';
import { apiSecurityHeaders } from '../middleware/apiSecurityHeaders';
import { createErrorHandler, sendJsonError } from '../middleware/errorHandler';
import { MAX_JSON_BYTES } from '../services/bodyLimits';
import type { Context } from '../services/context';
import { notFound } from '../services/refusal';
import { BILLING_PATH, serveBilling } from './billing';
import type { ResponseCache } from './responseCache';
import { createEndpointHandler } from './endpointHandler';

const getResourceName = (path: string): string => path.split('/', 2)[1] ?? '';

/** Express tries routes one by one, so each resource has a router of its own. */
const createResourceRouters = (
  context: Context,
  cache: ResponseCache,
): Map<string, Router> => {
  const routers = new Map<string, Router>();
  routers.set(
    getResourceName(BILLING_PATH),
    Router().post(BILLING_PATH, ...serveBilling(context)),
  );
  const readBody = express.json({ limit: MAX_JSON_BYTES });
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const endpoint: Endpoint = endpoints[name];
    const resourceName = getResourceName(endpoint.path);
    const router = routers.get(resourceName) ?? Router();
    routers.set(resourceName, router);
    router[endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>](
      endpoint.path.replace(PATH_PARAMETER, ':$1'),
      hasBody(endpoint) ? readBody : [],
      createEndpointHandler(context, cache, name),
    );
  }
  return routers;
};

export const createApiRouter = (
  context: Context,
  cache: ResponseCache,
): Router => {
  const resourceRouters = createResourceRouters(context, cache);
  const router = Router();
  router.use(apiSecurityHeaders);
  // Any origin may call: the API reads a bearer token, and never a cookie.
  router.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 86_400 }));
  router.use((request, response, next) => {
    const resourceRouter = resourceRouters.get(getResourceName(request.path));
    return resourceRouter ? resourceRouter(request, response, next) : next();
  });
  router.use(() => {
    throw notFound('address');
  });
  router.use(createErrorHandler(context, sendJsonError));
  return router;
};
