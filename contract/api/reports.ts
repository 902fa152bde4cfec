import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { id, instant, prose } from '../fields';
import { MAX_LENGTH } from '../limits';

export const reportTargetType = z.enum([
  'conversation',
  'product',
  'thread',
  'post',
  'article',
  'job',
  'person',
]);
export type ReportTargetType = z.infer<typeof reportTargetType>;

export const reportTarget = z.object({
  targetType: reportTargetType,
  targetId: id,
});
export type ReportTarget = z.infer<typeof reportTarget>;

export const reportReason = z.enum(
  ['spam', 'abuse', 'other'],
  'Choose a reason.',
);
export type ReportReason = z.infer<typeof reportReason>;

export const complaint = z.object({
  reason: reportReason,
  note: prose(MAX_LENGTH.note, 0).nullish(),
});
export type Complaint = z.infer<typeof complaint>;

export const report = reportTarget
  .extend({
    id,
    reporterId: id,
    conversationId: id.nullable(),
    reason: reportReason,
    note: z.string().nullable(),
    status: z.enum(['open', 'reviewed']),
    createdAt: instant,
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof report>;

export const reportEndpoints = {
  fileReport: {
    method: 'POST',
    path: '/reports',
    access: 'private',
    summary:
      'Report a `conversationId`, or else a `targetType` and `targetId`; a repeat amends the open report',
    input: complaint.extend({
      conversationId: id.optional(),
      ...reportTarget.partial().shape,
    }),
    answer: report,
  },
} as const satisfies EndpointGroup;
