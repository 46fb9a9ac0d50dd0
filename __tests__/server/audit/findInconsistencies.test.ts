import { findInconsistencies } from '../../../dev/audit/findInconsistencies';
import { selectRecords, takeSnapshot } from '../../../dev/audit/takeSnapshot';
import { createTextPdf } from '../../../dev/fixtures/pdfs';
import { setUpBackend } from '../../support/setUpBackend';

const backend = setUpBackend();

beforeAll(async () => {
  await backend.uploadProof(
    await backend.createOwner(),
    await createTextPdf(1),
  );
});

test.each([
  [
    'has storageBytes',
    snapshot => (selectRecords(snapshot, 'users')[0].storageBytes += 1),
  ],
  [
    'has activeFileCount',
    snapshot => (selectRecords(snapshot, 'files')[0].state = 'archived'),
  ],
  [
    'has renderState',
    snapshot =>
      (selectRecords(snapshot, 'versions')[0].renderState = 'processing'),
  ],
  [
    'links do not match',
    snapshot => (selectRecords(snapshot, 'files')[0].shareToken = 'other'),
  ],
  [
    'is orphaned or unfinished',
    snapshot => (selectRecords(snapshot, 'pages')[0].fileId = 'deleted'),
  ],
  ['stray is orphaned', snapshot => snapshot.objects.push({ key: 'stray' })],
  ['is missing', snapshot => snapshot.objects.pop()],
])('the audit reports "%s"', async (expected, corruptSnapshot) => {
  const snapshot = await takeSnapshot(backend.services);
  corruptSnapshot(snapshot);
  expect(findInconsistencies(snapshot)).toContainEqual(
    expect.stringContaining(expected),
  );
});
