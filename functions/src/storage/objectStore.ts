import { SIGNED_URL_TTL_MS } from '../../../core/limits';
import type { EpochMillis } from '../../../core/records/base';

export interface ObjectInfo {
  key: string;
  sizeBytes: number;
  modifiedAt: EpochMillis;
}

export interface SignedUpload {
  url: string;
  headers: Record<string, string>;
}

/** Reading a missing object rejects with the AppError code `not-found`. */
export interface ObjectStore {
  putObject(key: string, body: Uint8Array, contentType: string): Promise<void>;
  getObject(key: string): Promise<Buffer>;
  /** Streams the object to a local file. */
  downloadObject(key: string, destinationPath: string): Promise<void>;
  copyObject(sourceKey: string, destinationKey: string): Promise<void>;
  findObject(key: string): Promise<ObjectInfo | null>;
  listObjects(prefix: string): AsyncIterable<ObjectInfo>;
  /** Succeeds when the object is already absent. */
  deleteObject(key: string): Promise<void>;
  /** The URL rejects a body of any length other than `sizeBytes`. */
  signUpload(key: string, sizeBytes: number): Promise<SignedUpload>;
  /**
   * Valid for 10 to 15 minutes. The signing time is rounded down to 5 minutes,
   * so that repeated calls return the same URL and browsers can cache it.
   */
  signDownload(key: string, attachmentName?: string): Promise<string>;
}

const SIGNING_INTERVAL_MS = SIGNED_URL_TTL_MS / 3;

export function getDownloadSigningTime(): EpochMillis {
  return Math.floor(Date.now() / SIGNING_INTERVAL_MS) * SIGNING_INTERVAL_MS;
}
