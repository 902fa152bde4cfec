import { statement } from '../statement';

export const addJob = statement<
  { name: string; payload: string; key?: string },
  object
>(`
  select id from graphile_worker.add_job($name, $payload::json, job_key => $key)`);
