import type { threadEndpoints } from '@knotyard/contract/api/threads';
import { readPosts } from '../services/community/posts';
import { readThread, readThreads } from '../services/community/threads';
import type { Routes } from './route';

export const threadRoutes: Routes<typeof threadEndpoints> = {
  listThreads: ({ context, input }) => readThreads(context, input),
  getThread: ({ context, input }) => readThread(context, input),
  listPosts: ({ context, input }) => readPosts(context, input),
};
