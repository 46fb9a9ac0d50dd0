import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { AppError } from '../../../core/errors';
import type { MediaStore } from '../../../src/services/mediaStore';

/** Keeps each original in `directory` under its version id. */
export function createDirectoryMediaStore(directory: string): MediaStore {
  function getStagingPath(uploadId: string) {
    return path.join(directory, `${uploadId}.partial`);
  }

  function discardUpload(uploadId: string) {
    return rm(getStagingPath(uploadId), { force: true });
  }

  return {
    async putOriginal(file, target, { onProgress, signal }) {
      const uploadId = randomUUID();
      const versionId = randomUUID();
      await mkdir(directory, { recursive: true });
      try {
        const source = createReadStream(fileURLToPath(file.uri));
        source.on('data', () => onProgress(source.bytesRead / file.sizeBytes));
        await pipeline(source, createWriteStream(getStagingPath(uploadId)), {
          signal,
        });
      } catch (cause) {
        await discardUpload(uploadId);
        throw new AppError('upload-failed', `Cannot copy ${file.uri}`, {
          cause,
        });
      }
      await rename(getStagingPath(uploadId), path.join(directory, versionId));
      const fileId = target.type === 'new-file' ? randomUUID() : target.fileId;
      return { uploadId, fileId, versionId };
    },
    getPageUrl: async imageKey =>
      pathToFileURL(path.join(directory, imageKey)).href,
    delete: discardUpload,
  };
}
