import { statement } from '../statement';

export const addJob = statement<
  { name: string; payload: string; key?: string },
  object
>(`
  select id from graphile_worker.add_job($name, $payload::json, job_key => $key)`);

// A key for each second: were there one, a stream of calls would keep its row
// locked, and workers skip what is locked.
export const addJobSoon = statement<
  { name: string; payload: string; waitMs: number },
  object
>(`
  select graphile_worker.add_job($name, $payload::json, run_at => due, job_key => slot)
  from date_trunc('second', now() + ($waitMs + 1000) * interval '1 ms') due,
    concat_ws(':', $name::text, $payload::json, extract(epoch from due)) slot
  where not exists (select from graphile_worker.jobs where key = slot)`);

export const addUnhurriedJobs = statement<
  { name: string; payloads: string },
  object
>(`
  select count(*) from graphile_worker.add_jobs(array(
    select json_populate_record(
      null::graphile_worker.job_spec,
      json_build_object('identifier', $name::text, 'payload', payload, 'priority', 1))
    from json_array_elements($payloads::json) payload))`);
