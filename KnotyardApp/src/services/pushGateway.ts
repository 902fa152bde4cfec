export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The fields but the last are those that the server gave to the relay. */
export interface PushMessage {
  notificationId: string;
  kind: string;
  title: string;
  targetRef: string;
  /** True if it was tapped; false if it arrived with the app in front. */
  wasTapped: boolean;
}

export interface PushGateway {
  /** This device's token, or null when permission is denied. */
  register(): Promise<string | null>;
  /** A tap that started the app counts too. Returns the function that stops. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  permissionState(): Promise<PushPermission>;
}
