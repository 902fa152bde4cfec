import { z } from 'zod';
import { parseSaved } from '../utils/parseSaved';
import { failedWith } from './apiError';
import type { Services } from './services';

const SIGNED_IN_FLAG = 'signedIn';

const credentials = z.object({ token: z.string(), userId: z.string() });
export type Credentials = z.infer<typeof credentials>;

export interface SavedSession {
  load(): Promise<Credentials | null>;
  save(session: Credentials): Promise<void>;
  forget(): Promise<void>;
  /** Ends a token on the server: now if possible, or else by `revokeRetired`. */
  retire(token: string): Promise<void>;
  revokeRetired(): Promise<void>;
}

export const createSavedSession = ({
  api,
  vault,
  storage,
}: Pick<Services, 'api' | 'vault' | 'storage'>): SavedSession => {
  const readRetired = async (): Promise<string[]> =>
    parseSaved(z.array(z.string()), await vault.read('retired')) ?? [];

  const changeRetired = async (
    change: (tokens: string[]) => string[],
  ): Promise<boolean> =>
    vault.write('retired', JSON.stringify(change(await readRetired())));

  const revoke = async (token: string): Promise<void> => {
    const hasEnded = await api.call('signOut', {}, { token }).then(
      () => true,
      error => failedWith(error, 'signed_out'),
    );
    if (hasEnded) {
      await changeRetired(tokens => tokens.filter(other => other !== token));
    }
  };

  return {
    load: async () => {
      if (await storage.getItem(SIGNED_IN_FLAG)) {
        return parseSaved(credentials, await vault.read('session')) ?? null;
      }
      // The iOS keychain outlives an uninstall, and the flag doesn't.
      await vault.clear('session');
      return null;
    },
    save: async session => {
      if (await vault.write('session', JSON.stringify(session))) {
        await storage.setItem(SIGNED_IN_FLAG, 'true');
      }
    },
    forget: async () => {
      await Promise.all([
        storage.removeItem(SIGNED_IN_FLAG),
        vault.clear('session'),
      ]);
    },
    retire: async token => {
      await changeRetired(tokens => [...tokens, token]);
      await revoke(token);
    },
    revokeRetired: async () => {
      for (const token of await readRetired()) {
        await revoke(token);
      }
    },
  };
};
