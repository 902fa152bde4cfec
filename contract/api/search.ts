import type { EndpointGroup } from '../endpoint';

export const searchEndpoints = {} as const satisfies EndpointGroup;
