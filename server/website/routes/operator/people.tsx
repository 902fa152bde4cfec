import { faBan, faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { lookUpPeople } from '../../../services/moderation/lookUp';
import {
  findLeftoverBar,
  liftBar,
} from '../../../services/moderation/suspension';
import { Empty } from '../../components/Empty';
import { Form } from '../../components/Form';
import { MoreLink } from '../../components/MoreLink';
import { Rows } from '../../components/Rows';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { AccountRow } from './AccountRow';
import { Filters } from './Filters';
import { LookUpForm } from './LookUpForm';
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
      const chosen = onlySuspended ? 'suspended' : 'everyone';
      const { items, nextCursor } = await lookUpPeople(context, {
        q,
        cursor,
        onlySuspended,
      });
      const bar = await findLeftoverBar(context, q);
      return (
        <OperatorPage
          title="People"
          lead="Find someone, and all they’ve published.">
          <div className="stack">
            <LookUpForm label="Name, handle or email" typed={q} />
            <Filters
              options={{ everyone: 'Everyone', suspended: 'Suspended' }}
              chosen={chosen}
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
                !bar && <Empty icon={faMagnifyingGlass} {...EMPTY[chosen]} />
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
      await liftBar(context, user, email);
      return { notice: 'That address can sign in again.' };
    },
  }),
];
