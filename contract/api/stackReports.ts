import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { byId, id, month, paged, pageOf } from '../fields';

export const stackReport = z
  .object({
    id,
    month,
    title: z.string(),
    summary: z.string().describe('The month in a sentence, as plain text'),
    body: z.string().describe('Markdown; in a list, only its opening'),
  })
  .meta({ id: 'StackReport' });
export type StackReport = z.infer<typeof stackReport>;

export const stackReportEndpoints = {
  listStackReports: {
    method: 'GET',
    path: '/stack-reports',
    access: 'public',
    summary: 'Monthly stack reports, newest first',
    input: paged,
    answer: pageOf(stackReport),
  },
  getStackReport: {
    method: 'GET',
    path: '/stack-reports/{id}',
    access: 'public',
    summary: 'One month’s stack report',
    input: byId,
    answer: stackReport,
  },
} as const satisfies EndpointGroup;
