import express from 'express';
import { createReviewApp } from '../../functions/src/reviewPage/createReviewApp';
import type { ApiServices } from '../../functions/src/services';
import { listenOnLoopback, type RunningServer } from '../listen';

const BASE_PATH = '/review';

/**
 * Serves the review function in this process as Cloud Functions would, under a
 * path prefix and after body parsing. Points `services.config` at the server.
 */
export async function serveReviewApp(
  services: ApiServices,
  assetDirectory: string,
): Promise<RunningServer> {
  const runtime = express().disable('x-powered-by');
  const server = await listenOnLoopback(runtime);
  const url = server.url + BASE_PATH;
  services.config.reviewBaseUrl = url;
  runtime.use(
    BASE_PATH,
    express.json(),
    express.urlencoded({ extended: true }),
    createReviewApp(services, assetDirectory),
  );
  return { url, stop: server.stop };
}
