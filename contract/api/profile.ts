import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { line, noInput } from '../fields';
import { MAX_LENGTH } from '../limits';
import { user } from './people';

export const profileInput = z.object({
  displayName: line(MAX_LENGTH.displayName),
  handle: line(MAX_LENGTH.handle)
    .toLowerCase()
    .overwrite(typed => typed.replace(/^@/, ''))
    .regex(
      /^[a-z0-9][a-z0-9_-]+$/,
      'Use two or more letters, digits, hyphens or underscores.',
    ),
});

export const profileEndpoints = {
  getMe: {
    method: 'GET',
    path: '/me',
    access: 'private',
    summary: 'The caller’s account',
    input: noInput,
    answer: user,
  },
  updateProfile: {
    method: 'PUT',
    path: '/me/profile',
    access: 'private',
    summary: 'Choose a name and handle; 409 when the handle is taken',
    input: profileInput,
    answer: user,
  },
} as const satisfies EndpointGroup;
