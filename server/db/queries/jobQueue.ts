import { statement } from '../statement';

export const addJob = statement<
  { name: string; payload: string; key?: string },
  object
>(`
  select id from graphile_worker.add_job($name, $payload::json, job_key => $key)`);

// The job key includes the second. With a constant key, a stream of calls would
// keep the row locked, and workers skip locked rows.
export const addThrottledJob = statement<
  { name: string; payload: string; delayMs: number },
  object
>(`
  select graphile_worker.add_job($name, $payload::json, run_at => due, job_key => slot)
  from date_trunc('second', now() + ($delayMs + 1000) * interval '1 ms') due,
    concat_ws(':', $name::text, $payload::json, extract(epoch from due)) slot
  where not exists (select from graphile_worker.jobs where key = slot)`);

export const addLowPriorityJobs = statement<
  { name: string; payloads: string },
  object
>(`
  select count(*) from graphile_worker.add_jobs(array(
    select json_populate_record(
      null::graphile_worker.job_spec,
      json_build_object('identifier', $name::text, 'payload', payload, 'priority', 1))
    from json_array_elements($payloads::json) payload))`);

// A crash or a lost connection leaves a job locked. Only a whole worker pool can
// be unlocked, so any other job that it is running may run twice.
export const unlockAbandonedJobs = statement<object, object>(`
  select graphile_worker.force_unlock_workers(array[locked_by])
  from graphile_worker.jobs
  where locked_at < now() - interval '1 minute'
  group by locked_by`);

// By default the backoff grows to six hours, and retries stop after 25 attempts.
export const capRetryDelays = statement<object, object>(`
  select count(*)
  from (select now() + interval '5 minutes' as latest) retry,
    graphile_worker.reschedule_jobs(
      array(
        select id from graphile_worker.jobs
        where run_at > latest and attempts between 1 and max_attempts - 1),
      run_at => latest, max_attempts => 1000)`);

export const deleteExhaustedJobs = statement<object, object>(`
  select count(*) from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
    where attempts >= max_attempts and run_at < now() - interval '7 days'))`);

export interface Backlog {
  due: number;
  failing: number;
}

export const countBacklog = statement<object, Backlog>(`
  select
    count(*) filter (where run_at <= now() and locked_at is null)::int as due,
    count(last_error)::int as failing
  from graphile_worker.jobs
  where attempts < max_attempts`);
