import type { BillingSourceSettings } from '../../config/settings';
import type { Context } from '../context';
import { refuseField } from '../refusal';

export const findSource = (
  { settings }: Context,
  sourceId: string,
): BillingSourceSettings | undefined =>
  settings.BILLING_SOURCES.find(({ id }) => id === sourceId);

export const requireSource = (
  context: Context,
  sourceId: string,
): BillingSourceSettings => {
  const source = findSource(context, sourceId);
  if (!source) {
    throw refuseField('sourceId', 'That isn’t a registered billing source.');
  }
  return source;
};
