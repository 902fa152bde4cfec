import { billingEndpoint } from '@knotyard/contract/api/billing';
import {
  type Access,
  API_ROOT,
  type Endpoint,
  hasBody,
} from '@knotyard/contract/endpoint';
import { endpoints } from '@knotyard/contract/endpoints';
import { errorAnswer } from '@knotyard/contract/errors';
import cors from 'cors';
import { Router } from 'express';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

type Operation = ZodOpenApiOperationObject;

const SECURITY_BY_ACCESS: Record<Access, Operation['security']> = {
  public: [],
  private: [{ bearerToken: [] }],
  optional: [{}, { bearerToken: [] }],
};

const describeJson = (schema: z.ZodType): ZodOpenApiContentObject => ({
  'application/json': { schema },
});

const describeResponses = (schema: z.ZodType): ZodOpenApiResponsesObject => ({
  ...(schema instanceof z.ZodVoid
    ? { 204: { description: 'Success' } }
    : { 200: { description: 'Success', content: describeJson(schema) } }),
  default: { description: 'Error', content: describeJson(errorAnswer) },
});

const describeBody = (schema: z.ZodType): Operation['requestBody'] => ({
  required: true,
  content: describeJson(schema),
});

const describeRequest = (endpoint: Endpoint): Partial<Operation> => {
  // A union has no fields of its own, so all of it is the body.
  if (!(endpoint.input instanceof z.ZodObject)) {
    return { requestBody: describeBody(endpoint.input) };
  }

  const pathFields: Record<string, z.ZodType> = {};
  const otherFields: Record<string, z.ZodType> = {};
  for (const [name, schema] of Object.entries(endpoint.input.shape)) {
    if (endpoint.path.includes(`{${name}}`)) {
      pathFields[name] = schema;
    } else {
      otherFields[name] = schema;
    }
  }

  const path = z.object(pathFields);
  const other = z.object(otherFields);
  return hasBody(endpoint)
    ? { requestParams: { path }, requestBody: describeBody(other) }
    : { requestParams: { path, query: other } };
};

const describeEndpoint = (name: string, endpoint: Endpoint): Operation => ({
  operationId: name,
  summary: endpoint.summary,
  security: SECURITY_BY_ACCESS[endpoint.access],
  ...describeRequest(endpoint),
  responses: describeResponses(endpoint.answer),
});

const billingOperation: Operation = {
  operationId: 'sendBillingEvent',
  summary: billingEndpoint.summary,
  security: [],
  requestParams: {
    path: z.object({ sourceId: z.string() }),
    header: billingEndpoint.headers,
  },
  requestBody: describeBody(billingEndpoint.body),
  responses: describeResponses(billingEndpoint.answer),
};

const describePaths = (): ZodOpenApiPathsObject => {
  const paths: ZodOpenApiPathsObject = {
    [billingEndpoint.path]: { post: billingOperation },
  };
  for (const [name, endpoint] of Object.entries(endpoints)) {
    paths[endpoint.path] = {
      ...paths[endpoint.path],
      [endpoint.method.toLowerCase()]: describeEndpoint(name, endpoint),
    };
  }
  return paths;
};

const createOpenApiDocument = (publicUrl: string): object =>
  createDocument({
    openapi: '3.1.0',
    info: { title: 'Knotyard API', version: '1' },
    servers: [{ url: publicUrl + API_ROOT }],
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    },
    paths: describePaths(),
  });

export const createOpenApiRouter = (publicUrl: string): Router => {
  // Generated on the first request, to keep it out of the start-up time.
  let document: object | undefined;
  return Router().get('/', cors(), (_request, response) => {
    document ??= createOpenApiDocument(publicUrl);
    response.json(document);
  });
};
