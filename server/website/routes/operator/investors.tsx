import { faCheck, faSeedling } from '@fortawesome/free-solid-svg-icons';
import type { ReactElement } from 'react';
import {
  type Application,
  listApplications,
} from '../../../services/directory/applications';
import { readInvestors } from '../../../services/directory/investors';
import { parseJson } from '../../../services/json';
import {
  decideOnInvestor,
  type InvestorDecision,
} from '../../../services/moderation/investors';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Empty } from '../../components/Empty';
import { MoreLink } from '../../components/MoreLink';
import { Avatar } from '../../components/Picture';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { Writing } from '../../components/Writing';
import { writeShortDollars } from '../../format';
import { text } from '../../kit/fields';
import { form, page, type WebsiteRoute } from '../../kit/route';
import { DecisionForm } from './DecisionForm';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';

const pathTo = (action: InvestorDecision, id: string): string =>
  `${operatorPaths.investor(id)}/${action}`;

const describeTerms = ({
  type,
  checkMinCents,
  checkMaxCents,
}: Pick<Application, 'type' | 'checkMinCents' | 'checkMaxCents'>): string =>
  `${type === 'fund' ? 'Fund' : 'Angel'} · ${writeShortDollars(checkMinCents)}–${writeShortDollars(checkMaxCents)}`;

const applicationCard = (application: Application): ReactElement => {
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
          · {email ?? 'no email address'}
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
        <DecisionForm
          action={pathTo('approve', id)}
          verb="Approve"
          noun="investor">
          They join the directory, and founders see them as verified.
        </DecisionForm>
        <DecisionForm
          action={pathTo('decline', id)}
          verb="Decline"
          noun="investor"
          isHarsh>
          The application is deleted. They can apply again.
        </DecisionForm>
      </div>
    </Card>
  );
};

const decision = (action: InvestorDecision, notice: string): WebsiteRoute =>
  form({
    path: pathTo(action, ':id'),
    access: 'operator',
    fields: { note: text },
    submit: async ({ context, id, user }, { note }) => {
      await decideOnInvestor(context, { ...user, note }, action, id);
      return { notice };
    },
  });

export const investorRoutes = [
  page({
    path: operatorPaths.investors,
    access: 'operator',
    show: async ({ context, query }) => {
      const waiting = await listApplications(context, query.waiting);
      const listed = parseJson(
        await readInvestors(context, { cursor: query.cursor }),
      );
      return (
        <OperatorPage
          title="Investors"
          lead="Decide who founders see as verified.">
          <Section title="Applications">
            {waiting.items.map(applicationCard)}
            {waiting.items.length === 0 && (
              <Empty
                icon={faCheck}
                title="Nobody is waiting"
                detail="People apply from the Investing page."
              />
            )}
            <MoreLink cursor={waiting.nextCursor} name="waiting" />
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
                  <DecisionForm
                    action={pathTo('remove', investor.id)}
                    verb="Remove"
                    noun="investor"
                    isHarsh>
                    Their entry, portfolio and watches are deleted. Their
                    account stays.
                  </DecisionForm>
                </Row>
              ))}
            </Rows>
            <MoreLink cursor={listed.nextCursor} />
          </Section>
        </OperatorPage>
      );
    },
  }),
  decision('approve', 'Approved.'),
  decision('decline', 'Declined.'),
  decision('remove', 'Removed from the directory.'),
];
