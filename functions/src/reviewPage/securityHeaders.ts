import { hash } from 'node:crypto';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(): RequestHandler[] {
  return [
    helmet({
      // The policy depends on the page; see formatContentSecurityPolicy.
      contentSecurityPolicy: false,
      referrerPolicy: { policy: 'no-referrer' },
      strictTransportSecurity: { includeSubDomains: false },
      xFrameOptions: { action: 'deny' },
    }),
    (_request, response, next) => {
      response.set('X-Robots-Tag', 'noindex, nofollow, noimageindex');
      next();
    },
  ];
}

/** `imageOrigin` is null for a static page, which loads no script or artwork. */
export function formatContentSecurityPolicy(
  stylesheet: string,
  imageOrigin: string | null,
): string {
  const resourceDirectives = imageOrigin
    ? [
        "script-src 'self'",
        "connect-src 'self'",
        `img-src data: ${imageOrigin}`,
      ]
    : ['img-src data:'];
  return [
    "default-src 'none'",
    `style-src 'sha256-${hash('sha256', stylesheet, 'base64')}'`,
    ...resourceDirectives,
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}
