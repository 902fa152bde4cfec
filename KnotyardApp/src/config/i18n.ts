import i18next from 'i18next';
import { isolateText } from '@knotyard/contract/bidi';
import { LOCALE } from './locale';
import {
  common,
  errors,
  offline,
  tabs,
  time,
  votes,
  websiteActions,
} from './strings/common';
import { community } from './strings/community';
import { directory } from './strings/directory';
import { discover } from './strings/discover';
import { inbox } from './strings/inbox';
import { listings } from './strings/listings';
import { me } from './strings/me';
import { notifications } from './strings/notifications';
import { product } from './strings/product';
import { reports } from './strings/reports';
import { search } from './strings/search';
import { signIn } from './strings/signIn';
import { stacks } from './strings/stacks';

const translation = {
  common,
  community,
  directory,
  discover,
  errors,
  inbox,
  listings,
  me,
  notifications,
  offline,
  product,
  reports,
  search,
  signIn,
  stacks,
  tabs,
  time,
  votes,
  websiteActions,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// Hermes has no Intl.PluralRules. i18next then picks `_one` for 1 and `_other`
// for the rest, which suits English; most other languages need a polyfill.
void i18next.init({
  lng: LOCALE,
  resources: { [LOCALE]: { translation } },
  initAsync: false,
  // Values end up in native text, so they need bidi isolation, not HTML escaping.
  interpolation: { escape: isolateText },
});

export const i18n = i18next;
