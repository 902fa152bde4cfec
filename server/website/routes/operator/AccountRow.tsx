import type React from 'react';
import type { Account } from '../../../services/moderation/search';
import { EmailAddress } from '../../components/EmailAddress';
import { Tag } from '../../components/Tag';
import { PersonRow } from './PersonRow';

interface AccountRowProps {
  account: Account;
}

export const AccountRow: React.FC<AccountRowProps> = ({ account }) => (
  <PersonRow
    person={account}
    tag={account.suspendedAt && <Tag tone="bad">Suspended</Tag>}
    detail={
      <>
        <p>@{account.handle}</p>
        <p>
          <EmailAddress address={account.email} />
        </p>
      </>
    }
  />
);
