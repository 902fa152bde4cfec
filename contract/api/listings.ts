import type { EndpointGroup } from '../endpoint';

export const listingEndpoints = {} as const satisfies EndpointGroup;
