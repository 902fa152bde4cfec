import { statement } from '../statement';

/** How the tools other than `name` spell a category. */
export const categorySpelling = statement<
  { name: string; category: string },
  { category: string }
>(`
  select category from tools
  where lower(category) = lower($category) and lower(name) <> lower($name)
  limit 1`);
