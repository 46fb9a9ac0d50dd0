import { randomBytes } from 'node:crypto';
import type { Request, Response } from 'express';
import { DAY_MS } from '../../../core/limits';
import type { LinkCredentials } from '../operations/resolveCallers';
import type { Site } from './site';

/** The only cookie name that Firebase Hosting forwards to a function. */
const SESSION_COOKIE_NAME = '__session';
const SESSION_COOKIE_PATTERN = /^[\w-]{43}$/;
/** Browsers cap a cookie's lifetime at 400 days. */
const SESSION_COOKIE_TTL_MS = 400 * DAY_MS;

export function readCredentials(request: Request): LinkCredentials {
  const cookie: unknown = request.cookies[SESSION_COOKIE_NAME];
  const isValidCookie =
    typeof cookie === 'string' && SESSION_COOKIE_PATTERN.test(cookie);
  return {
    // A link copied from a sentence often carries its trailing punctuation.
    shareToken: /^[a-z\d]*/i.exec(request.params.token)![0].toLowerCase(),
    sessionCookie: isValidCookie ? cookie : null,
  };
}

export function createSessionCookie(): string {
  return randomBytes(32).toString('base64url');
}

export function setSessionCookie(
  site: Site,
  response: Response,
  sessionCookie: string,
): void {
  response.cookie(SESSION_COOKIE_NAME, sessionCookie, {
    httpOnly: true,
    maxAge: SESSION_COOKIE_TTL_MS,
    path: `${site.basePath}/r`,
    sameSite: 'lax',
    secure: site.origin.startsWith('https:'),
  });
}
