import { sharedPaths } from '@knotyard/contract/website';

export const getDashboardPath = (productId: string): string =>
  `/me/listings/${productId}`;

/** Every `targetRef` that a notification about the product can have. */
export const getProductTargetRefs = (productId: string): string[] => [
  sharedPaths.product(productId),
  getDashboardPath(productId),
];
