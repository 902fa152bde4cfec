import { updateProfile } from '@knotyard/server/services/accounts/profile';
import { createUser } from '@knotyard/server/services/accounts/users';
import { INVESTORS } from '../content/investors';
import { CROWD, LOGINS, OTHERS } from '../content/people';
import { PRODUCTS } from '../content/products';
import { type Cast, entriesOf, type Stage } from '../stage';
import { listedAt } from './products';

const lettersOf = (name: string): string =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

export const addPeople = async (stage: Stage): Promise<Cast> => {
  const { context } = stage;
  const opening = stage.momentOf({ months: 25 });
  const idsByName = new Map<string, string>();
  const handles = new Set<string>();

  const chooseHandle = (name: string): string => {
    const short = lettersOf(name.replace(/ \S+$/, ''));
    const handle = handles.has(short) ? lettersOf(name) : short;
    handles.add(handle);
    return handle;
  };

  const join = async (displayName: string, at = opening): Promise<string> => {
    stage.travelTo(at);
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

  const people = {} as Cast['people'];
  for (const [key, { founder }] of entriesOf(PRODUCTS)) {
    people[key] =
      idsByName.get(founder) ?? (await join(founder, listedAt(stage, key)));
  }
  for (const [key, { person }] of entriesOf(INVESTORS)) {
    people[key] = await join(person);
  }
  for (const [key, name] of entriesOf(OTHERS)) {
    people[key] = await join(name);
  }

  const crowd = [];
  for (const [givenNames, familyNames] of CROWD) {
    for (const given of givenNames) {
      for (const family of familyNames) {
        crowd.push(await join(`${given} ${family}`));
      }
    }
  }
  return { people, crowd };
};
