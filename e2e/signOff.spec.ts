import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Download, Page } from '@playwright/test';
import { runQpdf } from '../__tests__/support/qpdf';
import { createTextPdf } from '../dev/fixtures/pdfs';
import { readPageTexts } from '../dev/poppler';
import { expect, test } from './support/fixtures';
import { getAppButton, getVisibleText } from './support/ownerApp';
import {
  approveVersion,
  downloadCertificate,
  drawMark,
  enterName,
  rejectVersion,
  sendComment,
} from './support/reviewerPage';

async function readDownload(download: Download) {
  return readFile(await download.path());
}

async function shareFromApp(app: Page, buttonTitle: string) {
  const download = app.waitForEvent('download');
  await getAppButton(app, buttonTitle).click();
  return readDownload(await download);
}

async function checkFile(app: Page, buttonTitle: string, buffer: Buffer) {
  const fileChooser = app.waitForEvent('filechooser');
  await getAppButton(app, buttonTitle).click();
  await (
    await fileChooser
  ).setFiles({ name: 'press.pdf', mimeType: 'application/pdf', buffer });
}

test('sign-off: the certificate holds an approval, the later rejection and the hash', async ({
  stack,
  owner,
  openApp,
  openPage,
}) => {
  const original = await createTextPdf(2);
  const proof = await stack.uploadProof(owner, original, 'Menu');
  const review = await openPage(proof.shareUrl);
  await enterName(review, 'Олена Żak');
  await drawMark(
    review,
    'box',
    [
      { x: 0.2, y: 0.2 },
      { x: 0.5, y: 0.4 },
    ],
    'mouse',
  );
  await sendComment(review, 'Logo too small');
  await approveVersion(review);
  await rejectVersion(review, 'Wrong opening hours');

  const app = await openApp(`/files/${proof.file.id}`);
  await expect(app.getByTestId('viewers-card')).toContainText('Олена Żak');
  await getAppButton(app, 'Sign-off').click();
  const certificate = await shareFromApp(app, 'Share certificate');

  const text = readPageTexts(certificate).join(' ');
  expect(text).toContain('1. Approved by Олена Żak · Changed later');
  expect(text).toContain('2. Rejected by Олена Żak');
  expect(text).toContain(hash('sha256', original));
  expect(await readDownload(await downloadCertificate(review))).toEqual(
    certificate,
  );
  await runQpdf(certificate, ['--check']);
  await runQpdf(await shareFromApp(app, 'Export feedback'), ['--check']);
  expect(await shareFromApp(app, 'Get the original')).toEqual(original);
});

test('the app tells the approved file from one that differs by a byte', async ({
  stack,
  owner,
  openApp,
  openPage,
}) => {
  const original = await createTextPdf(1);
  const proof = await stack.uploadProof(owner, original, 'Menu');
  const review = await openPage(proof.shareUrl);
  await enterName(review, 'Reviewer A');
  await approveVersion(review);
  const app = await openApp(`/files/${proof.file.id}`);
  await getAppButton(app, 'Is this the approved file?').click();

  await checkFile(app, 'Pick a file', original);
  await expect(
    getVisibleText(app, 'Yes, this is the approved file'),
  ).toBeVisible();

  await checkFile(
    app,
    'Check another file',
    Buffer.concat([original, Buffer.from('\n')]),
  );
  await expect(
    getVisibleText(app, 'No, this file matches no version'),
  ).toBeVisible();
});
