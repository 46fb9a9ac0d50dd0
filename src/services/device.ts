import type { EpochMillis } from '../../core/records/base';

export type Unsubscribe = () => void;

/** A private copy of a picked file. */
export interface LocalFile {
  uri: string;
  /** Null when the source supplies no meaningful name. */
  name: string | null;
  /** Measured from the copy. */
  sizeBytes: number;
}

export type PickSource = 'document' | 'photo' | 'camera';

export type PickResult =
  | { status: 'picked'; file: LocalFile }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface FilePicker {
  /** Rejects with the AppError code `pick-failed` or `camera-unavailable`. */
  pickFile(source: PickSource): Promise<PickResult>;
  readHeader(file: LocalFile, byteCount: number): Promise<Uint8Array>;
  /** Lowercase hex digest. */
  computeSha256(file: LocalFile): Promise<string>;
  deleteCopy(file: LocalFile): Promise<void>;
}

export interface TransferOptions {
  /** `fraction` ranges from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Sends one PUT. Rejects with the AppError code `upload-failed` on abort or any non-2xx result. */
export type FileUploader = (
  file: LocalFile,
  destination: { uploadUrl: string; headers: Record<string, string> },
  options: TransferOptions,
) => Promise<void>;

/** Dismissing the sheet is not an error. */
export interface ShareSheet {
  shareLink(link: {
    url: string;
    title: string;
    message: string;
  }): Promise<void>;
  /** Downloads `url` and shares it as a file. */
  shareDownload(download: {
    url: string;
    fileName: string;
    mime: string;
  }): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CachedFile {
  name: string;
  uri: string;
  sizeBytes: number;
  modifiedAt: EpochMillis;
}

/** A flat directory of downloaded images. The system may purge it at any time. */
export interface ImageDirectory {
  findFile(name: string): Promise<CachedFile | null>;
  /** Atomic: a failed download leaves no file. */
  downloadFile(name: string, url: string): Promise<CachedFile>;
  listFiles(): Promise<CachedFile[]>;
  deleteFile(name: string): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
