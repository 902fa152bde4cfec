import { t } from 'i18next';
import type { Conversation } from '@knotyard/contract/api/inbox';

export const otherPartyName = ({ otherParty }: Conversation): string =>
  otherParty?.displayName ?? t('inbox.deletedAccount');
