import type { Notification } from '@knotyard/contract/api/notifications';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushMessage = Pick<Notification, 'title' | 'detail' | 'targetRef'>;

export interface PushGateway {
  /** This device's token, or null when permission is denied. */
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  permissionState(): Promise<PushPermission>;
}
