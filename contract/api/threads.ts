import type { EndpointGroup } from '../endpoint';

export const threadEndpoints = {} as const satisfies EndpointGroup;
