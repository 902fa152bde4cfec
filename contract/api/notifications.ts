import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { id, instant } from '../fields';

export const notificationKind = z.enum([
  'launch_live',
  'revenue_milestone',
  'investor_watch',
  'thread_reply',
  'message',
]);
export type NotificationKind = z.infer<typeof notificationKind>;

export const notification = z
  .object({
    id,
    userId: id,
    kind: notificationKind,
    title: z.string(),
    detail: z.string(),
    targetRef: z.string().describe('The path in the app that it opens'),
    createdAt: instant,
    readAt: instant.nullable(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notification>;

export const notificationEndpoints = {} as const satisfies EndpointGroup;
