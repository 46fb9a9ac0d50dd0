import { join } from 'node:path';
import express from 'express';
import { LOOPBACK_HOST, type DevEndpoints } from '../endpoints';
import { ROOT_DIRECTORY } from '../paths';
import { ensureSampleAccount } from '../seed/sampleAccount';
import type { StackConnection } from './connectToStack';
import { createPreviewRouter } from './previewRouter';

/** Serves the preview with hot reloading. Returns the stop function. */
export async function startPreviewServer(
  endpoints: DevEndpoints,
  stack: StackConnection,
): Promise<() => Promise<void>> {
  const routes = express()
    .use(createPreviewRouter(endpoints))
    .get('/dev/sample-account', (_request, response, next) => {
      ensureSampleAccount(stack)
        .then(({ userId }) => stack.getSignInUrl(userId))
        .then(url => response.redirect(url), next);
    })
    .get('/dev/sample-link', (_request, response, next) => {
      ensureSampleAccount(stack).then(
        ({ shareUrl }) => response.redirect(shareUrl ?? '/frame.html'),
        next,
      );
    });

  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: join(ROOT_DIRECTORY, 'dev/preview/vite.config.mts'),
    logLevel: 'warn',
    server: {
      host: LOOPBACK_HOST,
      port: endpoints.ports.app,
      strictPort: true,
      warmup: { clientFiles: ['main.tsx'] },
    },
    plugins: [
      {
        name: 'dev-routes',
        configureServer: ({ middlewares }) => void middlewares.use(routes),
      },
    ],
  });
  await server.listen();
  return () => server.close();
}
