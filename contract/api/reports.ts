import type { EndpointGroup } from '../endpoint';

export const reportEndpoints = {} as const satisfies EndpointGroup;
