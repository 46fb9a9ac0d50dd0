import { AppError } from '../../../core/errors';
import { getCollection } from '../database/collections';
import { hashSecret } from '../database/ids';
import { convertToMicros } from '../links/cursor';
import { getLinkReference } from '../links/link';
import type { BaseServices } from '../services';
import type { LinkCaller, OwnerCaller } from './callers';

export interface LinkCredentials {
  shareToken: string;
  /** Value of the `__session` cookie. */
  sessionCookie: string | null;
}

/** Requires the user document, so an ID token that outlives its account is useless. */
export async function resolveOwnerCaller(
  { firestore }: BaseServices,
  userId: string | undefined,
): Promise<OwnerCaller> {
  const users = getCollection(firestore, 'users');
  const user = userId && (await users.doc(userId).get()).data();
  if (!user) {
    throw new AppError('unauthenticated', 'userId matches no user document');
  }
  return { type: 'owner', ownerId: user.id, user };
}

export async function resolveLinkCaller(
  { firestore }: BaseServices,
  { shareToken, sessionCookie }: LinkCredentials,
): Promise<LinkCaller> {
  const snapshot = await getLinkReference(firestore, shareToken).get();
  const link = snapshot.data();
  if (!link || !snapshot.updateTime) {
    throw new AppError('link-gone', 'shareToken matches no link');
  }
  return {
    type: 'reviewer',
    ownerId: link.ownerId,
    fileId: link.fileId,
    shareToken,
    position: {
      revision: link.revision,
      committedAtMicros: convertToMicros(snapshot.updateTime),
    },
    cookieId: sessionCookie ? hashSecret(sessionCookie) : null,
  };
}
