import type { z } from 'zod';

export const API_ROOT = '/api/v1';

/**
 * - `public`: sent without a token; a read is the same for everyone.
 * - `private`: needs a token, and is never cached.
 * - `optional`: carries the token when there is one.
 */
export type Access = 'public' | 'private' | 'optional';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `API_ROOT`. Each `{name}` is filled from the input. */
  path: string;
  access: Access;
  summary: string;
  /** Fields that the path doesn't take go in the body, or else the query. */
  input: z.ZodType<object, object>;
  /** `z.void()` is answered with 204. */
  answer: z.ZodType;
}

export type EndpointGroup = Record<string, Endpoint>;

export const PATH_PARAMETER = /\{(\w+)\}/g;

export const hasBody = ({ method }: Endpoint): boolean =>
  method !== 'GET' && method !== 'DELETE';

interface EndpointRequest {
  method: Endpoint['method'];
  path: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

export const toRequest = (
  endpoint: Endpoint,
  input: object,
): EndpointRequest => {
  const fields: Record<string, unknown> = { ...input };
  const path = endpoint.path.replace(PATH_PARAMETER, (_, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  return {
    method: endpoint.method,
    path: API_ROOT + path,
    ...(hasBody(endpoint) ? { body: fields } : { query: fields }),
  };
};
