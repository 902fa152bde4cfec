import { createServer, type Server } from 'node:http';

const CLOSE_IDLE_EVERY_MS = 50;

export const createHttpServer = (): Server =>
  createServer({
    headersTimeout: 10_000,
    requestTimeout: 120_000,
    connectionsCheckingInterval: 2_000,
    // Above the minute that load balancers keep a connection, so they close first.
    keepAliveTimeout: 65_000,
  });

/** Stops listening, and ends each connection once it has had its answer. */
export const drain = async (httpServer: Server): Promise<void> => {
  httpServer.prependListener('request', (_, response) =>
    response.setHeader('Connection', 'close'),
  );
  const timer = setInterval(
    () => httpServer.closeIdleConnections(),
    CLOSE_IDLE_EVERY_MS,
  );
  await new Promise(resolve => httpServer.close(resolve));
  clearInterval(timer);
};
