import type {
  OperationClient,
  OwnerOperationName,
  ReviewerOperationName,
} from '../../core/operations';

export interface OwnerClient {
  userId: string;
  email: string;
  call: OperationClient<OwnerOperationName>;
}

export interface ReviewerClient {
  reviewerId: string;
  /** Value of the `__session` cookie. */
  sessionCookie: string;
  call: OperationClient<ReviewerOperationName>;
}
