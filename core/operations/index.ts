import type * as z from 'zod';
import { billingSchemas, type BillingResults } from './billing';
import {
  ownerCommentSchemas,
  sharedCommentSchemas,
  type CommentResults,
} from './comments';
import { comparisonSchemas, type ComparisonResults } from './comparisons';
import {
  ownerDecisionSchemas,
  reviewerDecisionSchemas,
  type DecisionResults,
} from './decisions';
import { fileSchemas, type FileResults } from './files';
import { mediaSchemas, type MediaResults } from './media';
import { reviewSchemas, type ReviewResults } from './review';
import { signInSchemas, type SignInResults } from './signIn';
import {
  ownerSignOffSchemas,
  sharedSignOffSchemas,
  type SignOffResults,
} from './signOff';

const sharedSchemas = {
  ...sharedCommentSchemas,
  ...mediaSchemas,
  ...comparisonSchemas,
  ...sharedSignOffSchemas,
};

export const ownerSchemas = {
  ...sharedSchemas,
  ...fileSchemas,
  ...ownerCommentSchemas,
  ...ownerDecisionSchemas,
  ...ownerSignOffSchemas,
  ...billingSchemas,
};

export const reviewerSchemas = {
  ...sharedSchemas,
  ...reviewSchemas,
  ...reviewerDecisionSchemas,
};

export const operationSchemas = {
  ...signInSchemas,
  ...ownerSchemas,
  ...reviewerSchemas,
};

type OperationResults = SignInResults &
  FileResults &
  CommentResults &
  DecisionResults &
  ReviewResults &
  MediaResults &
  ComparisonResults &
  SignOffResults &
  BillingResults;

export type OperationName = keyof typeof operationSchemas;
export type SignInOperationName = keyof typeof signInSchemas;
export type OwnerOperationName = keyof typeof ownerSchemas;
export type ReviewerOperationName = keyof typeof reviewerSchemas;

/** What a client sends. */
export type OperationInput<Name extends OperationName> = z.input<
  (typeof operationSchemas)[Name]
>;

/** What a handler receives, after validation and normalization. */
export type ParsedInput<Name extends OperationName> = z.output<
  (typeof operationSchemas)[Name]
>;

export type OperationResult<Name extends OperationName> =
  OperationResults[Name];

/** A transport for the named operations. Rejects with an AppError. */
export type OperationClient<Names extends OperationName> = <Name extends Names>(
  name: Name,
  input: OperationInput<Name>,
) => Promise<OperationResult<Name>>;
