import { DAY_MS } from '../../../core/limits';
import { upgradeToPro } from '../../../dev/clients/ownerActions';
import type { OwnerClient } from '../../../dev/clients/types';
import { createTextPdf } from '../../../dev/fixtures/pdfs';
import { expireEntitlements } from '../../../functions/src/billing/expireEntitlements';
import {
  buildProPlan,
  FREE_PLAN,
  setUpBillingBackend,
} from './support/setUpBillingBackend';

const { backend, readPlan } = setUpBillingBackend();
let owner: OwnerClient;
let expiresAt: number;

beforeEach(async () => {
  owner = await backend.createOwner();
  expiresAt = backend.services.getCurrentTime() + DAY_MS;
  await upgradeToPro(owner, expiresAt);
});

async function uploadProof() {
  return backend.uploadProof(owner, await createTextPdf(1), 'Flyer');
}

test('blocks a new file at the expiry time, without a notice or a sweep', async () => {
  await uploadProof();

  backend.advanceClock(DAY_MS);

  await expect(uploadProof()).rejects.toMatchObject({
    code: 'quota-active-files',
  });
});

test('keeps an over-limit file reviewable', async () => {
  await uploadProof();
  const proof = await uploadProof();
  backend.advanceClock(DAY_MS);
  await expireEntitlements(backend.services);

  const reviewer = await backend.createReviewer(proof);
  await reviewer.call('submitDecision', {
    clientId: 'decision-1',
    versionId: proof.version.id,
    verdict: 'approved',
    openedPageIndexes: [0],
    note: '',
    locale: 'en',
  });

  const files = await backend.listRecords('files', owner);
  expect(files.map(({ status }) => status).sort()).toEqual([
    'approved',
    'pending',
  ]);
});

test('the sweep records an expiry', async () => {
  backend.advanceClock(DAY_MS);

  await expireEntitlements(backend.services);

  expect(await readPlan(owner)).toEqual(FREE_PLAN);
  expect(await backend.listRecords('entitlements', owner)).toMatchObject([
    { active: false },
  ]);
});

test('the sweep leaves an unexpired plan unchanged', async () => {
  await expireEntitlements(backend.services);

  expect(await readPlan(owner)).toEqual(buildProPlan(expiresAt));
});
