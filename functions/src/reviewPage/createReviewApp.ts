import { join } from 'node:path';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import express, { type Express } from 'express';
import type { ApiServices } from '../services';
import { handleOperation } from './handleOperation';
import { createSecurityHeaders } from './securityHeaders';
import { sendDeleteAccountPage } from './sendDeleteAccountPage';
import { sendErrorPage } from './sendErrorPage';
import { sendReviewPage } from './sendReviewPage';
import { loadSite } from './site';
import { submitDeletionForm } from './submitDeletionForm';
import { sendTranslations } from './translations';

/**
 * `assetDirectory` is the output directory of reviewer/vite.config.mts.
 * The Cloud Functions runtime parses JSON bodies before this app runs.
 */
export function createReviewApp(
  services: ApiServices,
  assetDirectory: string,
): Express {
  const site = loadSite(services.config.reviewBaseUrl, assetDirectory);
  const app = express();
  app.disable('etag');
  app.use(createSecurityHeaders(), compression(), cookieParser());

  app.use(
    '/assets',
    express.static(join(assetDirectory, 'assets'), {
      immutable: true,
      maxAge: '1y',
      redirect: false,
    }),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/translations/:locale', sendTranslations);
  app.get('/delete-account', (request, response) =>
    sendDeleteAccountPage(site, request, response),
  );
  app.post('/delete-account', (request, response) => {
    void submitDeletionForm(services, request).then(formState =>
      sendDeleteAccountPage(site, request, response, formState),
    );
  });
  app.get('/r/:token', (request, response) => {
    void sendReviewPage(services, site, request, response);
  });
  app.post('/r/:token/operations', (request, response) => {
    void handleOperation(services, site, request, response);
  });

  app.use((request, response) =>
    sendErrorPage(site, request, response, 'link-gone'),
  );
  // Express raises URIError for a token with malformed percent-encoding.
  app.use(((error, request, response, next) =>
    error instanceof URIError
      ? sendErrorPage(site, request, response, 'link-gone')
      : next(error)) satisfies express.ErrorRequestHandler);
  return app;
}
