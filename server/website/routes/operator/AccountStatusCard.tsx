import { faChevronRight } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import type { Account } from '../../../services/moderation/search';
import { Card } from '../../components/Card';
import { DeleteForm } from '../../components/DeleteForm';
import { EmailAddress } from '../../components/EmailAddress';
import { Icon } from '../../components/Icon';
import { Avatar } from '../../components/Picture';
import { Tag } from '../../components/Tag';
import { writeDay } from '../../format';
import { ActionForm } from './ActionForm';
import { operatorPaths } from './operatorPaths';

interface AccountStatusCardProps {
  account: Account;
  isOperator: boolean;
  /** Adds the name, linked to the account's operator page. */
  hasLink?: boolean;
}

export const AccountStatusCard: React.FC<AccountStatusCardProps> = ({
  account,
  isOperator,
  hasLink,
}) => {
  const { id, createdAt, suspendedAt, reportCount } = account;
  const path = operatorPaths.person(id);
  return (
    <Card>
      {hasLink && (
        <a className="byline" href={path}>
          <Avatar of={account} />
          <span className="row-text">
            <bdi>{account.displayName}</bdi>{' '}
            <span className="caption">@{account.handle}</span>
          </span>
          <Icon of={faChevronRight} />
        </a>
      )}
      <div className="cluster">
        {suspendedAt ? (
          <Tag tone="bad">Suspended {writeDay(suspendedAt)}</Tag>
        ) : (
          <Tag tone="good">{isOperator ? 'Operator' : 'Active'}</Tag>
        )}
        <span className="muted">
          <EmailAddress address={account.email} />
        </span>
      </div>
      <dl className="pair">
        <div>
          <dt className="caption">Joined</dt>
          <dd className="price">{writeDay(createdAt)}</dd>
        </div>
        <div>
          <dt className="caption">Reports about them</dt>
          <dd className="price">{reportCount}</dd>
        </div>
      </dl>
      {suspendedAt && (
        <div className="cluster">
          <ActionForm
            action={`${path}/reinstate`}
            verb="Reinstate"
            noun="account">
            They can sign in again, and all that you haven’t removed comes back.
            Their votes don’t.
          </ActionForm>
          <DeleteForm action={`${path}/delete`} noun="account">
            Do this when they ask for it. All their data goes, and they stay
            barred from signing in.
          </DeleteForm>
        </div>
      )}
      {!suspendedAt && !isOperator && (
        <ActionForm
          action={`${path}/suspend`}
          verb="Suspend"
          noun="account"
          isDestructive>
          They are signed out everywhere and can’t sign in. All they’ve
          published is hidden, and their votes are taken back for good.
        </ActionForm>
      )}
    </Card>
  );
};
