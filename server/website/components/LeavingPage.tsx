import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import { Empty } from './Empty';
import { Page } from './Page';

interface LeavingPageProps {
  name: string;
  url: string;
}

// Not a redirect: `form-action` would apply to it, and to every further one
// that the other site makes.
export const LeavingPage: React.FC<LeavingPageProps> = ({ name, url }) => (
  <Page title="One moment" isNarrow>
    <meta httpEquiv="refresh" content={`0;url=${url}`} />
    <Empty
      icon={faArrowUpRightFromSquare}
      title={`Taking you to ${name}`}
      detail="You’ll come back here afterwards.">
      <a className="button" href={url}>
        Go to {name}
      </a>
    </Empty>
  </Page>
);
