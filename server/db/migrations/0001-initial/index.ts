import { accounts } from './accounts';
import { basics } from './basics';
import { community } from './community';
import { directory } from './directory';
import { inbox } from './inbox';
import { listings } from './listings';
import { notifications } from './notifications';
import { revenue } from './revenue';
import { search } from './search';
import { stacks } from './stacks';
import { votes } from './votes';

export const initial = [
  basics,
  accounts,
  listings,
  revenue,
  stacks,
  directory,
  community,
  votes,
  inbox,
  notifications,
  search,
].join('\n');
