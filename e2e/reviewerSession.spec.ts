import { expect } from '@playwright/test';
import { MINUTE_MS } from '../core/limits';
import { postComment } from '../dev/clients/feedbackActions';
import { createTextPdf } from '../dev/fixtures/pdfs';
import {
  getButton,
  getCommentField,
  selectVersion,
  sendComment,
} from './support/reviewerPage';
import {
  interceptOperation,
  isOperation,
  suspendPolling,
  test,
} from './support/reviewFixtures';

test('a name is asked once on a link and suggested on the next', async ({
  stack,
  openReview,
}) => {
  const page = await openReview('Anna');
  await page.reload();
  await expect(getButton(page, 'Approve')).toBeEnabled();

  const otherProof = await stack.uploadProof(
    await stack.createOwner(),
    await createTextPdf(1),
  );
  await page.goto(otherProof.shareUrl);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue(
    'Anna',
  );
});

test('a comment survives the loss of the session cookie', async ({
  openReview,
}) => {
  const page = await openReview('Anna');
  await interceptOperation(page, 'recordVersionView', route => route.abort());
  await page.context().clearCookies();
  await getCommentField(page).fill('Wrong paper');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText('needs cookies');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('article').locator('time')).toBeVisible();
});

test('a visit counts only after a trusted gesture', async ({
  stack,
  owner,
  proof,
  openPage,
}) => {
  const { sessionCookie } = await stack.createReviewer(proof, 'Anna');
  const page = await openPage('about:blank');
  await page
    .context()
    .addCookies([
      { name: '__session', value: sessionCookie, url: proof.shareUrl },
    ]);
  await page.goto(proof.shareUrl);
  await page.locator('[data-status="loaded"]').dispatchEvent('click');
  await page.waitForResponse(response =>
    isOperation(response.request(), 'pollReviewChanges'),
  );
  expect(await stack.listRecords('versionViews', owner)).toEqual([]);

  await page.getByRole('application').click();
  await expect
    .poll(() => stack.listRecords('versionViews', owner))
    .toMatchObject([{ reviewerName: 'Anna', openedPageIndexes: [0] }]);
});

test('an earlier version loads with its own pages and comments', async ({
  addVersion,
  openReview,
}) => {
  const page = await openReview();
  await sendComment(page, 'Wrong paper');
  await addVersion();
  await page.reload();
  await expect(page.getByText('No comments yet')).toBeVisible();

  await selectVersion(page, 1);
  await expect(page.getByRole('application')).toHaveAccessibleName(
    'Page 1 of 3',
  );
  await expect(page.getByRole('article')).toContainText('Wrong paper');
});

test('an open page renews its image URLs before they expire', async ({
  proof,
  openPage,
}) => {
  const page = await openPage('about:blank');
  await page.clock.install();
  await page.goto(proof.shareUrl);
  await page.locator('[data-status="loaded"]').waitFor();

  const renewal = page.waitForResponse(response =>
    isOperation(response.request(), 'signImageUrls'),
  );
  await page.clock.fastForward(9.5 * MINUTE_MS);
  expect((await renewal).status()).toBe(200);
});

test('writing is disabled while the reviewer is offline', async ({
  openReview,
}) => {
  const page = await openReview();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  for (const name of ['Approve', 'Reject', 'Send']) {
    await expect(getButton(page, name)).toBeDisabled();
  }
  await page.context().setOffline(false);
  await expect(getButton(page, 'Approve')).toBeEnabled();
});

test('an open page loses the artwork when its link is regenerated', async ({
  owner,
  proof,
  openReview,
}) => {
  const page = await openReview();
  await owner.call('regenerateLink', { fileId: proof.file.id });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'This file is no longer available.',
  );
  await expect(page.locator('img')).toHaveCount(0);
});

test('a link without a ready version shows the artwork once it has one', async ({
  stack,
  proof,
  addVersion,
  openPage,
}) => {
  await stack.services.firestore
    .doc(`files/${proof.file.id}`)
    .update({ latestVersionId: null });
  const page = await openPage(proof.shareUrl);
  await expect(page.getByText('This proof is being prepared.')).toBeVisible();
  await addVersion();
  await expect(page.locator('[data-status="loaded"]')).toBeVisible();
});

test('a page whose cursor has expired reloads its state', async ({
  owner,
  proof,
  openReview,
}) => {
  const page = await openReview();
  await suspendPolling(page);
  await postComment(owner, proof, 'Written while the tab was hidden');
  await interceptOperation(page, 'pollReviewChanges', route =>
    route.fulfill({ json: { result: 'stale-cursor' } }),
  );
  await expect(
    page.getByText('Written while the tab was hidden'),
  ).toBeVisible();
});
