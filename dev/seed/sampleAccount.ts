import { buildShareUrl } from '../../core/shareLink';
import { queryUserByEmail } from '../../functions/src/signIn/users';
import type { StackConnection } from '../stack/connectToStack';
import { SAMPLE_EMAIL, seedSampleAccount } from './seedSampleAccount';

export interface SampleAccount {
  userId: string;
  /** Link to the most recently changed file; null once every file is deleted. */
  shareUrl: string | null;
}

/** Seeds the account on first use, and again after it is deleted. */
export async function ensureSampleAccount(
  stack: StackConnection,
): Promise<SampleAccount> {
  const { firestore, config } = stack.services;
  if ((await queryUserByEmail(firestore, SAMPLE_EMAIL).get()).empty) {
    await seedSampleAccount(stack);
  }
  const owner = await stack.createOwner(SAMPLE_EMAIL);
  const files = await stack.listRecords('files', owner);
  const newestFile = files.sort((a, b) => b.updatedAt - a.updatedAt).at(0);
  return {
    userId: owner.userId,
    shareUrl: newestFile
      ? buildShareUrl(config.reviewBaseUrl, newestFile.shareToken)
      : null,
  };
}
