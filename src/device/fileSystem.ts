import {
  downloadFile,
  exists,
  mkdir,
  moveFile,
  TemporaryDirectoryPath,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { createClientId } from '../../core/clientId';
import { AppError } from '../../core/errors';

/** Deletes a file or directory. A missing `path` is not an error. */
export async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

function requestDownload(url: string, path: string): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const rejectDownload = (cause: unknown): void =>
      reject(new AppError('unavailable', 'Download interrupted', { cause }));
    downloadFile({
      fromUrl: url,
      toFile: path,
      // Keeps a second copy out of the URL cache, which sign-out does not clear.
      cacheable: false,
      // After a resumable interruption, iOS calls this and never settles `promise`.
      resumable: rejectDownload,
    }).promise.then(resolve, rejectDownload);
  });
}

/** Returns the file's path. The file appears there only after a complete download. */
export async function downloadToDirectory(
  url: string,
  directory: string,
  fileName: string,
): Promise<string> {
  const path = `${directory}/${fileName}`;
  const temporaryPath = `${TemporaryDirectoryPath}/${createClientId()}.download`;
  try {
    const { statusCode } = await requestDownload(url, temporaryPath);
    if (statusCode !== 200) {
      throw new AppError('unavailable', `Download statusCode is ${statusCode}`);
    }
    await mkdir(directory);
    await moveFile(temporaryPath, path);
  } catch (error) {
    await deletePath(temporaryPath);
    // On iOS, moveFile fails when a concurrent download has already created `path`.
    if (!(await exists(path))) {
      throw error;
    }
  }
  return path;
}
