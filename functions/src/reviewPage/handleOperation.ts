import type { Request, Response } from 'express';
import { reportError } from '../operations/reportError';
import {
  runReviewerOperation,
  type OperationRequest,
} from '../operations/runOperation';
import type { ApiServices } from '../services';
import {
  createSessionCookie,
  readCredentials,
  setSessionCookie,
} from './credentials';
import { getHttpStatus } from './httpStatus';
import type { Site } from './site';

function isSameOriginRequest(site: Site, request: Request): boolean {
  const fetchSite = request.get('Sec-Fetch-Site');
  if (fetchSite) {
    return fetchSite === 'same-origin';
  }
  // Under `Referrer-Policy: no-referrer`, older browsers send `Origin: null`.
  return [undefined, 'null', site.origin].includes(request.get('Origin'));
}

export async function handleOperation(
  services: ApiServices,
  site: Site,
  request: Request,
  response: Response,
): Promise<void> {
  // A cross-origin JSON request needs a CORS preflight, which is never granted.
  if (!request.is('application/json') || !isSameOriginRequest(site, request)) {
    response.status(403).json({ code: 'invalid-input' });
    return;
  }
  try {
    const operation = request.body as OperationRequest;
    const credentials = readCredentials(request);
    const issuedCookie =
      operation.name === 'setReviewerName'
        ? (credentials.sessionCookie ?? createSessionCookie())
        : null;
    const result = await runReviewerOperation(
      services,
      {
        ...credentials,
        sessionCookie: issuedCookie ?? credentials.sessionCookie,
      },
      operation,
    );
    if (issuedCookie) {
      setSessionCookie(site, response, issuedCookie);
    }
    response.json({ result });
  } catch (error) {
    const code = reportError(error);
    response.status(getHttpStatus(code)).json({ code });
  }
}
