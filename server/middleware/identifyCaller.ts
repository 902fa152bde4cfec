import type { Access } from '@knotyard/contract/endpoint';
import type { Request } from 'express';
import { type Caller, findCaller } from '../services/accounts/sessions';
import type { Context } from '../services/context';
import { Refusal } from '../services/refusal';

export const identifyCaller = async (
  context: Context,
  access: Access,
  { headers }: Request,
): Promise<Caller | undefined> => {
  const token = headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (access === 'public' || (access === 'optional' && !token)) {
    return undefined;
  }
  const caller = token && (await findCaller(context, token));
  if (!caller) {
    throw new Refusal('signed_out', 'Sign in to continue.');
  }
  return caller;
};
