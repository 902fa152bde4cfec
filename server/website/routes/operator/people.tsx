import { faBan, faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { searchAccounts } from '../../../services/moderation/search';
import {
  findOrphanedBar,
  deleteOrphanedBar,
} from '../../../services/moderation/suspension';
import { Empty } from '../../components/Empty';
import { Form } from '../../components/Form';
import { MoreLink } from '../../components/MoreLink';
import { Rows } from '../../components/Rows';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { AccountRow } from './AccountRow';
import { Filters } from './Filters';
import { SearchForm } from './SearchForm';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';

const EMPTY = {
  everyone: {
    title: 'No matches',
    detail: 'Try part of their name, handle or email address.',
  },
  suspended: {
    title: 'Nobody is suspended',
    detail: 'You can suspend someone from their page.',
  },
};

export const peopleRoutes = [
  page({
    path: operatorPaths.people,
    access: 'operator',
    show: async ({ context, query: { q = '', show, cursor } }) => {
      const onlySuspended = show === 'suspended';
      const selected = onlySuspended ? 'suspended' : 'everyone';
      const { items, nextCursor } = await searchAccounts(context, {
        q,
        cursor,
        onlySuspended,
      });
      const bar = await findOrphanedBar(context, q);
      return (
        <OperatorPage
          title="People"
          lead="Find someone, and all they’ve published.">
          <div className="stack">
            <SearchForm
              label="Name, handle or email"
              query={q}
              filter={selected}
            />
            <Filters
              options={{ everyone: 'Everyone', suspended: 'Suspended' }}
              selected={selected}
              query={q}
            />
            {bar && (
              <Empty
                icon={faBan}
                title="This address is barred"
                detail="Its account was suspended, then deleted. Lifting the bar lets it start afresh.">
                <Form
                  action={operatorPaths.liftBar}
                  hidden={{ email: q }}
                  submit="Lift the bar"
                  look="outlined"
                />
              </Empty>
            )}
            <Rows
              empty={
                !bar && (
                  <Empty
                    icon={faMagnifyingGlass}
                    {...EMPTY[q ? 'everyone' : selected]}
                  />
                )
              }>
              {items.map(account => (
                <AccountRow key={account.id} account={account} />
              ))}
            </Rows>
            <MoreLink cursor={nextCursor} />
          </div>
        </OperatorPage>
      );
    },
  }),
  form({
    path: operatorPaths.liftBar,
    access: 'operator',
    fields: { email: text },
    submit: async ({ context, user }, { email }) => {
      await deleteOrphanedBar(context, user, email);
      return { notice: 'That address can sign in again.' };
    },
  }),
];
