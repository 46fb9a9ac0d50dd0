// Import before the module under test. The library's JavaScript runs on top of this native module.
import { createHash } from 'node:crypto';
import { basename } from 'node:path';
import { NativeModules } from 'react-native';
import { createNativeEvent } from './nativeEvent';

export const MODIFIED_AT_SECONDS = 1_800_000_000;
export const files = new Map<string, Buffer>();

function listPaths(path: string) {
  return [...files.keys()].filter(
    filePath => filePath === path || filePath.startsWith(`${path}/`),
  );
}

function requirePaths(path: string) {
  if (listPaths(path).length === 0) {
    throw new Error(`ENOENT: ${path}`);
  }
  return listPaths(path);
}

function readBytes(path: string) {
  return files.get(requirePaths(path)[0])!;
}

function describeFile(path: string) {
  return {
    name: basename(path),
    path,
    size: readBytes(path).length,
    mtime: MODIFIED_AT_SECONDS,
  };
}

export const nativeFileSystem = {
  getConstants: () => ({
    CachesDirectoryPath: '/caches',
    TemporaryDirectoryPath: '/temporary',
  }),
  exists: async (path: string) => listPaths(path).length > 0,
  stat: async (path: string) => describeFile(path),
  readDir: async (path: string) => requirePaths(path).map(describeFile),
  mkdir: async () => {},
  unlink: async (path: string) =>
    requirePaths(path).forEach(filePath => files.delete(filePath)),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm).update(readBytes(path)).digest('hex'),
  async read(path: string, length: number) {
    if (readBytes(path).length === 0) {
      throw new Error('bytesRead is -1');
    }
    return readBytes(path).subarray(0, length).toString('base64');
  },
  async moveFile(sourcePath: string, targetPath: string) {
    if (files.has(targetPath)) {
      throw new Error(`EEXIST: ${targetPath}`);
    }
    files.set(targetPath, readBytes(sourcePath));
    files.delete(sourcePath);
  },
  downloadFile: jest.fn(),
  uploadFiles: jest.fn(),
  stopUpload: jest.fn(),
  onDownloadResumable: createNativeEvent(),
  onUploadProgress: createNativeEvent(),
};

NativeModules.ReactNativeFs = nativeFileSystem;

/** Each download succeeds by default, with its URL as the content. */
beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  nativeFileSystem.downloadFile.mockImplementation(
    async ({ fromUrl, toFile }) => {
      files.set(toFile, Buffer.from(fromUrl));
      return { statusCode: 200 };
    },
  );
});
