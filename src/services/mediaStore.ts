import type {
  CompletedUpload,
  UploadTarget,
} from '../../core/operations/files';
import type { LocalFile, TransferOptions } from './device';

export interface MediaStore {
  /** Reserves quota, sends the file and starts processing. A failure releases the quota. */
  putOriginal(
    file: LocalFile,
    target: UploadTarget,
    options: TransferOptions,
  ): Promise<CompletedUpload>;
  getPageUrl(imageKey: string): Promise<string>;
  /** Discards an unfinished upload. Stored versions are unaffected. */
  delete(uploadId: string): Promise<void>;
}
