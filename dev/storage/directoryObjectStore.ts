import { existsSync, statSync } from 'node:fs';
import { copyFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AppError } from '../../core/errors';
import {
  SIGNED_URL_TTL_MS,
  UPLOAD_RESERVATION_TTL_MS,
} from '../../core/limits';
import {
  getDownloadSigningTime,
  type ObjectInfo,
  type ObjectStore,
} from '../../functions/src/storage/objectStore';
import { buildSignedUrl } from './signedUrls';
import { PARTIAL_SUFFIX, writeAtomically } from './writeAtomically';

export interface DirectoryStoreConfig {
  directory: string;
  /** Address of the media server for `directory`. */
  baseUrl: string;
  secret: string;
}

export function createDirectoryObjectStore({
  directory,
  baseUrl,
  secret,
}: DirectoryStoreConfig): ObjectStore {
  function findInfo(key: string): ObjectInfo | null {
    const stats = statSync(join(directory, key), { throwIfNoEntry: false });
    return stats?.isFile()
      ? { key, sizeBytes: stats.size, modifiedAt: stats.mtimeMs }
      : null;
  }

  function requirePath(key: string): string {
    if (!findInfo(key)) {
      throw new AppError('not-found', `No object has key ${key}`);
    }
    return join(directory, key);
  }

  return {
    putObject: (key, body) =>
      writeAtomically(join(directory, key), path => writeFile(path, body)),
    getObject: async key => readFile(requirePath(key)),
    downloadObject: async (key, destinationPath) =>
      copyFile(requirePath(key), destinationPath),
    copyObject: (sourceKey, destinationKey) =>
      writeAtomically(join(directory, destinationKey), path =>
        copyFile(requirePath(sourceKey), path),
      ),
    findObject: key => Promise.resolve(findInfo(key)),
    deleteObject: key => rm(join(directory, key), { force: true }),

    async *listObjects(prefix) {
      const parentPrefix = prefix.slice(0, prefix.lastIndexOf('/') + 1);
      const parentPath = join(directory, parentPrefix);
      const names = existsSync(parentPath)
        ? await readdir(parentPath, { recursive: true })
        : [];
      for (const key of names.map(name => parentPrefix + name).sort()) {
        const info =
          key.startsWith(prefix) &&
          !key.endsWith(PARTIAL_SUFFIX) &&
          findInfo(key);
        if (info) {
          yield info;
        }
      }
    },

    signUpload(key, sizeBytes) {
      const url = buildSignedUrl(baseUrl, secret, {
        method: 'PUT',
        key,
        expiresAt: String(Date.now() + UPLOAD_RESERVATION_TTL_MS),
        sizeBytes: String(sizeBytes),
        attachmentName: '',
      });
      return Promise.resolve({
        url,
        headers: { 'Content-Type': 'application/octet-stream' },
      });
    },

    signDownload(key, attachmentName = '') {
      const url = buildSignedUrl(baseUrl, secret, {
        method: 'GET',
        key,
        expiresAt: String(getDownloadSigningTime() + SIGNED_URL_TTL_MS),
        sizeBytes: '',
        attachmentName,
      });
      return Promise.resolve(url);
    },
  };
}
