import * as z from 'zod';
import type { ReviewAnnotation, ReviewComment } from '../records/review';
import { clientIdSchema, createTextSchema, recordIdSchema } from './fields';
import { markSchema } from './marks';

const commentTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('file') }),
  z.object({ type: z.literal('mark'), mark: markSchema }),
  z.object({ type: z.literal('reply'), threadId: recordIdSchema }),
]);

export const sharedCommentSchemas = {
  addComment: z.object({
    clientId: clientIdSchema,
    versionId: recordIdSchema,
    target: commentTargetSchema,
    body: createTextSchema('comment'),
  }),
  editComment: z.object({
    commentId: recordIdSchema,
    body: createTextSchema('comment'),
  }),
  deleteComment: z.object({ commentId: recordIdSchema }),
};

export const ownerCommentSchemas = {
  setThreadResolved: z.object({
    threadId: recordIdSchema,
    resolved: z.boolean(),
  }),
};

export type CommentTarget = z.input<typeof commentTargetSchema>;

export interface CommentResults {
  addComment: { comment: ReviewComment; annotation: ReviewAnnotation | null };
  editComment: null;
  deleteComment: null;
  setThreadResolved: null;
}
