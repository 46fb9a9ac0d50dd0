import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import express, { type Express, type Request } from 'express';
import { signGrant, type MediaGrant } from './signedUrls';
import { writeAtomically } from './writeAtomically';

function findValidGrant(request: Request, secret: string): MediaGrant | null {
  const query = request.query as Partial<Record<string, string>>;
  const grant: MediaGrant = {
    method: request.method,
    key: decodeURIComponent(request.path.slice(1)),
    expiresAt: query.expiresAt ?? '',
    sizeBytes: request.get('content-length') ?? '',
    attachmentName: query.attachmentName ?? '',
  };
  const isValid =
    query.signature === signGrant(secret, grant) &&
    Number(grant.expiresAt) > Date.now();
  return isValid ? grant : null;
}

/** Serves the signed URLs of a directory object store. */
export function createMediaApp(directory: string, secret: string): Express {
  return express().use((request, response, next) => {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Methods': 'GET, PUT',
      'Access-Control-Allow-Headers': 'Content-Type',
    });
    if (request.method === 'OPTIONS') {
      response.sendStatus(204);
      return;
    }
    const grant = findValidGrant(request, secret);
    if (!grant) {
      response.sendStatus(403);
    } else if (grant.method === 'PUT') {
      writeAtomically(join(directory, grant.key), path =>
        pipeline(request, createWriteStream(path)),
      ).then(() => response.sendStatus(200), next);
    } else {
      if (grant.attachmentName) {
        response.attachment(grant.attachmentName);
      }
      response.sendFile(grant.key, { root: directory, maxAge: '15m' });
    }
  });
}
