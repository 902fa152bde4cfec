import type { Tool } from '@knotyard/contract/api/tools';
import type { Page } from '@knotyard/contract/fields';
import { jsonObject } from '../json';
import { pageQuery } from '../page';
import { toolFields } from '../tools';

/** Also the tools that the public list leaves out. */
export const catalogPages = pageQuery<{ searchText: string }, Page<Tool>>({
  item: jsonObject(toolFields('tool')),
  from: 'tools tool',
  where: "strpos(lower(name || ' ' || category), lower($searchText)) > 0",
  key: { '-tool.product_count': 'bigint', 'lower(tool.name)': 'text' },
  direction: 'asc',
});
