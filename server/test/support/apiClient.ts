import assert from 'node:assert';
import { toRequest } from '@knotyard/contract/endpoint';
import {
  type AnswerOf,
  type EndpointName,
  endpoints,
  type InputOf,
} from '@knotyard/contract/endpoints';
import request from 'supertest';

type ApiClient = {
  [Name in EndpointName]: (input?: InputOf<Name>) => Promise<AnswerOf<Name>>;
};

/** The raw HTTP response to a call, past the server's cache. */
export const send = (url, name, input = {}, token?) => {
  const { method, path, query, body } = toRequest(endpoints[name], input);
  return request(url)
    [method.toLowerCase()](path)
    .set('Cache-Control', 'no-cache')
    .set(token ? { Authorization: `Bearer ${token}` } : {})
    .query(query ?? {})
    .send(body);
};

const call = async (url, name, input, token) => {
  const { ok, status, body, headers } = await send(url, name, input, token);
  if (!ok) {
    const refusal = new Error(`${name}: ${status} ${body.error}`);
    throw Object.assign(refusal, body, { status, headers });
  }
  // Parsing drops unknown fields, so a field outside the contract fails here.
  const answer = status === 204 ? undefined : body;
  assert.deepEqual(answer, endpoints[name].answer.parse(answer));
  return answer;
};

/** Holds every answer to the contract. Rejects with `{ status, code, field }`. */
export const createApiClient = (url, token?) =>
  Object.fromEntries(
    Object.keys(endpoints).map(name => [
      name,
      input => call(url, name, input, token),
    ]),
  ) as ApiClient;
