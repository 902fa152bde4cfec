import { commerce } from './products/commerce';
import { creative } from './products/creative';
import { developerTools } from './products/developerTools';
import { everyday } from './products/everyday';
import { teamwork } from './products/teamwork';
import { trades } from './products/trades';
import type { SampleProduct } from './types';

const byKey = {
  ...developerTools,
  ...commerce,
  ...teamwork,
  ...creative,
  ...everyday,
  ...trades,
};

export type ProductKey = keyof typeof byKey;

export const PRODUCTS: Record<ProductKey, SampleProduct> = byKey;
