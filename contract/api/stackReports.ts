import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { byId, id, month, paged, pageOf } from '../fields';

export const stackReport = z
  .object({
    id,
    month,
    title: z.string(),
    summary: z.string().describe('The month in a sentence, as plain text'),
    body: z.string().describe('Markdown'),
  })
  .meta({ id: 'StackReport' });
export type StackReport = z.infer<typeof stackReport>;

export const stackReportSummary = stackReport.omit({ body: true });
export type StackReportSummary = z.infer<typeof stackReportSummary>;

export const stackReportEndpoints = {
  listStackReports: {
    method: 'GET',
    path: '/stack-reports',
    access: 'public',
    summary: 'Monthly stack reports, newest first',
    input: paged,
    answer: pageOf(stackReportSummary),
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
