import * as z from 'zod';
import type {
  ReviewChanges,
  ReviewerIdentity,
  ReviewSnapshot,
  ReviewVersionContent,
} from '../records/review';
import { pageIndexesSchema } from './decisions';
import { createTextSchema, recordIdSchema } from './fields';

export const reviewSchemas = {
  getReviewSnapshot: z.object({}),
  getVersionContent: z.object({ versionId: recordIdSchema }),
  pollReviewChanges: z.object({ cursor: z.string().max(64) }),
  /** Registers this browser on the link, or changes its name. */
  setReviewerName: z.object({ displayName: createTextSchema('displayName') }),
  /** Send only after a trusted user gesture, so that link scanners are not counted. */
  recordVersionView: z.object({
    versionId: recordIdSchema,
    openedPageIndexes: pageIndexesSchema,
  }),
};

export interface ReviewResults {
  getReviewSnapshot: ReviewSnapshot;
  getVersionContent: ReviewVersionContent;
  /** Null when nothing changed since `cursor`. After `stale-cursor`, load a new snapshot. */
  pollReviewChanges: ReviewChanges | 'stale-cursor' | null;
  setReviewerName: ReviewerIdentity;
  recordVersionView: null;
}
