import type { Role } from '@knotyard/contract/api/people';

export const isInvestor = (person: { role: Role } | null): boolean =>
  person !== null && person.role !== 'founder';
