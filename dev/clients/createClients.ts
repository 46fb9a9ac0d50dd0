import type { OwnerCollections } from '../../core/records/collections';
import {
  getCollection,
  getRecords,
} from '../../functions/src/database/collections';
import type { ApiServices } from '../../functions/src/services';
import { createOwner, createReviewer } from './inProcessClients';
import { createProofUploader, type Proof, type ProofUploader } from './proofs';
import type { OwnerClient, ReviewerClient } from './types';

/** Drives the real operations, for sample data, tests and benchmarks. */
export interface Clients extends ProofUploader {
  createOwner: (email?: string) => Promise<OwnerClient>;
  createReviewer: (
    proof: Proof,
    displayName?: string,
  ) => Promise<ReviewerClient>;
  listRecords: <Name extends keyof OwnerCollections>(
    name: Name,
    owner: OwnerClient,
  ) => Promise<OwnerCollections[Name][]>;
}

export function createClients(
  services: ApiServices,
  finishRendering: (versionId: string) => Promise<void>,
): Clients {
  return {
    ...createProofUploader(services, finishRendering),
    createOwner: email => createOwner(services, email),
    createReviewer: (proof, displayName) =>
      createReviewer(services, proof.file.shareToken, displayName),
    listRecords: async (name, owner) =>
      getRecords(
        await getCollection(services.firestore, name)
          .where('ownerId', '==', owner.userId)
          .get(),
      ),
  };
}
