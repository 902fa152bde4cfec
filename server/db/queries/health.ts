import type { AnswerOf } from '@knotyard/contract/endpoints';
import { type JsonText, statement } from '../statement';

export const ping = statement<object, JsonText<AnswerOf<'checkHealth'>>>(
  "select json_build_object('status', 'ok')",
);
