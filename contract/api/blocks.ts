import type { EndpointGroup } from '../endpoint';

export const blockEndpoints = {} as const satisfies EndpointGroup;
