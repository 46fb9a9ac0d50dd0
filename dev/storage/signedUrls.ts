import { createHmac } from 'node:crypto';

export interface MediaGrant {
  method: string;
  key: string;
  expiresAt: string;
  /** The required Content-Length of a PUT; empty for a GET. */
  sizeBytes: string;
  attachmentName: string;
}

export function signGrant(secret: string, grant: MediaGrant): string {
  const { method, key, expiresAt, sizeBytes, attachmentName } = grant;
  return createHmac('sha256', secret)
    .update(JSON.stringify([method, key, expiresAt, sizeBytes, attachmentName]))
    .digest('hex');
}

export function buildSignedUrl(
  baseUrl: string,
  secret: string,
  grant: MediaGrant,
): string {
  const path = grant.key.split('/').map(encodeURIComponent).join('/');
  const parameters = new URLSearchParams({
    expiresAt: grant.expiresAt,
    attachmentName: grant.attachmentName,
    signature: signGrant(secret, grant),
  });
  return `${baseUrl}/${path}?${parameters.toString()}`;
}
