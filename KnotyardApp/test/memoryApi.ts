import type {
  AnswerOf,
  EndpointName,
  InputOf,
} from '@knotyard/contract/endpoints';
import { ERROR_STATUS, type ErrorCode } from '@knotyard/contract/errors';
import type { Api, CallOptions } from '../src/services/api';
import { ApiError, type FailureCode } from '../src/services/apiError';

type Answer<Name extends EndpointName> =
  | AnswerOf<Name>
  | ((
      input: InputOf<Name>,
      options: CallOptions,
    ) => AnswerOf<Name> | Promise<AnswerOf<Name>>);

export type Answers = { [Name in EndpointName]?: Answer<Name> };

interface RecordedCall extends Omit<CallOptions, 'signal'> {
  name: EndpointName;
  input: object;
}

interface MemoryApi extends Api {
  calls: RecordedCall[];
  /** The input of each call to one endpoint, in order. */
  inputsTo(name: EndpointName): object[];
  answer<Name extends EndpointName>(name: Name, answer: Answer<Name>): void;
  /** `signed_out` is a 401, `forbidden` a 403 and `conflict` a 409. */
  fail(name: EndpointName, ...failure: Parameters<typeof failing>): void;
  /** Holds back an endpoint's answers until the returned function is called. */
  delay(name: EndpointName): () => void;
}

export const failing =
  (code: FailureCode, details?: ApiError['details']) => (): never => {
    const status = ERROR_STATUS[code as ErrorCode];
    throw new ApiError(code, { status, ...details });
  };

export const createMemoryApi = (fixtures: Answers): MemoryApi => {
  const answers: Partial<Record<EndpointName, unknown>> = { ...fixtures };
  const delays = new Map<EndpointName, Promise<void>>();
  const calls: RecordedCall[] = [];

  return {
    calls,
    call: async (name, input, options = {}) => {
      calls.push({ name, input, token: options.token, fresh: options.fresh });
      const answer: unknown =
        name in answers ? answers[name] : failing('not_found');
      try {
        return typeof answer === 'function'
          ? await answer(input, options)
          : answer;
      } finally {
        await delays.get(name);
      }
    },
    inputsTo: name =>
      calls.filter(call => call.name === name).map(call => call.input),
    answer: (name, answer) => {
      answers[name] = answer;
    },
    fail: (name, ...failure) => {
      answers[name] = failing(...failure);
    },
    delay: name => {
      let release: () => void;
      delays.set(
        name,
        new Promise(resolve => {
          release = resolve;
        }),
      );
      return () => release();
    },
  };
};
