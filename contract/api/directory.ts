import type { EndpointGroup } from '../endpoint';

export const directoryEndpoints = {} as const satisfies EndpointGroup;
