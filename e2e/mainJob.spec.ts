// Uses only the screens and the inbox, so it also runs against the production entry.
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PHONE_CONTEXT } from '../dev/browser';
import { createEmailAddress } from '../dev/clients/inProcessClients';
import { createOfficeFile } from '../dev/fixtures/office/createOfficeFile';
import { createTextPdf } from '../dev/fixtures/pdfs';
import { readPageTexts } from '../dev/poppler';
import { expect, test } from './support/fixtures';
import {
  copyShareUrl,
  getVersionHeader,
  getVisibleText,
  signInWithMailedCode,
  uploadFile,
  uploadVersion,
} from './support/ownerApp';
import {
  approveVersion,
  downloadCertificate,
  drawMark,
  enterName,
  rejectVersion,
  sendComment,
} from './support/reviewerPage';

test('main job: upload, share, reject, revise and approve', async ({
  stack,
  openPage,
}) => {
  test.slow();
  const email = createEmailAddress();
  const app = await openPage(stack.appUrl, PHONE_CONTEXT);
  await signInWithMailedCode(app, stack, email);
  await uploadFile(app, {
    name: 'Leaflet.pdf',
    buffer: await createTextPdf(2),
  });

  const review = await openPage(await copyShareUrl(app));
  await enterName(review, 'Reviewer A');
  await expect(review.locator('.page-frame img').last()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await drawMark(review, 'box');
  await sendComment(review, 'Logo too small');
  await rejectVersion(review, 'Enlarge the logo');
  await expect(getVersionHeader(app)).toContainText('Rejected');
  await expect(getVisibleText(app, 'Enlarge the logo').first()).toBeVisible();
  await expect
    .poll(async () => (await stack.readMail(email)).at(-1)?.subject)
    .toContain('Reviewer A rejected version 1');

  const revision = await createOfficeFile('docx');
  await uploadVersion(app, { name: 'Leaflet.docx', buffer: revision });
  await expect(
    review.getByRole('option', { name: 'Version 2', selected: true }),
  ).toBeAttached();
  await approveVersion(review);
  await expect(getVersionHeader(app)).toContainText('Approved');

  const certificate = await downloadCertificate(review);
  const [certificateText] = await readPageTexts(
    await readFile(await certificate.path()),
  );
  expect(certificateText.replace(/\s/g, '')).toContain(
    hash('sha256', revision),
  );
});
