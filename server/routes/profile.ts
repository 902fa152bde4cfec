import type { profileEndpoints } from '@knotyard/contract/api/profile';
import { readAccount, updateProfile } from '../services/accounts/profile';
import type { Routes } from './route';

export const profileRoutes: Routes<typeof profileEndpoints> = {
  getMe: ({ context, caller }) => readAccount(context, caller.userId),
  updateProfile: async ({ context, caller, input }) => {
    await updateProfile(context, caller.userId, input);
    return readAccount(context, caller.userId);
  },
};
