import { statement } from '../statement';

/** No row for the logo of a hidden product or the avatar of a suspended user. */
export const visiblePictureById = statement<{ id: string }, { webp: Buffer }>(`
  select webp from pictures
  where id = $id
    and not exists (select from products where logo_id = $id and hidden_by is not null)
    and not exists (select from users where avatar_id = $id and suspended_at is not null)`);
