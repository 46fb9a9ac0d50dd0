import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { toScreenRect } from '../core/geometry/coordinates';
import { PHONE_CONTEXT } from '../dev/browser';
import {
  createFlyerPdf,
  FLYER_EDITS,
  getFlyerArea,
  type FlyerArea,
} from '../dev/fixtures/flyer';
import { getSettledBox } from './support/appViewer';
import { findViolations } from './support/findViolations';
import { test as base } from './support/fixtures';
import { getAppButton } from './support/ownerApp';
import { getButton, performTouchGesture } from './support/reviewerPage';
import type { Proof } from '../dev/clients/proofs';

/** Version 2 has a pale tint behind the coupon, a changed comma and a second page. */
const test = base.extend<{ proof: Proof }>({
  proof: async ({ stack, owner }, provide) => {
    const { file } = await stack.uploadProof(owner, await createFlyerPdf({}));
    const revision = await createFlyerPdf(
      { ...FLYER_EDITS.paleTint.design, ...FLYER_EDITS.comma.design },
      {},
    );
    await provide(await stack.addVersion(owner, file.id, revision));
  },
});

/** The highlight is pink, so it raises red far above green. */
async function isAreaTinted(pageImage: Locator, area: FlyerArea) {
  const box = await getSettledBox(pageImage);
  const { x, y, w, h } = toScreenRect(getFlyerArea(area), {
    ...box,
    w: box.width,
    h: box.height,
  });
  const screenshot = await pageImage
    .page()
    .screenshot({ clip: { x, y, width: w, height: h } });
  const [red, green] = (await sharp(screenshot).stats()).channels;
  return red.mean - green.mean > 10;
}

async function expectOnlyChangesTinted(pageB: Locator) {
  await expect(pageB.page().getByText('2 changes on this page')).toBeVisible();
  await expect.poll(() => isAreaTinted(pageB, 'coupon')).toBe(true);
  expect(await isAreaTinted(pageB, 'body')).toBe(false);
}

async function expectHoldToFlip(pageB: Locator) {
  const { x, y, width, height } = await getSettledBox(pageB);
  const { mouse } = pageB.page();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await expect.poll(() => isAreaTinted(pageB, 'coupon')).toBe(false);
  await mouse.up();
  await expect.poll(() => isAreaTinted(pageB, 'coupon')).toBe(true);
}

async function expectPinchToZoomBoth(pageA: Locator, pageB: Locator) {
  const fitted = await getSettledBox(pageA);
  const x = fitted.x + fitted.width / 2;
  const y = fitted.y + fitted.height / 2;
  await performTouchGesture(
    pageA.page(),
    [20, 30, 45, 60, 80, 100, 120].map(distance => [
      { x: x - distance, y },
      { x: x + distance, y },
    ]),
  );
  const zoomedA = await getSettledBox(pageA);
  const zoomedB = await getSettledBox(pageB);
  expect(zoomedA.width).toBeGreaterThan(1.5 * fitted.width);
  expect(zoomedB.width / zoomedA.width).toBeCloseTo(1);
}

async function expectStepToZoom(page: Page, pageB: Locator) {
  const fitted = await getSettledBox(pageB);
  await getButton(page, 'Next change').click();
  await expect(page.getByText('Change 1 of 2')).toBeVisible();
  await expect
    .poll(async () => (await getSettledBox(pageB)).width)
    .toBeGreaterThan(2 * fitted.width);
}

async function expectAddedPage(page: Page) {
  await expect(
    page.getByText('Page counts differ: 1 in version 1, 2 in version 2.'),
  ).toBeVisible();
  await page.getByLabel(/^Page 2.*, Added$/).click();
  await expect(page.getByText('Added', { exact: true })).toBeVisible();
  await page.getByLabel(/^Page 1.*, Changed$/).click();
}

test('check 9: the app tints changed regions and zooms both panes together', async ({
  proof,
  openApp,
}) => {
  const app = await openApp(`/files/${proof.file.id}`);
  const [pageA, pageB] = [1, 2].map(number =>
    app.getByTestId(`version-pane-${number}`).getByLabel('Page 1'),
  );
  await getAppButton(app, 'Compare').click();

  await expectOnlyChangesTinted(pageB);
  await expectHoldToFlip(pageB);
  await expectStepToZoom(app, pageB);
  await expectAddedPage(app);

  await app.getByRole('radio', { name: 'Side by side' }).click();
  await expectPinchToZoomBoth(pageA, pageB);
});

test('check 9: the reviewer page tints changed regions and zooms both panes together', async ({
  proof,
  openPage,
}) => {
  const page = await openPage(proof.shareUrl, PHONE_CONTEXT);
  const [pageA, pageB] = [0, 1].map(index =>
    page.locator('.compare-pane .page-frame').nth(index),
  );
  await getButton(page, 'Compare').click();

  await expectOnlyChangesTinted(pageB);
  expect(await findViolations(page)).toEqual([]);
  await expectHoldToFlip(pageB);
  await expectStepToZoom(page, pageB);
  await expectAddedPage(page);

  await getButton(page, 'Side by side').click();
  await expectPinchToZoomBoth(pageA, pageB);
  expect(await findViolations(page)).toEqual([]);
});
