import type { Launch } from '@knotyard/contract/api/products';

export const findLiveLaunch = (launches: Launch[]): Launch | undefined =>
  launches.find(launch => launch.status === 'live');
