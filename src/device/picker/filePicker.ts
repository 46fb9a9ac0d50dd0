import { hash, read } from '@dr.pogodin/react-native-fs';
import { AppError } from '../../../core/errors';
import type { FilePicker, PickResult, PickSource } from '../../services/device';
import { convertUriToPath } from '../filePaths';
import { deletePath } from '../fileSystem';
import { pickDocument } from './pickDocument';
import { pickPhoto, takePhoto } from './pickImage';

const PICKERS: Record<PickSource, () => Promise<PickResult>> = {
  document: pickDocument,
  photo: pickPhoto,
  camera: takePhoto,
};

function throwPickError(cause: unknown): never {
  throw cause instanceof AppError
    ? cause
    : new AppError('pick-failed', String(cause), { cause });
}

export const filePicker: FilePicker = {
  pickFile: source => PICKERS[source]().catch(throwPickError),

  async readHeader({ uri, sizeBytes }, byteCount) {
    // On Android, reading at the end of a file rejects.
    if (sizeBytes === 0) {
      return new Uint8Array();
    }
    // The library's `ascii` is Latin-1: one character per byte.
    const header = await read(
      convertUriToPath(uri),
      byteCount,
      0,
      'ascii',
    ).catch(throwPickError);
    return Uint8Array.from(header, character => character.charCodeAt(0));
  },

  computeSha256: ({ uri }) =>
    hash(convertUriToPath(uri), 'sha256').catch(throwPickError),

  deleteCopy: ({ uri }) => deletePath(convertUriToPath(uri)),
};
