import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { APP_SCHEME } from '@knotyard/contract/website';
import type { TokenVault, VaultSlot } from '../services';

const itemFor = (slot: VaultSlot): { service: string } => ({
  service: `${APP_SCHEME}.${slot}`,
});

export const keychainVault: TokenVault = {
  read: async slot => {
    const item = await getGenericPassword(itemFor(slot)).catch(() => null);
    return item ? item.password : null;
  },
  write: (slot, secret) =>
    setGenericPassword(slot, secret, {
      ...itemFor(slot),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }).then(Boolean, () => false),
  clear: async slot => {
    await resetGenericPassword(itemFor(slot)).catch(() => false);
  },
};
