import type { QueryKey } from '@tanstack/react-query';
import { type EndpointName, endpoints } from '@knotyard/contract/endpoints';

export type ReadShape = 'answer' | 'pages';

const EVERYONE = 'everyone';

/** A private answer is filed under its account, where no other can find it. */
export const readKey = (
  name: EndpointName,
  input: object,
  shape: ReadShape,
  viewerId: string | null,
): QueryKey => [
  name,
  input,
  shape,
  endpoints[name].access === 'public' ? EVERYONE : viewerId,
];

export const isVisibleTo = (
  [, , , owner]: QueryKey,
  viewerId: string | null,
): boolean => owner === EVERYONE || owner === viewerId;
