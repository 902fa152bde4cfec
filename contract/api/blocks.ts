import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { id, instant, noInput, paged, pageOf } from '../fields';
import { person } from './people';

export const block = z
  .object({ blockerId: id, blockedId: id, createdAt: instant, person })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof block>;

const blockTarget = z.object({ blockedId: id });

export const blockEndpoints = {
  blockPerson: {
    method: 'POST',
    path: '/blocks',
    access: 'private',
    summary: 'Block someone; safe to repeat',
    input: blockTarget,
    answer: block,
  },
  unblockPerson: {
    method: 'DELETE',
    path: '/blocks/{blockedId}',
    access: 'private',
    summary: 'Lift the caller’s own block; safe to repeat',
    input: blockTarget,
    answer: z.void(),
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'private',
    summary: 'The people whom the caller has blocked, latest first',
    input: paged,
    answer: pageOf(block),
  },
  getBlockedIds: {
    method: 'GET',
    path: '/me/blocked-ids',
    access: 'private',
    summary: 'The ids of all whom the caller has blocked',
    input: noInput,
    answer: z.object({ ids: z.array(id) }),
  },
} as const satisfies EndpointGroup;
