import { writeFile } from 'node:fs/promises';
import formatContentDisposition from 'content-disposition';
import { XMLParser } from 'fast-xml-parser';
import { getErrorCode } from '../../../core/errors';
import {
  SECOND_MS,
  SIGNED_URL_TTL_MS,
  UPLOAD_RESERVATION_TTL_MS,
} from '../../../core/limits';
import {
  getDownloadSigningTime,
  type ObjectInfo,
  type ObjectStore,
} from './objectStore';
import { createS3Client, type S3Client, type S3Config } from './s3Client';

export type { S3Config };

interface ListObjectsResponse {
  ListBucketResult: {
    Contents?: { Key: string; Size: string; LastModified: string }[];
    NextContinuationToken?: string;
  };
}

const BINARY_HEADERS = { 'Content-Type': 'application/octet-stream' };

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: tagName => tagName === 'Contents',
});

function ignoreNotFound(error: unknown): null {
  if (getErrorCode(error) !== 'not-found') {
    throw error;
  }
  return null;
}

async function* listObjects(
  client: S3Client,
  prefix: string,
): AsyncIterable<ObjectInfo> {
  let token: string | undefined;
  do {
    const response = await client.sendRequest({
      method: 'GET',
      key: '',
      query: {
        'list-type': '2',
        prefix,
        ...(token && { 'continuation-token': token }),
      },
    });
    const { ListBucketResult: listing } = xmlParser.parse(
      await response.text(),
    ) as ListObjectsResponse;
    for (const { Key, Size, LastModified } of listing.Contents ?? []) {
      yield {
        key: Key,
        sizeBytes: Number(Size),
        modifiedAt: Date.parse(LastModified),
      };
    }
    token = listing.NextContinuationToken;
  } while (token);
}

export function createS3ObjectStore(config: S3Config): ObjectStore {
  const client = createS3Client(config);
  return {
    listObjects: prefix => listObjects(client, prefix),

    async putObject(key, body, contentType) {
      const headers = { 'Content-Type': contentType };
      await client.sendRequest({ method: 'PUT', key, headers, body });
    },

    async getObject(key) {
      const response = await client.sendRequest({ method: 'GET', key });
      return Buffer.from(await response.arrayBuffer());
    },

    async downloadObject(key, destinationPath) {
      const response = await client.sendRequest({ method: 'GET', key });
      await writeFile(destinationPath, response.body ?? '');
    },

    async copyObject(sourceKey, destinationKey) {
      const response = await client.sendRequest({
        method: 'PUT',
        key: destinationKey,
        headers: {
          'x-amz-copy-source': client.getCopySource(sourceKey),
          // Drops headers that the uploader chose, such as Content-Encoding.
          'x-amz-metadata-directive': 'REPLACE',
          ...BINARY_HEADERS,
        },
      });
      // A copy that fails after it has started still has status 200.
      if (!(await response.text()).includes('<CopyObjectResult')) {
        throw new Error(`S3 copy to key "${destinationKey}" did not complete`);
      }
    },

    async findObject(key) {
      const response = await client
        .sendRequest({ method: 'HEAD', key })
        .catch(ignoreNotFound);
      return (
        response && {
          key,
          sizeBytes: Number(response.headers.get('content-length')),
          modifiedAt: Date.parse(response.headers.get('last-modified') ?? ''),
        }
      );
    },

    async deleteObject(key) {
      await client.sendRequest({ method: 'DELETE', key }).catch(ignoreNotFound);
    },

    async signUpload(key, sizeBytes) {
      const url = await client.presignRequest(
        {
          method: 'PUT',
          key,
          headers: { ...BINARY_HEADERS, 'Content-Length': String(sizeBytes) },
        },
        Date.now(),
        UPLOAD_RESERVATION_TTL_MS,
      );
      return { url, headers: BINARY_HEADERS };
    },

    signDownload(key, attachmentName) {
      const query = {
        'response-cache-control': `private, max-age=${SIGNED_URL_TTL_MS / SECOND_MS}`,
        ...(attachmentName && {
          'response-content-disposition': formatContentDisposition(
            attachmentName,
            {
              // S3 echoes this value as a header, which must be ASCII.
              fallback: attachmentName.replace(/[^\x20-\x7e]/g, '_'),
            },
          ),
        }),
      };
      return client.presignRequest(
        { method: 'GET', key, query },
        getDownloadSigningTime(),
        SIGNED_URL_TTL_MS,
      );
    },
  };
}
