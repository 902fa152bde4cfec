import SwaggerParser from '@apidevtools/swagger-parser';
import { endpoints } from '@knotyard/contract/endpoints';
import request from 'supertest';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();

const fetchDocument = async () =>
  (await request(server.url).get('/openapi.json').expect(200)).body;

it('is a valid OpenAPI 3.1 document', async () => {
  await expect(
    SwaggerParser.validate(await fetchDocument()),
  ).resolves.toMatchObject({ openapi: '3.1.0' });
});

it('has one operation for each endpoint and one for billing events', async () => {
  const { paths } = await fetchDocument();

  const operationIds = Object.values(paths)
    .flatMap(pathItem => Object.values(pathItem))
    .map(operation => operation.operationId);

  expect(operationIds.sort()).toEqual(
    [...Object.keys(endpoints), 'sendBillingEvent'].sort(),
  );
});

it('splits the input of a GET into path and query parameters', async () => {
  const { paths } = await fetchDocument();

  expect(paths['/conversations/{id}/messages'].get.parameters).toMatchObject([
    { in: 'path', name: 'id', required: true },
    { in: 'query', name: 'cursor' },
  ]);
});

it('leaves path parameters out of the request body', async () => {
  const { paths } = await fetchDocument();

  const { content } = paths['/conversations/{id}/messages'].post.requestBody;

  expect(Object.keys(content['application/json'].schema.properties)).toEqual([
    'clientId',
    'body',
  ]);
});

it('requires the bearer token only on private endpoints', async () => {
  const { paths } = await fetchDocument();

  expect(paths['/me/votes'].get.security).toEqual([{ bearerToken: [] }]);
  expect(paths['/launches'].get.security).toEqual([]);
});
