import { faChevronLeft } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Tabs } from '../../components/Tabs';
import { operatorPaths } from './operatorPaths';

const TABS = {
  Reports: operatorPaths.queue,
  People: operatorPaths.people,
  Investors: operatorPaths.investors,
  Tools: operatorPaths.tools,
  Log: operatorPaths.auditLog,
};

interface OperatorPageProps {
  title: string;
  lead: React.ReactNode;
  picture?: React.ReactNode;
  /** A link to the parent page, rendered instead of the tabs. */
  back?: { label: string; href: string };
  children: React.ReactNode;
}

export const OperatorPage: React.FC<OperatorPageProps> = ({
  back,
  children,
  ...heading
}) => (
  <Page
    {...heading}
    actions={
      back && (
        <a className="chip" href={back.href}>
          <Icon of={faChevronLeft} />
          <bdi>{back.label}</bdi>
        </a>
      )
    }>
    {!back && <Tabs label="Operator" tabs={TABS} />}
    {children}
  </Page>
);
