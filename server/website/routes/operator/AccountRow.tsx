import type React from 'react';
import type { Account } from '../../../services/moderation/search';
import { Tag } from '../../components/Tag';
import { PersonRow } from './PersonRow';

export const describeAccount = ({ handle, email }: Account): string =>
  `@${handle} · ${email ?? 'no email address'}`;

interface AccountRowProps {
  account: Account;
}

export const AccountRow: React.FC<AccountRowProps> = ({ account }) => (
  <PersonRow
    person={account}
    tag={account.suspendedAt && <Tag tone="bad">Suspended</Tag>}
    detail={describeAccount(account)}
  />
);
