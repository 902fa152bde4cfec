import type { ValidInputOf } from '@knotyard/contract/endpoints';
import { statement } from '../statement';

export const upsertDevice = statement<
  ValidInputOf<'registerDevice'> & { sessionId: string }
>(`
  with replaced as (
    delete from devices where session_id = $sessionId and token <> $token
  )
  insert into devices (session_id, token, platform)
  values ($sessionId, $token, $platform)
  on conflict (token) do update set
    session_id = excluded.session_id, platform = excluded.platform`);
