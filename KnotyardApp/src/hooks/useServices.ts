import type { Services } from '../services/services';
import { requiredContext } from '../utils/requiredContext';

export const [ServicesContext, useServices] =
  requiredContext<Services>('Services');
