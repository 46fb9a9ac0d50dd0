import { createSolidImage } from '../../dev/fixtures/images';
import type { InProcessBackend } from '../../dev/stack/createInProcessBackend';

export const BOX_TARGET = {
  type: 'mark',
  mark: {
    kind: 'box',
    geometry: { x: 0.1, y: 0.2, w: 0.3, h: 0.4 },
    pageIndex: 0,
    color: '#ff453a',
  },
} as const;

export function createArtwork() {
  return createSolidImage('#336699', { width: 40, height: 30 })
    .png()
    .toBuffer();
}

/** A new owner's ready proof, with one named reviewer. */
export async function startReview(
  backend: InProcessBackend,
  bytes?: Uint8Array,
) {
  const owner = await backend.createOwner();
  const proof = await backend.uploadProof(
    owner,
    bytes ?? (await createArtwork()),
    'Carton',
  );
  const reviewer = await backend.createReviewer(proof, 'Reviewer A');
  const addVersion = async () =>
    backend.addVersion(owner, proof.file.id, await createArtwork());
  return { owner, proof, reviewer, addVersion };
}
