import type { EndpointGroup } from '../endpoint';

export const founderEndpoints = {} as const satisfies EndpointGroup;
