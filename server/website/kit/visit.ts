import type { User } from '@knotyard/contract/api/people';
import type { Request, RequestHandler, Response } from 'express';
import { identifyClient } from '../../middleware/identifyClient';
import { requireConfirmation } from '../../services/accounts/confirmation';
import { toOwnPath } from '../../services/accounts/handoffs';
import { isOperator, readAccount } from '../../services/accounts/profile';
import { type Caller, findCaller } from '../../services/accounts/sessions';
import type { Context } from '../../services/context';
import { Refusal } from '../../services/refusal';
import { paths } from '../paths';
import { readCookies } from './cookies';
import type { RefusedForm } from './frame';
import type { Access, MemberVisit, Visit } from './route';
import { textsIn } from './typed';

declare global {
  namespace Express {
    interface Locals {
      member?: { caller: Caller; user: User };
      /** Why `member` could not be loaded. */
      sessionError?: unknown;
      refused?: RefusedForm;
    }
  }
}

export const identifyMember =
  (context: Context): RequestHandler =>
  async (request, response, next) => {
    const { session } = readCookies(context, request);
    try {
      const caller = session && (await findCaller(context, session));
      if (caller) {
        const user = await readAccount(context, caller.userId);
        response.locals.member = { caller, user };
      }
    } catch (error) {
      // `admit` throws it after a form is parsed, so the input can be returned.
      response.locals.sessionError = error;
    }
    next();
  };

export const asMember = ({ caller, user, ...visit }: Visit): MemberVisit => {
  if (!caller || !user) {
    throw new Refusal('signed_out', 'Sign in to continue.');
  }
  return { ...visit, caller, user };
};

/** Refuses anyone who is below the level. */
export const admit = async (
  context: Context,
  access: Access,
  request: Request,
  response: Response,
): Promise<Visit> => {
  if (response.locals.sessionError) {
    throw response.locals.sessionError;
  }
  const visit: Visit = {
    context,
    client: identifyClient(request, 'website'),
    id: String(request.params.id ?? ''),
    query: textsIn(request.query),
    cookies: readCookies(context, request),
    ...response.locals.member,
  };
  if (access === 'public') {
    return visit;
  }
  const { caller, user } = asMember(visit);
  if (access === 'confirmed') {
    await requireConfirmation(context, caller);
  }
  if (access === 'operator' && !isOperator(context, user)) {
    throw new Refusal('forbidden', 'Only Knotyard’s operators can do that.');
  }
  return visit;
};

/** Where a detour, such as signing in, leads on to. */
export const nextOf = ({ context, query }: Visit): string =>
  toOwnPath(context, query.next ?? '') ?? paths.home;
