import { AwsClient } from 'aws4fetch';
import { retry } from 'es-toolkit';
import { AppError } from '../../../core/errors';
import { MINUTE_MS, SECOND_MS } from '../../../core/limits';
import type { EpochMillis } from '../../../core/records/base';

/** Covers the transfer of the largest original. */
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
/** For 429 and 5xx responses. The library's default of 10 waits up to 51 s. */
const MAX_RETRIES = 4;
/** For connection errors, which the library does not retry. Every request is idempotent. */
const MAX_RECONNECTS = 2;

export interface S3Config {
  /** Path style (`https://host/bucket`) or virtual-hosted (`https://bucket.host`). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface S3Request {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  /** Empty to address the bucket. */
  key: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: Uint8Array;
}

export interface S3Client {
  /** Rejects with the code `not-found` on status 404, and on any other failure with a plain Error. */
  sendRequest(request: S3Request): Promise<Response>;
  presignRequest(
    request: S3Request,
    signedAt: EpochMillis,
    ttlMs: number,
  ): Promise<string>;
  /** The value of an `x-amz-copy-source` header. */
  getCopySource(key: string): string;
}

function encodeKey(key: string): string {
  return key.split('/').map(encodeURIComponent).join('/');
}

export function createS3Client({
  bucketUrl,
  ...credentials
}: S3Config): S3Client {
  const aws = new AwsClient({
    ...credentials,
    service: 's3',
    retries: MAX_RETRIES,
  });
  const baseUrl = bucketUrl.replace(/\/+$/, '');
  const { hostname, pathname } = new URL(baseUrl);
  const bucketName = pathname.split('/').at(-1) || hostname.split('.')[0];

  function buildUrl(key: string, query: Record<string, string> = {}): URL {
    const url = new URL(key ? `${baseUrl}/${encodeKey(key)}` : baseUrl);
    // URLSearchParams writes a space as "+", but the signature covers "%20".
    url.search = new URLSearchParams(query).toString().replaceAll('+', '%20');
    return url;
  }

  return {
    getCopySource: key => `/${bucketName}/${encodeKey(key)}`,

    async sendRequest({ method, key, query, headers, body }) {
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const options = {
        method,
        headers,
        signal,
        body: body as Uint8Array<ArrayBuffer> | undefined,
      };
      const response = await retry(
        () => aws.fetch(buildUrl(key, query), options),
        {
          retries: MAX_RECONNECTS,
          signal,
        },
      );
      if (response.ok) {
        return response;
      }
      await response.body?.cancel();
      const message = `S3 ${method} of key "${key}" returned status ${response.status}`;
      throw response.status === 404
        ? new AppError('not-found', message)
        : new Error(message);
    },

    async presignRequest({ method, key, query, headers }, signedAt, ttlMs) {
      const url = buildUrl(key, {
        ...query,
        'X-Amz-Expires': String(ttlMs / SECOND_MS),
      });
      const datetime = new Date(signedAt)
        .toISOString()
        .replace(/[:-]|\.\d+/g, '');
      const request = await aws.sign(url, {
        method,
        headers,
        // Without allHeaders, Content-Length is left out of the signature.
        aws: { signQuery: true, allHeaders: true, datetime },
      });
      return request.url;
    },
  };
}
