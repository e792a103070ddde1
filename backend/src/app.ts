import { constants as zlibConstants } from 'node:zlib';

import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import swaggerUi from 'swagger-ui-express';

import type { AppContext } from './core/context.js';
import { createErrorHandler } from './core/errorHandler.js';
import { ApiError } from './core/errors.js';
import { createRequestLogger } from './core/logger.js';
import { buildOpenApiDocument } from './core/openapi.js';
import { LIMITS } from './core/rules.js';
import { createAuthPageMiddleware } from './modules/auth/auth.pages.js';
import { routes } from './routes.js';

const PREFLIGHT_CACHE_SECONDS = 7200;

const COMPRESSION_OPTIONS = {
  // On a snapshot, the default levels take over twice the time for an eighth fewer bytes.
  level: zlibConstants.Z_BEST_SPEED,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
  // Most responses hold one job, and fit in one round trip uncompressed.
  threshold: '8kb',
};

const SWAGGER_UI_OPTIONS = { customSiteTitle: 'Spokeday API', swaggerOptions: { validatorUrl: null } };

/** A browser client that may receive the sign-in redirect may also call the API. */
function getAllowedOrigins(redirectUris: string[]): string[] {
  return redirectUris.filter((uri) => /^https?:/.test(uri)).map((uri) => new URL(uri).origin);
}

export function createApp(context: AppContext): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  // Winston formats an entry before it compares the levels.
  if (logger.isLevelEnabled('http')) app.use(createRequestLogger(logger));
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(cors({ origin: getAllowedOrigins(config.AUTH_REDIRECT_URIS), maxAge: PREFLIGHT_CACHE_SECONDS }));
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(express.json({ limit: LIMITS.MAX_SYNC_BYTES }));
  app.use('/auth', createAuthPageMiddleware(config.AUTH_REDIRECT_URIS));

  const openApiDocument = buildOpenApiDocument(routes);
  app.get('/openapi.json', (_request, response) => response.json(openApiDocument));
  // The package's own index.html is a demo that loads another host's API.
  const sendDocsPage = swaggerUi.setup(openApiDocument, SWAGGER_UI_OPTIONS);
  app.get('/docs/index.html', sendDocsPage);
  app.use('/docs', swaggerUi.serve, sendDocsPage);

  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, (request, response) => {
      response.set('Cache-Control', 'no-store');
      return route.handleRequest(context, request, response);
    });
  }

  app.use((request) => {
    throw new ApiError('ROUTE_NOT_FOUND', `no route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
