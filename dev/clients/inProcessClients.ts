import { randomUUID } from 'node:crypto';
import type { User } from '../../core/records/accounts';
import {
  runOwnerOperation,
  runReviewerOperation,
} from '../../functions/src/operations/runOperation';
import { createSessionCookie } from '../../functions/src/reviewPage/credentials';
import type { ApiServices } from '../../functions/src/services';
import { ensureAuthRecord } from '../../functions/src/signIn/authRecords';
import { findOrCreateUser } from '../../functions/src/signIn/users';
import type { OwnerClient, ReviewerClient } from './types';

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@inkpass.test`;
}

function getOwnerClient(
  services: ApiServices,
  user: Pick<User, 'id' | 'email'>,
): OwnerClient {
  const call = (name: string, input: unknown): Promise<unknown> =>
    runOwnerOperation(services, user.id, { name, input });
  return {
    userId: user.id,
    email: user.email,
    call: call as OwnerClient['call'],
  };
}

/** Creates the account as a verified sign-in code would. */
export async function createOwner(
  services: ApiServices,
  email: string = createEmailAddress(),
): Promise<OwnerClient> {
  const user = await services.firestore.runTransaction(transaction =>
    findOrCreateUser(services, transaction, { email, locale: 'en' }),
  );
  await ensureAuthRecord(services.auth, user);
  return getOwnerClient(services, user);
}

export function getLinkClient(
  services: ApiServices,
  shareToken: string,
  sessionCookie: string | null = null,
): ReviewerClient['call'] {
  const call = (name: string, input: unknown): Promise<unknown> =>
    runReviewerOperation(
      services,
      { shareToken, sessionCookie },
      { name, input },
    );
  return call as ReviewerClient['call'];
}

export async function createReviewer(
  services: ApiServices,
  shareToken: string,
  displayName: string = 'Reviewer A',
): Promise<ReviewerClient> {
  const sessionCookie = createSessionCookie();
  const call = getLinkClient(services, shareToken, sessionCookie);
  const { id } = await call('setReviewerName', { displayName });
  return { reviewerId: id, sessionCookie, call };
}
