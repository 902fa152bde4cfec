import type { EndpointGroup } from '../endpoint';

export const stackReportEndpoints = {} as const satisfies EndpointGroup;
