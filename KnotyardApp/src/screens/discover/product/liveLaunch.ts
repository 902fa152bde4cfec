import type { Launch, Product } from '@knotyard/contract/api/products';

export const liveLaunchOf = ({ launches }: Product): Launch | undefined =>
  launches.find(launch => launch.status === 'live');
