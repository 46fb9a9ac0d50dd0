import express, { type Express, type RequestHandler } from 'express';
import type { StorePlatform } from '../../../core/records/accounts';
import { reportError } from '../operations/reportError';
import type { ApiServices } from '../services';
import { applyStoreNotice } from './applyStoreNotice';

/** Both stores redeliver a notice until they receive a success status. */
function createNoticeHandler(
  services: ApiServices,
  platform: StorePlatform,
): RequestHandler {
  return (request, response) => {
    applyStoreNotice(services, platform, {
      body: request.body,
      authorizationHeader: request.get('authorization'),
    }).then(
      () => response.sendStatus(200),
      (error: unknown) => {
        const code = reportError(error);
        response.sendStatus(code === 'unauthenticated' ? 401 : 503);
      },
    );
  };
}

export function createStoreNoticeApp(services: ApiServices): Express {
  return express()
    .disable('x-powered-by')
    .use(express.json())
    .post('/apple', createNoticeHandler(services, 'ios'))
    .post('/google', createNoticeHandler(services, 'android'));
}
