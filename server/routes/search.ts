import type { searchEndpoints } from '@knotyard/contract/api/search';
import { searchEverything, searchInGroup } from '../services/search';
import type { Routes } from './route';

export const searchRoutes: Routes<typeof searchEndpoints> = {
  search: ({ context, input }) => searchEverything(context, input.q),
  searchProducts: ({ context, input }) =>
    searchInGroup(context, 'products', input),
  searchTools: ({ context, input }) => searchInGroup(context, 'tools', input),
  searchFounders: ({ context, input }) =>
    searchInGroup(context, 'founders', input),
  searchThreads: ({ context, input }) =>
    searchInGroup(context, 'threads', input),
};
