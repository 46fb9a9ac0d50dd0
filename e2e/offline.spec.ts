import { postComment } from '../dev/clients/feedbackActions';
import { createTextPdf } from '../dev/fixtures/pdfs';
import { enterAirplaneMode, expect, test } from './support/fixtures';
import { getAppButton, getVisibleText, openFile } from './support/ownerApp';

test('check 11: a viewed file opens read-only after a cold start in airplane mode', async ({
  stack,
  owner,
  openApp,
}) => {
  const proof = await stack.uploadProof(owner, await createTextPdf(2), 'Menu');
  await postComment(await stack.createReviewer(proof), proof, 'Logo too small');
  const app = await openApp('/files');
  const getLoadedWidth = (pageNumber: number) =>
    getAppButton(app, `Page ${pageNumber}`)
      .locator('img')
      .evaluate((image: HTMLImageElement) => image.naturalWidth);
  await openFile(app, 'Menu');
  await expect.poll(() => getLoadedWidth(1)).toBeGreaterThan(0);
  await expect.poll(() => getLoadedWidth(2)).toBeGreaterThan(0);
  await app.waitForFunction(() =>
    ['"comments"', '"annotations"', '"pages"'].every(collection =>
      localStorage.getItem('inkpass.records')?.includes(collection),
    ),
  );

  await enterAirplaneMode(app);
  await app.goto(`${stack.appUrl}/files`);
  await openFile(app, 'Menu');

  await expect(app.getByText("You're offline")).toBeVisible();
  await expect.poll(() => getLoadedWidth(1)).toBeGreaterThan(0);
  await expect.poll(() => getLoadedWidth(2)).toBeGreaterThan(0);
  for (const action of ['Share', 'Record a decision', 'Add version']) {
    await expect(getAppButton(app, action)).toBeDisabled();
  }
  await getAppButton(app, 'Comments').click();
  await expect(getVisibleText(app, 'Logo too small')).toBeVisible();
});
