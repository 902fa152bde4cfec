import type {
  AnswerOf,
  EndpointName,
  Endpoints,
  ValidInputOf,
} from '@knotyard/contract/endpoints';
import type { Request } from 'express';
import type { Caller } from '../services/accounts/sessions';
import type { Context } from '../services/context';
import type { JsonText } from '../services/json';

interface CallerByAccess {
  public: undefined;
  private: Caller;
  optional: Caller | undefined;
}

export interface Call<Name extends EndpointName> {
  context: Context;
  input: ValidInputOf<Name>;
  caller: CallerByAccess[Endpoints[Name]['access']];
  request: Request;
}

export type Route<Name extends EndpointName> = (
  call: Call<Name>,
) => Promise<AnswerOf<Name> | JsonText<AnswerOf<Name>>>;

/** A route for each endpoint of one of the contract's groups. */
export type Routes<Group> = {
  [Name in keyof Group & EndpointName]: Route<Name>;
};
