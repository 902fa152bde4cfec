import { billingEndpoint } from '@knotyard/contract/api/billing';
import { PATH_PARAMETER } from '@knotyard/contract/endpoint';
import express, {
  type ErrorRequestHandler,
  type RequestHandler,
} from 'express';
import { createErrorHandler, sendJsonError } from '../middleware/errorHandler';
import { MAX_JSON_BYTES } from '../services/bodyLimits';
import type { Context } from '../services/context';
import { Refusal } from '../services/refusal';
import { readSignedEvent, receiveEvent } from '../services/revenue/events';

export const BILLING_PATH = billingEndpoint.path.replace(PATH_PARAMETER, ':$1');

// A source has no form to show a fault beside, so the sentence names the field.
const namingField = ({ code, message, details }: Refusal): Refusal => {
  const [field] = Object.keys(details.faults ?? {});
  return new Refusal(code, field ? `${field}: ${message}` : message, details);
};

export const serveBilling = (
  context: Context,
): [
  RequestHandler,
  RequestHandler<{ sourceId: string }>,
  ErrorRequestHandler,
] => [
  // A signature is over the body's exact bytes.
  express.raw({ type: () => true, limit: MAX_JSON_BYTES }),
  async ({ params, headers, body = Buffer.alloc(0) }, response) => {
    const event = readSignedEvent(context, params.sourceId, headers, body);
    response.json(await receiveEvent(context, params.sourceId, event));
  },
  createErrorHandler(context, (refusal, ...exchange) =>
    sendJsonError(namingField(refusal), ...exchange),
  ),
];
