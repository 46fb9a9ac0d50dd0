import {
  CachesDirectoryPath,
  exists,
  readDir,
  stat,
} from '@dr.pogodin/react-native-fs';
import type { CachedFile, ImageDirectory } from '../services/device';
import { convertPathToUri } from './filePaths';
import { deletePath, downloadToDirectory } from './fileSystem';

// iOS changes the container's path on update, so callers store only file names.
const IMAGE_DIRECTORY = `${CachesDirectoryPath}/page-images`;

function getImagePath(name: string): string {
  return `${IMAGE_DIRECTORY}/${name}`;
}

function createCachedFile(
  name: string,
  { size, mtime }: { size: number; mtime: Date | null },
): CachedFile {
  return {
    name,
    uri: convertPathToUri(getImagePath(name)),
    sizeBytes: size,
    modifiedAt: mtime?.getTime() ?? 0,
  };
}

export const imageDirectory: ImageDirectory = {
  async findFile(name) {
    const path = getImagePath(name);
    return (await exists(path))
      ? createCachedFile(name, await stat(path))
      : null;
  },
  async downloadFile(name, url) {
    const path = await downloadToDirectory(url, IMAGE_DIRECTORY, name);
    return createCachedFile(name, await stat(path));
  },
  async listFiles() {
    if (!(await exists(IMAGE_DIRECTORY))) {
      return [];
    }
    const entries = await readDir(IMAGE_DIRECTORY);
    return entries.map(entry => createCachedFile(entry.name, entry));
  },
  deleteFile: name => deletePath(getImagePath(name)),
};
