import * as z from 'zod';
import { localeSchema, recordIdSchema } from './fields';

const exportSchema = z.object({
  versionId: recordIdSchema,
  /** Language of the labels in the PDF. */
  locale: localeSchema,
});

export const sharedSignOffSchemas = {
  /** For the owner, or a reviewer with an entry in the version's log; otherwise `no-decision`. */
  exportCertificate: exportSchema,
};

export const ownerSignOffSchemas = {
  exportFeedback: exportSchema,
  getOriginal: z.object({ versionId: recordIdSchema }),
};

/** `url` responds with an attachment and is valid for at least 10 minutes. */
export interface Download {
  url: string;
  fileName: string;
  mime: string;
}

export interface SignOffResults {
  exportCertificate: Download;
  exportFeedback: Download;
  getOriginal: Download;
}
