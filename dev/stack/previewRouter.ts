import { Router } from 'express';
import type { DevEndpoints } from '../endpoints';

/** Tells the preview in the browser which stack serves it. */
export function createPreviewRouter({
  projectId,
  ports,
}: DevEndpoints): Router {
  return Router().get('/dev/endpoints.js', (_request, response) => {
    response
      .type('js')
      .send(`window.devEndpoints = ${JSON.stringify({ projectId, ports })};`);
  });
}
