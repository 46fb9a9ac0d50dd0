import type { Page, Route } from '@playwright/test';
import { PAGE_LONG_EDGE_PX } from '../core/limits';
import { postComment, postDecision } from '../dev/clients/feedbackActions';
import { createTextPdf } from '../dev/fixtures/pdfs';
import { RECORD_CACHE_STORAGE_KEY } from '../src/cache/persistence';
import { enterAirplaneMode, expect, test } from './support/fixtures';
import {
  getAppButton,
  getFileRow,
  getVisibleText,
  goBack,
  openFile,
  openPageNumber,
} from './support/ownerApp';

/** Starts and ends on File detail. Waits for the full-size image, not its thumbnail. */
async function viewPage(app: Page, pageNumber: number) {
  await openPageNumber(app, pageNumber);
  const readImageHeights = () =>
    app
      .getByTestId('page-viewport')
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) =>
        images.map(image => image.naturalHeight),
      );
  await expect.poll(readImageHeights).toContain(PAGE_LONG_EDGE_PX);
  await goBack(app);
}

async function waitUntilRecordsAreStored(app: Page) {
  const readStoredRecords = () =>
    app.evaluate(key => localStorage.getItem(key), RECORD_CACHE_STORAGE_KEY);
  for (const collection of ['versions', 'pages', 'comments', 'annotations']) {
    await expect.poll(readStoredRecords).toContain(`"${collection}"`);
  }
}

test('check 11: a viewed file opens read-only after a cold start in airplane mode', async ({
  stack,
  owner,
  openApp,
}) => {
  const proof = await stack.uploadProof(owner, await createTextPdf(2), 'Menu');
  await postComment(await stack.createReviewer(proof), proof, 'Logo too small');
  const app = await openApp('/files');
  await openFile(app, 'Menu');
  await viewPage(app, 2);
  await waitUntilRecordsAreStored(app);

  await enterAirplaneMode(app);
  await app.goto(`${stack.appUrl}/files`);
  await openFile(app, 'Menu');

  await viewPage(app, 2);
  await expect(app.getByText("You're offline")).toBeVisible();
  for (const action of ['Share', 'Record a decision', 'Add version']) {
    await expect(getAppButton(app, action)).toBeDisabled();
  }
  await getAppButton(app, 'Comments').click();
  await expect(getVisibleText(app, 'Logo too small')).toBeVisible();
});

test('the cached list opens during a stalled session request, then goes live', async ({
  stack,
  owner,
  openApp,
}) => {
  const proof = await stack.uploadProof(owner, await createTextPdf(1), 'Menu');
  const app = await openApp('/files');
  await openFile(app, 'Menu');
  await waitUntilRecordsAreStored(app);
  const stalledRoutes: Route[] = [];
  await app.route(/accounts:lookup/, route => void stalledRoutes.push(route));

  await app.goto(`${stack.appUrl}/files`);

  await expect(getFileRow(app, 'Menu')).toContainText('Pending');
  await postDecision(await stack.createReviewer(proof), proof, 'approved');
  await expect.poll(() => stalledRoutes.length).toBe(1);
  await stalledRoutes[0].fallback();
  await expect(getFileRow(app, 'Menu')).toContainText('Approved');
});

test('live updates continue after a return to the foreground', async ({
  stack,
  owner,
  openApp,
}) => {
  const app = await openApp('/files');
  await expect(app.getByText('No files yet')).toBeVisible();

  for (const visibilityState of ['hidden', 'visible']) {
    await app.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
  await stack.uploadProof(owner, await createTextPdf(1), 'Menu');

  await expect(getFileRow(app, 'Menu')).toContainText('Pending');
});
