import type { NotificationKind } from '@knotyard/contract/api/notifications';

const TIMEOUT_MS = 10_000;

export interface Push {
  token: string;
  platform: string;
  notificationId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  targetRef: string;
}

export interface PushSender {
  /** Rejects unless the push has been taken, so that its job is retried. */
  send(push: Push): Promise<void>;
}

export const createPushRelay = (url: string): PushSender => ({
  send: async push => {
    const answer = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(push),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await answer.body?.cancel();
    if (!answer.ok) {
      throw new Error(`The push relay answered ${answer.status}`);
    }
  },
});
