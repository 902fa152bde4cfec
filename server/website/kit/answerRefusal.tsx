import type { ErrorRequestHandler } from 'express';
import { createErrorHandler } from '../../middleware/errorHandler';
import { ErrorPage } from '../components/ErrorPage';
import { paths, withQuery } from '../paths';
import { answer } from './answer';
import type { Outcome } from './route';
import type { Site } from './site';

export const answerRefusal = (site: Site): ErrorRequestHandler =>
  createErrorHandler(site.context, (refusal, response, request) => {
    const detour = (path: string): Outcome => ({
      to: withQuery(path, { next: request.url }),
    });
    let outcome: Outcome = <ErrorPage refusal={refusal} />;
    if (refusal.code === 'confirmation_needed') {
      outcome = detour(paths.confirm);
    }
    // A form gets the error page instead, which hands back what was written.
    if (refusal.code === 'signed_out' && request.method !== 'POST') {
      outcome = detour(paths.signIn);
    }
    answer(site, outcome, request, response);
  });
