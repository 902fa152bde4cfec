import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Listens on loopback, on any free port by default, and gives `host:port`. */
export const listen = async (server: Server, port = 0): Promise<string> => {
  await once(server.listen(port, LOOPBACK), 'listening');
  return `${LOOPBACK}:${(server.address() as AddressInfo).port}`;
};

export const stopListening = async (server: HttpServer): Promise<void> => {
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
};
