import { expect } from '@playwright/test';
import { createClientId } from '../core/clientId';
import { formatTime } from '../core/i18n/format';
import { PHONE_CONTEXT } from '../dev/browser';
import { createTextPdf } from '../dev/fixtures/pdfs';
import {
  getVersionHeader,
  openFile,
  pickVersion,
  uploadVersion,
} from './support/ownerApp';
import {
  approveVersion,
  confirmDecision,
  getButton,
  rejectVersion,
  selectVersion,
} from './support/reviewerPage';
import { suspendPolling, test } from './support/reviewFixtures';

const getVersionLabel = page => page.locator('.version-label');
const getLogEntries = page =>
  page.getByRole('list', { name: 'Decision' }).getByRole('listitem');

test('check 7: a rejection needs a note, and the owner sees who rejected and when', async ({
  stack,
  owner,
  addVersion,
  openApp,
  openReview,
}) => {
  await addVersion();
  const app = await openApp();
  await openFile(app, 'Carton');
  const page = await openReview('Reviewer A', PHONE_CONTEXT);

  await getButton(page, 'Reject').tap();
  await confirmDecision(page, ' ');
  await expect(
    page.getByRole('dialog', { name: 'Reject version 2?' }),
  ).toContainText('Add a note that gives the reason.');
  expect(await stack.listRecords('decisions', owner)).toEqual([]);

  await confirmDecision(page, 'The barcode is wrong');
  await expect(page.getByText('Decision recorded')).toBeVisible();
  const [{ createdAt }] = await stack.listRecords('decisions', owner);
  await expect(getVersionHeader(app)).toContainText(/Version 2.*Rejected/);
  const decisionCard = app.getByTestId('decision-card');
  await expect(decisionCard).toContainText('Rejected by Reviewer A');
  await expect(decisionCard).toContainText(formatTime(createdAt, 'en'));
});

test('check 8: after a new version, the rejected one stays rejected and read-only', async ({
  addVersion,
  openApp,
  openReview,
}) => {
  await addVersion();
  const page = await openReview();
  await rejectVersion(page, 'The barcode is wrong');
  const app = await openApp();
  await openFile(app, 'Carton');
  await uploadVersion(app, { name: 'v3.pdf', buffer: await createTextPdf(1) });

  await expect(getVersionHeader(app)).toContainText(/Version 3.*Pending/);
  await pickVersion(app, 2);
  await expect(getVersionHeader(app)).toContainText(/Version 2.*Rejected/);

  const writeButtons = page.getByRole('button', {
    name: /^(Approve|Reject|Change decision|Box)$/,
  });
  await expect(getVersionLabel(page)).toHaveText(/Version 3.*Pending/);
  await expect(writeButtons).toHaveText(['Reject', 'Approve', 'Box']);
  await selectVersion(page, 2);
  await expect(getVersionLabel(page)).toHaveText(/Version 2.*Rejected/);
  await expect(getLogEntries(page)).toContainText(['The barcode is wrong']);
  await expect(writeButtons).toHaveCount(0);
});

test('a rejection outweighs a later approval until its author changes it', async ({
  openReview,
}) => {
  const rejecter = await openReview('Ben');
  const approver = await openReview('Anna');
  await rejectVersion(rejecter, 'Old prices');
  await approveVersion(approver);

  await expect(getLogEntries(approver)).toContainText([
    'Approved by Anna',
    'Rejected by Ben',
  ]);
  await expect(getVersionLabel(approver)).toContainText('Rejected');

  await approveVersion(rejecter);
  await expect(getVersionLabel(approver)).toContainText('Approved');
  await expect(getLogEntries(approver).last()).toContainText('Changed later');
});

test('a decision that races a new version is refused and keeps its note', async ({
  stack,
  owner,
  addVersion,
  openReview,
}) => {
  const page = await openReview();
  await getButton(page, 'Reject').click();
  await suspendPolling(page);
  await addVersion();

  await confirmDecision(page, 'The fold is off');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('A newer version exists');
  expect(await stack.listRecords('decisions', owner)).toEqual([]);

  await page.unrouteAll({ behavior: 'wait' });
  await dialog.getByRole('button', { name: 'View latest' }).click();
  await getButton(page, 'Reject').click();
  await expect(dialog).toContainText('I reject version 2');
  await expect(dialog.getByRole('textbox')).toHaveValue('The fold is off');
});

test('the log holds the statement and opened pages that the confirmation showed', async ({
  stack,
  owner,
  proof,
  openReview,
}) => {
  await owner.call('addComment', {
    clientId: createClientId(),
    versionId: proof.version.id,
    target: { type: 'file' },
    body: 'Is the phone number right?',
  });
  const page = await openReview();
  await page.locator('[data-status="loaded"]').waitFor();
  await getButton(page, 'Page 3').click();
  await getButton(page, 'Approve').click();

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText("You haven't opened 1 page.");
  await expect(dialog).toContainText('1 comment is still open.');
  const statement = await dialog.locator('blockquote p').first().innerText();
  await confirmDecision(page);
  await expect(page.getByText('Decision recorded')).toBeVisible();
  expect(await stack.listRecords('decisions', owner)).toMatchObject([
    { statement, openedPageIndexes: [0, 2] },
  ]);
});

test("a rejection that the owner set aside is shown as the owner's doing", async ({
  stack,
  owner,
  openReview,
}) => {
  const page = await openReview('Ben');
  await rejectVersion(page, 'Old prices');
  const [{ id, versionId }] = await stack.listRecords('decisions', owner);
  await owner.call('setRejectionAside', {
    clientId: createClientId(),
    versionId,
    decisionId: id,
    note: 'Confirmed by phone',
    locale: 'en',
  });

  await expect(getLogEntries(page).first()).toContainText(
    'File owner set aside the rejection by Ben',
  );
  await expect(getVersionLabel(page)).toContainText('Pending');
});
