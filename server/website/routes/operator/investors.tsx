import { faCheck, faSeedling } from '@fortawesome/free-solid-svg-icons';
import type { ReactElement } from 'react';
import {
  type Application,
  listApplications,
} from '../../../services/directory/applications';
import { readInvestors } from '../../../services/directory/investors';
import { parseJson } from '../../../services/json';
import {
  moderateInvestor,
  type InvestorAction,
} from '../../../services/moderation/investors';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { EmailAddress } from '../../components/EmailAddress';
import { Empty } from '../../components/Empty';
import { MoreLink } from '../../components/MoreLink';
import { Avatar } from '../../components/Picture';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { Writing } from '../../components/Writing';
import { writeShortDollars } from '../../format';
import { text } from '../../kit/fields';
import { form, page, type WebsiteRoute } from '../../kit/route';
import { ActionForm } from './ActionForm';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';

const getActionPath = (action: InvestorAction, id: string): string =>
  `${operatorPaths.investor(id)}/${action}`;

const describeTerms = ({
  type,
  checkMinCents,
  checkMaxCents,
}: Pick<Application, 'type' | 'checkMinCents' | 'checkMaxCents'>): string =>
  `${type === 'fund' ? 'Fund' : 'Angel'} · ${writeShortDollars(checkMinCents)}–${writeShortDollars(checkMaxCents)}`;

const renderApplication = (application: Application): ReactElement => {
  const { id, name, applicant, email, evidence, claimsListed } = application;
  return (
    <Card key={id}>
      <div>
        <h3 dir="auto">{name}</h3>
        <p className="muted">{describeTerms(application)}</p>
        <p className="muted">
          From{' '}
          <a href={operatorPaths.person(applicant.id)}>
            <bdi>{applicant.displayName}</bdi>
          </a>{' '}
          · <EmailAddress address={email} />
        </p>
      </div>
      {evidence && <Writing text={evidence} />}
      {claimsListed && (
        <Callout>
          The directory already lists this name. Approving hands that entry, and
          its portfolio, to this account.
        </Callout>
      )}
      <div className="cluster">
        <ActionForm
          action={getActionPath('approve', id)}
          verb="Approve"
          subject={name}
          noun="investor">
          They join the directory, and founders see them as verified.
        </ActionForm>
        <ActionForm
          action={getActionPath('decline', id)}
          verb="Decline"
          subject={name}
          noun="investor"
          isDestructive>
          The application is deleted. They can apply again.
        </ActionForm>
      </div>
    </Card>
  );
};

const createActionRoute = (
  action: InvestorAction,
  notice: string,
): WebsiteRoute =>
  form({
    path: getActionPath(action, ':id'),
    access: 'operator',
    fields: { note: text },
    submit: async ({ context, id, user }, { note }) => {
      await moderateInvestor(context, { ...user, note }, action, id);
      return { notice };
    },
  });

export const investorRoutes = [
  page({
    path: operatorPaths.investors,
    access: 'operator',
    show: async ({ context, query }) => {
      const applications = await listApplications(
        context,
        query.applicationsCursor,
      );
      const listed = parseJson(
        await readInvestors(context, { cursor: query.cursor }),
      );
      return (
        <OperatorPage
          title="Investors"
          lead="Decide who founders see as verified.">
          <Section title="Applications">
            {applications.items.map(renderApplication)}
            {applications.items.length === 0 && (
              <Empty
                icon={faCheck}
                title="Nobody is waiting"
                detail="People apply from the Investing page."
              />
            )}
            <MoreLink
              cursor={applications.nextCursor}
              name="applicationsCursor"
            />
          </Section>
          <Section title="In the directory">
            <Rows
              empty={
                <Empty
                  icon={faSeedling}
                  title="No investors yet"
                  detail="Approve an application, or import a list."
                />
              }>
              {listed.items.map(investor => (
                <Row
                  key={investor.id}
                  picture={
                    <Avatar of={{ ...investor, displayName: investor.name }} />
                  }
                  title={investor.name}
                  detail={describeTerms(investor)}>
                  <ActionForm
                    action={getActionPath('remove', investor.id)}
                    verb="Remove"
                    subject={investor.name}
                    noun="investor"
                    isDestructive>
                    Their entry, portfolio and watches are deleted. Their
                    account stays.
                  </ActionForm>
                </Row>
              ))}
            </Rows>
            <MoreLink cursor={listed.nextCursor} />
          </Section>
        </OperatorPage>
      );
    },
  }),
  createActionRoute('approve', 'Approved.'),
  createActionRoute('decline', 'Declined.'),
  createActionRoute('remove', 'Removed from the directory.'),
];
