import type { toolEndpoints } from '@knotyard/contract/api/tools';
import {
  readTool,
  readToolProducts,
  readTools,
} from '../services/stacks/tools';
import type { Routes } from './route';

export const toolRoutes: Routes<typeof toolEndpoints> = {
  listTools: ({ context, input }) => readTools(context, input),
  getTool: ({ context, input }) => readTool(context, input.id),
  listToolProducts: ({ context, input }) => readToolProducts(context, input),
};
