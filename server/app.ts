import { API_ROOT } from '@knotyard/contract/endpoint';
import compression from 'compression';
import helmet from 'helmet';
import {
  batchRequests,
  drainHttpServer,
  type ExpressServer,
} from './httpServer';
import { createAccessLog } from './middleware/accessLog';
import { createErrorHandler, sendJsonError } from './middleware/errorHandler';
import { createResponseCache } from './routes/responseCache';
import { createApiRouter } from './routes/apiRouter';
import { createOpenApiRouter } from './routes/openApi';
import { createPictureRouter } from './routes/pictures';
import { createProviderCallbackRouter } from './routes/providerCallback';
import { PROVIDER_CALLBACK_ROOT } from './services/accounts/openId';
import {
  closeContext,
  type Context,
  type Dependencies,
  openContext,
} from './services/context';
import { serveSockets } from './socket/serveSockets';
import { createWebsiteRouter } from './website/router';

interface Knotyard {
  context: Context;
  /** Drains in-flight requests, then closes every connection. */
  close(): Promise<void>;
}

/** Serves the API, the live socket and the website on an HTTP server. */
export const serveKnotyard = async (
  httpServer: ExpressServer,
  dependencies: Dependencies,
): Promise<Knotyard> => {
  const context = openContext(dependencies);
  const responseCache = createResponseCache();

  const { app } = httpServer;
  app.disable('x-powered-by');
  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.use(createAccessLog(context.logger));
  app.use(API_ROOT, createApiRouter(context, responseCache));
  // The API above compresses its own responses, so that it can cache them.
  app.use(helmet(), compression());
  app.use('/pictures', createPictureRouter(context));
  app.use('/openapi.json', createOpenApiRouter(context.settings.PUBLIC_URL));
  app.use(PROVIDER_CALLBACK_ROOT, createProviderCallbackRouter(context));
  app.use(createWebsiteRouter(context, responseCache));
  // Express's own last handler would show the stack.
  app.use(createErrorHandler(context, sendJsonError));
  httpServer.on('request', batchRequests(app));
  const closeSockets = await serveSockets(httpServer, context);

  return {
    context,
    close: async () => {
      await closeSockets();
      await drainHttpServer(httpServer);
      await closeContext(context);
    },
  };
};
