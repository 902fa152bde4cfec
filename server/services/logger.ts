import { type DestinationStream, type Logger, pino } from 'pino';

// Database errors carry their statement's values, so only these fields are kept.
const describeError = ({ name, message, stack }: Error): object => ({
  name,
  message,
  stack,
});

export const createLogger = (
  level = 'info',
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger => pino({ level, serializers: { err: describeError } }, destination);
