import { id } from '@knotyard/contract/fields';
import cookieParser from 'cookie-parser';
import express, { type RequestParamHandler, Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import type { ResponseCache } from '../routes/responseCache';
import { keyedHash } from '../services/accounts/tokens';
import type { Context } from '../services/context';
import { notFound } from '../services/refusal';
import { answer } from './kit/answer';
import { answerRefusal } from './kit/answerRefusal';
import { createAssetRouter } from './kit/assets';
import { serveForm } from './kit/serveForm';
import { openSite } from './kit/site';
import { admit, identifyMember } from './kit/visit';
import { siteMap } from './siteMap';

// Room for the longest article in four-byte characters, percent-encoded.
const MAX_FORM = '640kb';

const contentPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: "'self'",
    fontSrc: "'self'",
    imgSrc: "'self'",
    formAction: "'self'",
    baseUri: "'none'",
    frameAncestors: "'none'",
  },
});

const skipUnlessId: RequestParamHandler = (_request, _response, next, value) =>
  id.safeParse(value).success ? next() : next('route');

export const createWebsiteRouter = (
  context: Context,
  responseCache: ResponseCache,
): Router => {
  const site = openSite(context, responseCache);
  const pages = Router().param('id', skipUnlessId);
  const forms = Router().param('id', skipUnlessId);
  const readForm = express.urlencoded({ limit: MAX_FORM });

  for (const route of siteMap) {
    if (route.method === 'POST') {
      forms.post(route.path, readForm, serveForm(site, route, pages));
    } else {
      // Any method, since a refused form is answered with its page.
      pages.all(route.path, async (request, response) => {
        const visit = await admit(context, route.access, request, response);
        answer(site, await route.show(visit), request, response);
      });
    }
  }

  return Router()
    .use(contentPolicy, cookieParser(keyedHash(context, 'website', 'cookies')))
    .use(createAssetRouter())
    .use((_, response, next) => {
      response.set('Cache-Control', 'private, no-store');
      next();
    })
    .use(identifyMember(context), forms)
    .get('/{*path}', pages)
    .use(() => {
      throw notFound('page');
    })
    .use(answerRefusal(site));
};
