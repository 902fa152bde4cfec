import { statement, TODAY } from '../statement';

export const insertKnotEntries = statement<{ entries: string }>(`
  insert into knot_entries (cause_type, cause_id, user_id, amount, earned_on)
  select entry.*, ${TODAY} from json_to_recordset($entries)
    entry (cause text, "causeId" bigint, "userId" bigint, amount integer)
  on conflict do nothing`);
