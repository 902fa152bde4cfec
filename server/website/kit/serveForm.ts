import { ERROR_STATUS } from '@knotyard/contract/errors';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { toOwnPath } from '../../services/accounts/handoffs';
import { toRefusal } from '../../services/errors';
import { parseInput, Refusal } from '../../services/refusal';
import { submitOnce } from '../../services/submissions';
import { answer, isRedirect } from './answer';
import type { FormRoute, Outcome } from './route';
import type { Site } from './site';
import { readTyped, textsIn } from './typed';
import { readUpload } from './upload';
import { admit } from './visit';

const submit = async (
  { context, csrf, responseCache }: Site,
  route: FormRoute,
  request: Request,
  response: Response,
): Promise<Outcome> => {
  // Parsed first, so that a signed-out user's input can be returned to them.
  const file = await readUpload(route, request, response);
  const visit = await admit(context, route.access, request, response);
  if (!route.skipsCsrf && !csrf.validateRequest(request)) {
    throw new Refusal('forbidden', 'That page was out of date. Try again.');
  }
  const typed = readTyped(request.body);
  const fields = parseInput(z.object(route.fields), { ...typed, ...file });
  const outcome = await submitOnce(context, {
    // `typed` holds a nonce, new each time that the form is shown.
    fingerprint: [visit.caller, request.url, typed, request.file?.size],
    work: () => route.submit(visit, fields),
    isReplayable: isRedirect,
  });
  if (route.access !== 'public') {
    responseCache.clear();
  }
  return outcome;
};

const pageOf = ({ context }: Site, request: Request): string | undefined =>
  toOwnPath(context, textsIn(request.body)._page ?? '');

const resolveAgainst = (outcome: Outcome, ownPage = '/'): Outcome =>
  isRedirect(outcome) && (!outcome.to || outcome.to.startsWith('#'))
    ? { ...outcome, to: ownPage + (outcome.to ?? '') }
    : outcome;

const canBeMendedInPlace = (error: unknown): boolean =>
  error instanceof Refusal &&
  !['signed_out', 'confirmation_needed'].includes(error.code);

/** `showPage` serves the page at `request.url`: a refused form goes back to it. */
export const serveForm =
  (site: Site, route: FormRoute, showPage: RequestHandler): RequestHandler =>
  async (request, response, next) => {
    try {
      const outcome = await submit(site, route, request, response);
      const resolved = resolveAgainst(outcome, pageOf(site, request));
      answer(site, resolved, request, response);
    } catch (error) {
      const refusal = toRefusal(error as Error);
      const ownPage = pageOf(site, request);
      response.locals.refused = { refusal, typed: readTyped(request.body) };
      request.url = ownPage ?? '/';
      if (!ownPage || !canBeMendedInPlace(error)) {
        throw error;
      }
      const { retryAfterSeconds } = refusal.details;
      if (retryAfterSeconds) {
        response.set('Retry-After', String(retryAfterSeconds));
      }
      response.status(ERROR_STATUS[refusal.code]);
      showPage(request, response, (failure?: unknown) =>
        next(failure ?? error),
      );
    }
  };
