import * as z from 'zod';
import { MAX_UPLOAD_BYTES } from '../limits';
import { clientIdSchema, createTextSchema, recordIdSchema } from './fields';

export const uploadSizeSchema = z
  .int()
  .positive('empty-file')
  .max(MAX_UPLOAD_BYTES, 'too-large');

const uploadTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('new-file'), name: createTextSchema('fileName') }),
  z.object({ type: z.literal('new-version'), fileId: recordIdSchema }),
]);

const uploadReferenceSchema = z.object({ uploadId: recordIdSchema });
const versionReferenceSchema = z.object({ versionId: recordIdSchema });
const fileReferenceSchema = z.object({ fileId: recordIdSchema });

export const fileSchemas = {
  reserveUpload: z.object({
    clientId: clientIdSchema,
    target: uploadTargetSchema,
    originalName: z.string().max(1024),
    sizeBytes: uploadSizeSchema,
  }),
  completeUpload: uploadReferenceSchema,
  /** Cancels a reservation or dismisses a refusal notice. */
  discardUpload: uploadReferenceSchema,
  retryVersion: versionReferenceSchema,
  deleteFailedVersion: versionReferenceSchema,
  renameFile: fileReferenceSchema.extend({
    name: createTextSchema('fileName'),
  }),
  archiveFile: fileReferenceSchema,
  restoreFile: fileReferenceSchema,
  regenerateLink: fileReferenceSchema,
  deleteFile: fileReferenceSchema,
  deleteAccount: z.object({}),
};

export type UploadTarget = z.input<typeof uploadTargetSchema>;

export interface UploadReservation {
  uploadId: string;
  /** Accepts one PUT of exactly the declared size, sent with `headers`. */
  uploadUrl: string;
  headers: Record<string, string>;
}

export interface CompletedUpload {
  uploadId: string;
  fileId: string;
  versionId: string;
}

export interface FileResults {
  reserveUpload: UploadReservation;
  completeUpload: CompletedUpload;
  discardUpload: null;
  retryVersion: null;
  deleteFailedVersion: null;
  renameFile: null;
  archiveFile: null;
  restoreFile: null;
  regenerateLink: { shareToken: string };
  deleteFile: null;
  deleteAccount: null;
}
