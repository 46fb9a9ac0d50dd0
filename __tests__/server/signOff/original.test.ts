import { setUpBackend } from '../../support/setUpBackend';
import { createArtwork } from '../../support/startReview';
import { fetchDownload } from './support';

const backend = setUpBackend();

async function uploadAndGetOriginal(bytes: Buffer, originalName?: string) {
  const owner = await backend.createOwner();
  const { version } = await backend.uploadProof(
    owner,
    bytes,
    'Carton',
    originalName,
  );
  return owner.call('getOriginal', { versionId: version.id });
}

test('returns the uploaded bytes', async () => {
  const artwork = await createArtwork();

  expect(await fetchDownload(await uploadAndGetOriginal(artwork))).toEqual(
    artwork,
  );
});

test.each([
  ['keeps an ordinary name', 'Етикетка v2.PNG', 'Етикетка v2.PNG'],
  ['adds a missing extension', 'label', 'label.png'],
  ['replaces path separators', '../a\\b.png', '_._a_b.png'],
  [
    'shortens a name over 255 bytes',
    `${'ї'.repeat(200)}.png`,
    `${'ї'.repeat(54)}.png`,
  ],
])('%s', async (_title, originalName, expectedName) => {
  const { fileName } = await uploadAndGetOriginal(
    await createArtwork(),
    originalName,
  );

  expect(fileName).toBe(expectedName);
});
