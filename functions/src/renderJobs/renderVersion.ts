import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { AppError } from '../../../core/errors';
import type { Page, Version } from '../../../core/records/proofs';
import type { OpenDocument } from '../rendering/types';
import type { BaseServices, RenderingServices } from '../services';
import { withTemporaryDirectory } from '../temporaryDirectory';
import { getAttemptPrefixes } from './attemptPrefixes';
import { moveOriginalFromStaging } from './moveOriginalFromStaging';
import type { Attempt } from './renderJob';
import { storePages } from './storePages';

export interface RenderResult extends Pick<
  Version,
  'sha256' | 'kind' | 'mime' | 'convertedPdfKey'
> {
  /** Ordered by index. */
  pages: Page[];
}

async function assertFileSize(
  path: string,
  expectedBytes: number,
): Promise<void> {
  const { size } = await stat(path);
  if (size !== expectedBytes) {
    throw new AppError(
      'upload-failed',
      `Original has ${size} bytes, expected ${expectedBytes}`,
    );
  }
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

async function storeConvertedPdf(
  { objectStore }: BaseServices,
  attempt: Attempt,
  { convertedPdfPath }: OpenDocument,
): Promise<string | null> {
  if (!convertedPdfPath) {
    return null;
  }
  const key = `${getAttemptPrefixes(attempt).convertedPdf}converted.pdf`;
  await objectStore.putObject(
    key,
    await readFile(convertedPdfPath),
    'application/pdf',
  );
  return key;
}

/** Checks, hashes and renders the attempt's own copy of the upload, and stores the pages. */
export async function renderVersion(
  services: RenderingServices,
  attempt: Attempt,
): Promise<RenderResult> {
  const { sizeBytes, originalName } = attempt.version;
  const originalKey = await moveOriginalFromStaging(services, attempt);
  return withTemporaryDirectory(async directory => {
    const inputPath = join(directory, 'original');
    await services.objectStore.downloadObject(originalKey, inputPath);
    await assertFileSize(inputPath, sizeBytes);
    const document = await services.renderer.openDocument(
      inputPath,
      originalName,
    );
    try {
      const [pages, sha256] = await Promise.all([
        storePages(services, attempt, document),
        hashFile(inputPath),
      ]);
      const convertedPdfKey = await storeConvertedPdf(
        services,
        attempt,
        document,
      );
      const { kind, mime } = document;
      return { pages, sha256, kind, mime, convertedPdfKey };
    } finally {
      await document.close();
    }
  });
}
