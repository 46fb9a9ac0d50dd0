import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppError } from '../../../core/errors';
import { FILE_HEADER_BYTES, isSupportedHeader } from '../../../core/fileKinds';
import { getValidationErrorCode } from '../../../core/operations/fields';
import { uploadSizeSchema } from '../../../core/operations/files';
import { useServices } from '../../context/ServicesContext';
import type {
  FilePicker,
  LocalFile,
  PickResult,
  PickSource,
} from '../../services/device';
import { logError } from '../../utils/logError';

export interface PickedFile {
  file: LocalFile | null;
  /** The source whose picker is open or whose file is being copied. */
  pendingSource: PickSource | null;
  deniedSource: PickSource | null;
  error: Error | null;
  pickFile: (source: PickSource) => void;
  removeFile: () => void;
}

async function assertUploadable(
  filePicker: FilePicker,
  file: LocalFile,
): Promise<void> {
  const { error } = uploadSizeSchema.safeParse(file.sizeBytes);
  if (error) {
    throw new AppError(
      getValidationErrorCode(error),
      `sizeBytes ${file.sizeBytes} is out of range`,
    );
  }
  if (
    !isSupportedHeader(await filePicker.readHeader(file, FILE_HEADER_BYTES))
  ) {
    throw new AppError(
      'unsupported',
      'The file header matches no supported format',
    );
  }
}

async function pickUploadableFile(
  filePicker: FilePicker,
  source: PickSource,
): Promise<PickResult> {
  const result = await filePicker.pickFile(source);
  if (result.status === 'picked') {
    try {
      await assertUploadable(filePicker, result.file);
    } catch (error) {
      filePicker.deleteCopy(result.file).catch(logError);
      throw error;
    }
  }
  return result;
}

/** Holds one picked file, and deletes its copy when it is replaced or the screen closes. */
export function usePickedFile(
  onPicked?: (file: LocalFile) => void,
): PickedFile {
  const { filePicker } = useServices();
  const [file, setFile] = useState<LocalFile | null>(null);
  const pick = useMutation({
    mutationFn: (source: PickSource) => pickUploadableFile(filePicker, source),
    onSuccess: result => {
      if (result.status === 'picked') {
        setFile(result.file);
        onPicked?.(result.file);
      }
    },
  });

  useEffect(() => {
    if (file) {
      return () => void filePicker.deleteCopy(file).catch(logError);
    }
  }, [file, filePicker]);

  return {
    file,
    pendingSource: pick.isPending ? pick.variables : null,
    deniedSource:
      pick.isSuccess && pick.data.status === 'denied' ? pick.variables : null,
    error: pick.error,
    pickFile: pick.mutate,
    removeFile: () => setFile(null),
  };
}
