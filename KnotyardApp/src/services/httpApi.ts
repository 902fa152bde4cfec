import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { type Endpoint, toRequest } from '@knotyard/contract/endpoint';
import { endpoints } from '@knotyard/contract/endpoints';
import { errorAnswer } from '@knotyard/contract/errors';
import type { Api } from './api';
import { ApiError } from './apiError';

const TIMEOUT_MS = 10_000;

// A proxy or a captive portal may answer 200 with a web page.
const isAnswer = ({ status, data }: AxiosResponse): boolean =>
  status === 204 || (status < 300 && typeof data === 'object');

const toRefusal = ({ status, data, headers }: AxiosResponse): ApiError => {
  const answer = errorAnswer.safeParse(data).data;
  return new ApiError(answer?.code ?? 'unreadable', {
    status,
    sentence: answer?.error,
    field: answer?.field,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  });
};

export const createHttpApi = (serverUrl: string): Api => {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  return {
    call: async (name, input, { token, signal, fresh } = {}) => {
      const endpoint: Endpoint = endpoints[name];
      const { method, path, query, body } = toRequest(endpoint, input);
      const sendsToken = token && endpoint.access !== 'public';

      const response = await http
        .request({
          method,
          url: path,
          params: query,
          data: body,
          signal,
          headers: {
            ...(sendsToken && { Authorization: `Bearer ${token}` }),
            ...(fresh && { 'Cache-Control': 'no-cache' }),
          },
        })
        .catch(({ code }: AxiosError) => {
          throw new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
        });

      if (!isAnswer(response)) {
        throw toRefusal(response);
      }
      return response.status === 204 ? undefined : response.data;
    },
  };
};
