import { joinPieces, listenToChannels } from '../../db/channels';
import type { Context } from '../context';
import { type Delivery, LIVE_CHANNEL } from './liveBus';

interface LiveListener {
  onDelivery(delivery: Delivery): void;
  onSessionEnded(sessionId: string): void;
  /** The database was away, so events of both kinds may have been missed. */
  onResume(): void;
}

/** Hears what any process publishes, until the function it gives is called. */
export const listenToLiveBus = (
  { settings, logger }: Context,
  { onDelivery, onSessionEnded, onResume }: LiveListener,
): Promise<() => Promise<void>> =>
  listenToChannels({
    url: settings.DATABASE_URL,
    channels: {
      [LIVE_CHANNEL]: joinPieces(text => JSON.parse(text).forEach(onDelivery)),
      session_ended: onSessionEnded,
    },
    onResume,
    onError: err => logger.warn({ err }, 'The live listener failed'),
  });
