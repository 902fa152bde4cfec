import type { User } from '@knotyard/contract/api/people';
import type { Read } from '../types/reads';
import { useRead } from './useRead';

/** The signed-in account. `useViewerId` is enough to tell whether there is one. */
export const useViewer = (): Read<User> =>
  useRead('getMe', {}, { staleTime: 30_000 });
