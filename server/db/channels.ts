import type pg from 'pg';
import createSubscriber from 'pg-listen';

const RETRY_MS = 500;
const CHECK_MS = 10_000;
const TIMEOUT_MS = 5_000;

// NOTIFY takes under 8,000 bytes, and a code point takes up to four.
const PIECE = /.{1,1990}/gsu;

/**
 * Sends text of any length to every listener. PostgreSQL delivers the pieces of
 * one statement together and in order; each begins like `2/3 `.
 */
export const sendInPieces = async (
  pool: pg.Pool,
  channel: string,
  text: string,
): Promise<void> => {
  const pieces = text
    .match(PIECE)
    ?.map((piece, index, { length }) => `${index + 1}/${length} ${piece}`);
  await pool.query(
    'select pg_notify($1, piece) from unnest($2::text[]) piece',
    [channel, pieces],
  );
};

type OnPayload = (payload: string) => void;

export const joinPieces = (onWhole: OnPayload): OnPayload => {
  let text = '';
  return payload => {
    const [place, total] = payload.split(/[/ ]/, 2);
    const piece = payload.slice(payload.indexOf(' ') + 1);
    text = place === '1' ? piece : text + piece;
    if (place === total) {
      onWhole(text);
    }
  };
};

interface ListenerOptions {
  url: string;
  channels: Record<string, OnPayload>;
  /** Listening has begun again, and what was sent meanwhile is lost. */
  onResume: () => void;
  onError: (error: Error) => void;
}

/** Listens, through any outage, until the function that it gives is called. */
export const listenToChannels = async ({
  url,
  channels,
  onResume,
  onError,
}: ListenerOptions): Promise<() => Promise<void>> => {
  let isStopped = false;
  const subscriber = createSubscriber(
    {
      connectionString: url,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    },
    {
      parse: String,
      paranoidChecking: CHECK_MS,
      retryTimeout: Infinity,
      // `close` doesn't stop a reconnection that is under way; throwing does.
      retryInterval: () => {
        if (isStopped) {
          throw new Error('Listening has stopped');
        }
        return RETRY_MS;
      },
    },
  );
  subscriber.events.on('error', onError);
  await subscriber.connect();
  for (const [channel, onPayload] of Object.entries(channels)) {
    subscriber.notifications.on(channel, payload => {
      try {
        onPayload(payload);
      } catch (error) {
        onError(error as Error);
      }
    });
    await subscriber.listenTo(channel);
  }
  subscriber.events.on('connected', () =>
    isStopped ? subscriber.close() : onResume(),
  );

  return () => {
    isStopped = true;
    return subscriber.close();
  };
};
