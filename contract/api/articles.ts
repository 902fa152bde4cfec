import type { EndpointGroup } from '../endpoint';

export const articleEndpoints = {} as const satisfies EndpointGroup;
