import {
  type NotificationChannel,
  notificationKind,
  type NotificationPref,
} from '@knotyard/contract/api/notifications';
import type { AnswerOf, ValidInputOf } from '@knotyard/contract/endpoints';
import { type JsonText, statement } from '../statement';
import { jsonArray, jsonObject } from './json';

const DEFAULTS: Record<NotificationChannel, boolean> = {
  push: true,
  email: false,
};

export const wants = (
  channel: NotificationChannel,
  userId: string,
  kind: string,
): string => `coalesce((
  select pref.${channel} from notification_prefs pref
  where pref.user_id = ${userId} and pref.kind = ${kind}
), ${DEFAULTS[channel]})`;

const PREF = jsonObject<NotificationPref>({
  userId: '$userId::bigint::text',
  kind: 'kind',
  push: `coalesce(pref.push, ${DEFAULTS.push})`,
  email: `coalesce(pref.email, ${DEFAULTS.email})`,
});

export const prefsOfUser = statement<
  { userId: string },
  JsonText<AnswerOf<'listNotificationPrefs'>>
>(`
  select ${jsonObject<AnswerOf<'listNotificationPrefs'>>({
    items: jsonArray(
      PREF,
      `from unnest('{${notificationKind.options}}'::text[])
          with ordinality kinds (kind, place)
        left join (
          select * from notification_prefs where user_id = $userId::bigint
        ) pref using (kind)
      order by place`,
    ),
    nextCursor: 'null',
  })}`);

export const upsertPref = statement<
  ValidInputOf<'setNotificationPref'> & { userId: string },
  { saved: NotificationPref }
>(`
  insert into notification_prefs as pref (user_id, kind, push, email)
  values ($userId::bigint, $kind, $push, $email)
  on conflict (user_id, kind) do update set
    push = coalesce(excluded.push, pref.push),
    email = coalesce(excluded.email, pref.email)
  returning ${PREF} as saved`);
