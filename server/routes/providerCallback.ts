import express, { type RequestHandler, Router } from 'express';
import { createErrorHandler, sendJsonError } from '../middleware/errorHandler';
import { onwardAddress } from '../services/accounts/providers';
import type { Context } from '../services/context';

// A provider's form_post carries none of the website's cookies; the GET that
// follows this redirect does.
const sendOn: RequestHandler = (request, response) =>
  response
    .set('Cache-Control', 'no-store')
    .redirect(303, onwardAddress(request.body ?? request.query));

/** The one redirect address of each provider, for the app and the website. */
export const createProviderCallbackRouter = (context: Context): Router =>
  Router()
    .get('/:provider', sendOn)
    .post('/:provider', express.urlencoded({ limit: '16kb' }), sendOn)
    .use(createErrorHandler(context, sendJsonError));
