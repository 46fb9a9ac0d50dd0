import { markColors } from '../../core/theme';
import { getCollection } from '../../functions/src/database/collections';
import { upgradeToPro } from '../clients/ownerActions';
import { postComment, postDecision } from '../clients/feedbackActions';
import type { OwnerClient } from '../clients/types';
import type { StackConnection } from '../stack/connectToStack';
import { createCoffeeCarton } from './artwork/coffeeCarton';
import { createJazzPoster } from './artwork/jazzPoster';

export const SAMPLE_EMAIL = 'studio@inkpass.test';

async function seedPoster(
  stack: StackConnection,
  owner: OwnerClient,
): Promise<void> {
  const poster = await stack.uploadProof(
    owner,
    await createJazzPoster(),
    'Jazz on the quay poster',
    'poster-a3.pdf',
  );
  const reviewer = await stack.createReviewer(poster, 'Festival office');
  await postDecision(reviewer, poster, 'approved', 'Good to print.');
}

async function seedCarton(
  stack: StackConnection,
  owner: OwnerClient,
): Promise<void> {
  const firstArtwork = await createCoffeeCarton({
    netWeight: '200 g',
    tastingNotes: 'Apricot, cocoa, brown sugar',
  });
  const firstVersion = await stack.uploadProof(
    owner,
    firstArtwork,
    'First Light coffee carton',
    'carton-v1.pdf',
  );
  const reviewer = await stack.createReviewer(firstVersion, 'Brand manager');
  await postComment(reviewer, firstVersion, 'The net weight should be 250 g.', {
    type: 'mark',
    mark: {
      kind: 'box',
      geometry: { x: 0.81, y: 0.915, w: 0.135, h: 0.05 },
      pageIndex: 0,
      color: markColors.red,
    },
  });
  await postComment(
    reviewer,
    firstVersion,
    'Could this line be a little larger?',
    {
      type: 'mark',
      mark: {
        kind: 'point',
        geometry: { x: 0.7, y: 0.11 },
        pageIndex: 0,
        color: markColors.blue,
      },
    },
  );
  await postDecision(
    reviewer,
    firstVersion,
    'rejected',
    'The weight is wrong, so this cannot go to press.',
  );

  const secondArtwork = await createCoffeeCarton({
    netWeight: '250 g',
    tastingNotes: 'Apricot, cacao, brown sugar',
  });
  const secondVersion = await stack.addVersion(
    owner,
    firstVersion.file.id,
    secondArtwork,
    'carton-v2.pdf',
  );
  const { threadId } = await postComment(
    reviewer,
    secondVersion,
    'Will this orange hold on uncoated board?',
    {
      type: 'mark',
      mark: {
        kind: 'arrow',
        geometry: { x1: 0.86, y1: 0.36, x2: 0.6, y2: 0.48 },
        pageIndex: 0,
        color: markColors.blue,
      },
    },
  );
  await postComment(
    owner,
    secondVersion,
    'It dries back a little. A drawdown is in the post.',
    { type: 'reply', threadId },
  );
}

export async function seedSampleAccount(stack: StackConnection): Promise<void> {
  const owner = await stack.createOwner(SAMPLE_EMAIL);
  await upgradeToPro(owner);
  // The app writes this field directly too.
  await getCollection(stack.services.firestore, 'users')
    .doc(owner.userId)
    .update({ displayName: 'Sample Studio' });
  await seedPoster(stack, owner);
  await seedCarton(stack, owner);
}
