import { accounts } from './accounts';
import { basics } from './basics';
import { community } from './community';
import { directory } from './directory';
import { inbox } from './inbox';
import { listings } from './listings';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { reports } from './reports';
import { revenue } from './revenue';
import { search } from './search';
import { stacks } from './stacks';
import { submissions } from './submissions';
import { views } from './views';
import { votes } from './votes';
import { withheldKnots } from './withheldKnots';

export const initial = [
  basics,
  accounts,
  listings,
  revenue,
  stacks,
  directory,
  community,
  votes,
  withheldKnots,
  inbox,
  reports,
  views,
  notifications,
  submissions,
  search,
  moderation,
].join('\n');
