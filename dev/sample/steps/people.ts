import { updateProfile } from '@knotyard/server/services/accounts/profile';
import { createUser } from '@knotyard/server/services/accounts/users';
import { INVESTORS } from '../content/investors';
import { VOTER_NAMES, LOGINS, OTHER_PEOPLE } from '../content/people';
import { PRODUCTS } from '../content/products';
import { type SeededUsers, getEntries, type SeedContext } from '../seedContext';
import { getListingDate } from './products';

const toAsciiLetters = (name: string): string =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

export const addPeople = async (seed: SeedContext): Promise<SeededUsers> => {
  const { context } = seed;
  const earliestSignUp = seed.getPastInstant({ months: 25 });
  const idsByName = new Map<string, string>();
  const handles = new Set<string>();

  const chooseHandle = (name: string): string => {
    const short = toAsciiLetters(name.replace(/ \S+$/, ''));
    const handle = handles.has(short) ? toAsciiLetters(name) : short;
    handles.add(handle);
    return handle;
  };

  const addUser = async (
    displayName: string,
    createdAt = earliestSignUp,
  ): Promise<string> => {
    seed.setClock(createdAt);
    const handle = chooseHandle(displayName);
    const login = Object.values(LOGINS).find(
      ({ name }) => name === displayName,
    );
    const { id } = await createUser(
      context,
      login?.email ?? `${handle}@members.example`,
    );
    await updateProfile(context, id, { displayName, handle });
    idsByName.set(displayName, id);
    return id;
  };

  const people = {} as SeededUsers['people'];
  for (const [key, { founder }] of getEntries(PRODUCTS)) {
    people[key] =
      idsByName.get(founder) ??
      (await addUser(founder, getListingDate(seed, key)));
  }
  for (const [key, { person }] of getEntries(INVESTORS)) {
    people[key] = await addUser(person);
  }
  for (const [key, name] of getEntries(OTHER_PEOPLE)) {
    people[key] = await addUser(name);
  }

  const voterIds = [];
  for (const [givenNames, familyNames] of VOTER_NAMES) {
    for (const given of givenNames) {
      for (const family of familyNames) {
        voterIds.push(await addUser(`${given} ${family}`));
      }
    }
  }
  return { people, voterIds };
};
