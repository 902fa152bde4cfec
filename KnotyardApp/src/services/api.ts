import type {
  AnswerOf,
  EndpointName,
  InputOf,
} from '@knotyard/contract/endpoints';

export interface CallOptions {
  /** Left off the request when the endpoint is public. */
  token?: string;
  signal?: AbortSignal;
  /** Pass every cache between the phone and the database. */
  fresh?: boolean;
}

export interface Api {
  /** Rejects with an `ApiError`. */
  call<Name extends EndpointName>(
    name: Name,
    input: InputOf<Name>,
    options?: CallOptions,
  ): Promise<AnswerOf<Name>>;
}
