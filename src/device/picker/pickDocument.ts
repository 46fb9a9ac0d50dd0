import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { AppError } from '../../../core/errors';
import { MAX_UPLOAD_BYTES } from '../../../core/limits';
import type { PickResult } from '../../services/device';
import { createPickResult } from './createPickResult';

// The provider's own name can be null or contain path separators.
const COPY_FILE_NAME = 'document';
// A virtual file, such as a Google Doc, has no bytes until it is exported.
const VIRTUAL_FILE_EXPORT_TYPE = 'application/pdf';

async function copyDocument({
  uri,
  size,
  isVirtual,
}: DocumentPickerResponse): Promise<string> {
  if (size !== null && size > MAX_UPLOAD_BYTES) {
    throw new AppError('too-large', `size ${size} exceeds MAX_UPLOAD_BYTES`);
  }
  const [copy] = await keepLocalCopy({
    destination: 'cachesDirectory',
    files: [
      {
        uri,
        fileName: COPY_FILE_NAME,
        ...(isVirtual && {
          convertVirtualFileToType: VIRTUAL_FILE_EXPORT_TYPE,
        }),
      },
    ],
  });
  if (copy.status === 'error') {
    // Android reports an empty file as a failed copy.
    const isEmpty = size === 0 && !isVirtual;
    throw new AppError(isEmpty ? 'empty-file' : 'pick-failed', copy.copyError);
  }
  return copy.localUri;
}

export async function pickDocument(): Promise<PickResult> {
  try {
    // No type filter: providers mislabel AI files, so the bytes decide the type.
    const [document] = await pick({ allowVirtualFiles: true });
    return await createPickResult(await copyDocument(document), document.name);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}
