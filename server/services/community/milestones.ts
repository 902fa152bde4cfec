import type { Milestone } from '@knotyard/contract/api/feeds';
import type { Page } from '@knotyard/contract/fields';
import { milestonePages } from '../../db/queries/community/feeds';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';

export const readMilestones = (
  context: Context,
  cursor?: string,
): Promise<JsonText<Page<Milestone>>> =>
  readPage(context, milestonePages, { cursor });
