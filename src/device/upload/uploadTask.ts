export interface UploadRequest {
  fileUri: string;
  uploadUrl: string;
  /** Names are lowercase. */
  headers: Record<string, string> & { 'content-type': string };
  onBytesSent: (totalBytesSent: number) => void;
}

export interface UploadTask {
  /** Resolves with 0 when no response arrived. */
  statusCode: Promise<number>;
  cancelUpload: () => void;
}
