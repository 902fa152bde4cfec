import type { Person } from '@knotyard/contract/api/people';
import { PAGE_SIZE } from '@knotyard/contract/limits';
import { type JsonText, statement } from '../statement';
import { jsonArray, jsonObject } from './json';
import { personFields } from './presenters';

export const peopleCalled = statement<
  { userId: string; name: string },
  JsonText<Person[]>
>(
  `select ${jsonArray(
    jsonObject(personFields('person')),
    `from users person, lower($name) wanted
    where person.id <> $userId and person.suspended_at is null
      and (starts_with(handle, wanted)
        or strpos(' ' || lower(display_name), ' ' || wanted) > 0)
    order by handle = wanted desc, knots desc, id limit ${PAGE_SIZE}`,
  )}`,
);
