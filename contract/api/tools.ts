import type { EndpointGroup } from '../endpoint';

export const toolEndpoints = {} as const satisfies EndpointGroup;
