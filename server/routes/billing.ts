import { billingEndpoint } from '@knotyard/contract/api/billing';
import { API_ROOT, PATH_PARAMETER } from '@knotyard/contract/endpoint';
import express, { type Request, Router } from 'express';
import { answerError, presentAsJson } from '../middleware/answerError';
import type { Context } from '../services/context';
import { Refusal } from '../services/refusal';
import { readSignedEvent, receiveEvent } from '../services/revenue/events';

const MAX_BODY = '64kb';

export const BILLING_PATH =
  API_ROOT + billingEndpoint.path.replace(PATH_PARAMETER, ':$1');

// A source has no form to show a fault beside, so the sentence names the field.
const namingField = ({ code, message, details }: Refusal): Refusal => {
  const [field] = Object.keys(details.faults ?? {});
  return new Refusal(code, field ? `${field}: ${message}` : message, details);
};

export const createBillingRouter = (context: Context): Router =>
  Router({ mergeParams: true })
    .post(
      '/',
      // A signature is over the body's exact bytes.
      express.raw({ type: () => true, limit: MAX_BODY }),
      async (request: Request<{ sourceId: string }>, response) => {
        const { params, headers, body = Buffer.alloc(0) } = request;
        const event = readSignedEvent(context, params.sourceId, headers, body);
        response.json(await receiveEvent(context, params.sourceId, event));
      },
    )
    .use(
      answerError(context, (refusal, ...exchange) =>
        presentAsJson(namingField(refusal), ...exchange),
      ),
    );
