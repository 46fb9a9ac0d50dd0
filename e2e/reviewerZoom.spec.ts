import { expect, type Page } from '@playwright/test';
import type { Point } from '../core/geometry/types';
import { PHONE_CONTEXT } from '../dev/browser';
import { storeMarks } from '../dev/fixtures/storeMarks';
import {
  drawMark,
  getButton,
  getMarkStrokes,
  getPageBox,
  performTouchGesture,
  sendComment,
} from './support/reviewerPage';
import { interceptOperation, test } from './support/reviewFixtures';

async function getPagePoint(page: Page, windowPoint: Point) {
  const { x, y, width, height } = await getPageBox(page);
  return { x: (windowPoint.x - x) / width, y: (windowPoint.y - y) / height };
}

function matchPoint({ x, y }: Point) {
  return { x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) };
}

test('the wheel zooms about the pointer, and a pin keeps its spot and size', async ({
  openReview,
}) => {
  const page = await openReview();
  await drawMark(page, 'point', [{ x: 0.5, y: 0.3 }]);
  await sendComment(page, 'Typo');
  const pinBox = await getButton(page, 'Comment 1').boundingBox();
  const anchor = { x: pinBox.x, y: pinBox.y + pinBox.height };

  await page.mouse.move(anchor.x, anchor.y);
  for (let step = 0; step < 8; step++) {
    await page.mouse.wheel(0, -100);
  }
  await expect(page.locator('.tile-layer img').first()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  const zoomedPinBox = await getButton(page, 'Comment 1').boundingBox();
  const zoomedAnchor = {
    x: zoomedPinBox.x,
    y: zoomedPinBox.y + zoomedPinBox.height,
  };
  expect(await getPagePoint(page, anchor)).toEqual(
    matchPoint({ x: 0.5, y: 0.3 }),
  );
  expect(await getPagePoint(page, zoomedAnchor)).toEqual(
    matchPoint({ x: 0.5, y: 0.3 }),
  );
  expect(zoomedPinBox.height).toBe(pinBox.height);
});

test('two fingers zoom and pan without drawing while a tool is chosen', async ({
  openReview,
}) => {
  const page = await openReview('Anna', PHONE_CONTEXT);
  await getButton(page, 'Box').tap();
  const fitBox = await getPageBox(page);
  const pinchedPoint = await getPagePoint(page, { x: 190, y: 340 });

  await performTouchGesture(page, [
    [
      { x: 150, y: 340 },
      { x: 230, y: 340 },
    ],
    [
      { x: 70, y: 340 },
      { x: 310, y: 340 },
    ],
    [
      { x: 100, y: 380 },
      { x: 340, y: 380 },
    ],
  ]);
  expect((await getPageBox(page)).width / fitBox.width).toBeCloseTo(3, 1);
  expect(await getPagePoint(page, { x: 220, y: 380 })).toEqual(
    matchPoint(pinchedPoint),
  );
  await expect(getMarkStrokes(page, 'box')).toHaveCount(0);
});

test('a drag turns an unzoomed page, and pans after a double tap', async ({
  openReview,
}) => {
  const page = await openReview('Anna', {
    ...PHONE_CONTEXT,
    reducedMotion: 'reduce',
  });
  const swipeLeft = () =>
    performTouchGesture(page, [[{ x: 300, y: 300 }], [{ x: 100, y: 300 }]]);
  await swipeLeft();
  await expect(page.getByRole('application')).toHaveAccessibleName(
    'Page 2 of 3',
  );

  const fitBox = await getPageBox(page);
  await page.mouse.dblclick(195, 300);
  const zoomedBox = await getPageBox(page);
  expect(zoomedBox.width / fitBox.width).toBeCloseTo(3, 1);
  await swipeLeft();
  expect((await getPageBox(page)).x).toBeLessThan(zoomedBox.x - 199);
  await expect(page.getByRole('application')).toHaveAccessibleName(
    'Page 2 of 3',
  );
});

test('a crowded page draws its marks on a canvas only while it moves', async ({
  stack,
  proof,
  openReview,
}) => {
  await storeMarks(stack.services.firestore, proof.version, 120);
  const page = await openReview();
  const hasDrawnPixels = await page
    .getByRole('application')
    .evaluate(async viewport => {
      viewport.dispatchEvent(new WheelEvent('wheel', { deltaY: -10 }));
      await new Promise(requestAnimationFrame);
      const canvas = viewport.querySelector('canvas');
      const { data } = canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width, canvas.height);
      return data.some(value => value > 0);
    });

  expect(hasDrawnPixels).toBe(true);
  await expect(page.locator('canvas')).toHaveCount(0);
  await expect(getButton(page, 'Comment 120')).toBeVisible();
});

test('a failed tile request is reported and can be retried', async ({
  openReview,
}) => {
  const page = await openReview('Reviewer A', { deviceScaleFactor: 2 });
  await interceptOperation(page, 'getTiles', route =>
    route.fulfill({ status: 429, json: { code: 'rate-limited' } }),
  );
  await page.locator('.page-frame').dblclick();
  await expect(page.getByRole('alert')).toContainText('Full detail');

  await page.unrouteAll({ behavior: 'wait' });
  await getButton(page, 'Retry').click();
  await expect(page.locator('.tile-layer img').first()).toBeAttached();
});
