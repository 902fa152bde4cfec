import { createServer } from 'node:http';
import { listen, stopListening } from './listen';

const DEFAULT_PORT = 4100;
// The server, the app, the mailbox and two identity providers.
const PORTS_NEEDED = 5;
const LOWEST = 1024;
const HIGHEST = 65_536 - PORTS_NEEDED;

const requireFree = async (port: number): Promise<void> => {
  const probe = createServer();
  await listen(probe, port).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(
          `Port ${port} is taken: stop what is using it, or set PORT to the first of ${PORTS_NEEDED} free ports.`,
        )
      : error;
  });
  await stopListening(probe);
};

interface Ports {
  server: number;
  app: number;
  mailbox: number;
  firstIssuer: number;
}

/** The ports that start at `PORT`, each checked to be free. */
export const choosePorts = async (): Promise<Ports> => {
  const first = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(first) || first < LOWEST || first > HIGHEST) {
    throw new Error(`PORT must be a number from ${LOWEST} to ${HIGHEST}.`);
  }
  for (let port = first; port < first + PORTS_NEEDED; port++) {
    await requireFree(port);
  }
  return {
    server: first,
    app: first + 1,
    mailbox: first + 2,
    firstIssuer: first + 3,
  };
};
