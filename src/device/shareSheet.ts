import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../services/device';
import { convertPathToUri } from './filePaths';
import { deletePath, downloadToDirectory } from './fileSystem';

// react-native-share's Android file provider exposes only the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

export function deleteSharedDownloads(): Promise<void> {
  return deletePath(SHARE_DIRECTORY);
}

export const shareSheet: ShareSheet = {
  async shareLink({ url, title, message }) {
    await Share.open({
      url,
      title,
      message,
      subject: title,
      failOnCancel: false,
    });
  },
  async shareDownload({ url, fileName, mime }) {
    // Cleared now rather than afterwards: the receiving app reads the file
    // after `open` resolves.
    await deleteSharedDownloads();
    const baseName = fileName.replaceAll('/', '-');
    const path = await downloadToDirectory(url, SHARE_DIRECTORY, baseName);
    await Share.open({
      url: convertPathToUri(path),
      type: mime,
      failOnCancel: false,
    });
  },
};
