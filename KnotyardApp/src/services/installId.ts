import uuid from 'react-native-uuid';
import { z } from 'zod';
import type { KeyValueStorage } from './services';

const KEY = 'installId';

/** Random, and used only to count a signed-out viewer once. */
export const readInstallId = async (
  storage: KeyValueStorage,
): Promise<string> => {
  const saved = z.uuid().safeParse(await storage.getItem(KEY));
  if (saved.success) {
    return saved.data;
  }
  const installId = uuid.v4();
  await storage.setItem(KEY, installId);
  return installId;
};
