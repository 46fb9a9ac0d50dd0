import { MEGABYTE } from '../core/limits';
import { postComment, postDecision } from '../dev/clients/feedbackActions';
import { createBrochurePdf, createTextPdf } from '../dev/fixtures/pdfs';
import { expect, test } from './support/fixtures';
import {
  getAppButton,
  getFileRow,
  getVersionHeader,
  getVisibleText,
  goBack,
  openFile,
  openTab,
  submitDocument,
  uploadFile,
  uploadVersion,
} from './support/ownerApp';

test('check 2: a 12-page PDF of 8 MB becomes ready and counts toward the quota', async ({
  openApp,
}) => {
  const buffer = await createBrochurePdf(12, 8 * MEGABYTE);
  const app = await openApp('/files');

  await getAppButton(app, 'Upload a file').click();
  await submitDocument(app, { name: 'Brochure.pdf', buffer });

  await expect(app.getByRole('heading', { name: 'Processing' })).toBeVisible();
  await expect(app.getByText('Ready · 12 pages')).toBeVisible({
    timeout: 60_000,
  });
  await goBack(app);
  await expect(app.getByText('1/1 files')).toBeVisible();
  await expect(app.getByText(/^8 MB used/)).toBeVisible();
});

test('check 3: a 51-page PDF is refused and uses no storage', async ({
  openApp,
}) => {
  const app = await openApp('/new');

  await submitDocument(app, {
    name: 'Catalog.pdf',
    buffer: await createTextPdf(51),
  });

  await expect(getVisibleText(app, '50-page limit')).toBeVisible();
  await goBack(app);
  await expect(app.getByText('No files yet')).toBeVisible();
  await expect(app.getByText(/^0 MB used/)).toBeVisible();
});

test('check 4: a second active file needs an upgrade or an archived first one', async ({
  stack,
  owner,
  openApp,
}) => {
  const buffer = await createTextPdf(1);
  await stack.uploadProof(owner, buffer, 'Menu');
  const app = await openApp('/files');

  await getAppButton(app, 'New file').click();
  const prompt = app.getByRole('dialog', { name: 'Upgrade to Inkpass Pro' });
  await expect(prompt).toContainText('one active file');

  await getAppButton(prompt, 'Archive Menu').click();
  await expect(app.getByText('0/1 files')).toBeVisible();
  await uploadFile(app, { name: 'Poster.pdf', buffer });
  await expect(app.getByText('Ready · 1 page')).toBeVisible();
});

test('check 5: a fourth version is blocked by the upgrade prompt', async ({
  stack,
  owner,
  openApp,
}) => {
  const buffer = await createTextPdf(1);
  const { file } = await stack.uploadProof(owner, buffer, 'Menu');
  await stack.addVersion(owner, file.id, buffer);
  const app = await openApp(`/files/${file.id}`);
  await uploadVersion(app, { name: 'Menu 3.pdf', buffer });
  await expect(getVersionHeader(app)).toContainText('Version 3');

  await getAppButton(app, 'Add version').click();

  const prompt = app.getByRole('dialog', { name: 'Upgrade to Inkpass Pro' });
  await expect(prompt).toContainText('3 versions');
  await expect(app.getByText('Choose a document')).toBeHidden();
});

test('two devices of one owner stay in step', async ({
  stack,
  owner,
  openApp,
}) => {
  const phone = await openApp('/files');
  const tablet = await openApp('/files');
  await expect(tablet.getByText('No files yet')).toBeVisible();

  const proof = await stack.uploadProof(owner, await createTextPdf(1), 'Menu');
  await openFile(phone, 'Menu');
  await getAppButton(phone, 'Rename').click();
  await phone.getByRole('textbox', { name: 'Name' }).fill('Summer menu');
  await getAppButton(phone, 'Save').click();
  await expect(getFileRow(tablet, 'Summer menu')).toContainText('Pending');

  const reviewer = await stack.createReviewer(proof);
  await postComment(reviewer, proof, 'Lovely');
  await postDecision(reviewer, proof, 'approved');
  await expect(getVersionHeader(phone)).toContainText('Approved');
  await expect(getFileRow(tablet, 'Summer menu')).toContainText('Approved');

  await expect(tablet.getByRole('tab', { name: 'unread: 2' })).toBeVisible();
  await goBack(phone);
  await openTab(phone, 'Activity');
  await expect(tablet.getByRole('tab', { name: 'unread' })).toBeHidden();

  await openFile(tablet, 'Summer menu');
  await getAppButton(tablet, 'Delete file').click();
  await getAppButton(tablet.getByRole('dialog'), 'Delete file').click();
  await expect(phone.getByText('No activity yet')).toBeVisible();
});
