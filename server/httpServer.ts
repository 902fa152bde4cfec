import { createServer, type Server } from 'node:http';

const CLOSE_IDLE_INTERVAL_MS = 50;

export const createHttpServer = (): Server =>
  createServer({
    headersTimeout: 10_000,
    requestTimeout: 120_000,
    connectionsCheckingInterval: 2_000,
    // Above the usual 60 s idle timeout of a load balancer, so it closes first.
    keepAliveTimeout: 65_000,
  });

/** Stops accepting connections, and waits for in-flight requests to finish. */
export const drainHttpServer = async (httpServer: Server): Promise<void> => {
  httpServer.prependListener('request', (_, response) =>
    response.setHeader('Connection', 'close'),
  );
  // `close` ends only the keep-alive connections that are idle when it is called.
  const timer = setInterval(
    () => httpServer.closeIdleConnections(),
    CLOSE_IDLE_INTERVAL_MS,
  );
  await new Promise(resolve => httpServer.close(resolve));
  clearInterval(timer);
};
