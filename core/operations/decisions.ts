import * as z from 'zod';
import { MAX_PAGE_COUNT } from '../limits';
import type { ReviewDecision } from '../records/review';
import {
  clientIdSchema,
  createTextSchema,
  localeSchema,
  recordIdSchema,
} from './fields';
import { pageIndexSchema } from './marks';

export const pageIndexesSchema = z.array(pageIndexSchema).max(MAX_PAGE_COUNT);

const logEntrySchema = z.object({
  clientId: clientIdSchema,
  versionId: recordIdSchema,
  /** The language in which the statement was displayed. */
  locale: localeSchema,
});

const verdictSchema = logEntrySchema
  .extend({
    verdict: z.enum(['approved', 'rejected']),
    note: createTextSchema('optionalNote'),
  })
  .refine(
    ({ verdict, note }) => verdict === 'approved' || note !== '',
    'note-required',
  );

export const reviewerDecisionSchemas = {
  submitDecision: verdictSchema.safeExtend({
    openedPageIndexes: pageIndexesSchema,
    /** A precondition: the server rejects the request if it would log a different sentence. */
    displayedStatement: z.string().optional(),
  }),
};

export const ownerDecisionSchemas = {
  recordExternalDecision: verdictSchema.safeExtend({
    deciderName: createTextSchema('displayName'),
  }),
  setRejectionAside: logEntrySchema.extend({
    decisionId: recordIdSchema,
    note: createTextSchema('requiredNote'),
  }),
};

export interface DecisionResults {
  submitDecision: ReviewDecision;
  recordExternalDecision: ReviewDecision;
  setRejectionAside: ReviewDecision;
}
