import type { Page } from '@playwright/test';
import type { Point } from '../core/geometry/types';
import { markColors } from '../core/theme';
import { postComment } from '../dev/clients/feedbackActions';
import { createTextPdf } from '../dev/fixtures/pdfs';
import {
  drawAppMark,
  getPageImage,
  getSettledBox,
  getThreadPanel,
  getViewerPath,
  selectTool,
  submitAppComment,
} from './support/appViewer';
import { expect, test } from './support/fixtures';
import {
  drawMark,
  enterName,
  getButton,
  getCommentField,
  performTouchGesture,
  sendComment,
} from './support/reviewerPage';

const STROKE = [
  { x: 0.2, y: 0.2 },
  { x: 0.4, y: 0.3 },
  { x: 0.6, y: 0.4 },
];

/** The page's width and the normalized page point at a window position. */
async function measurePage(app: Page, position: Point) {
  const { x, y, width, height } = await getSettledBox(getPageImage(app));
  return { width, x: (position.x - x) / width, y: (position.y - y) / height };
}

function createPinchFrames(
  { x, y }: Point,
  startSpan: number,
  endSpan: number,
) {
  const stepCount = 10;
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const span = startSpan + ((endSpan - startSpan) * step) / stepCount;
    return [
      { x: x - span / 2, y },
      { x: x + span / 2, y },
    ];
  });
}

test("check 6: a reviewer's box and comment reach the owner's Viewer", async ({
  stack,
  owner,
  openApp,
  openPage,
}) => {
  const proof = await stack.uploadProof(owner, await createTextPdf(1));
  const app = await openApp(getViewerPath(proof));
  await getButton(app, 'Comments').click();
  await expect(app.getByText('No comments yet')).toBeVisible();

  const reviewerPage = await openPage(proof.shareUrl);
  await enterName(reviewerPage, 'Reviewer A');
  await drawMark(reviewerPage, 'box');
  await sendComment(reviewerPage, 'Logo too small');

  await expect(reviewerPage.getByText(/sign (up|in)|password/i)).toHaveCount(0);
  await expect(app.getByTestId('mark-strokes')).toBeVisible();
  await expect(getThreadPanel(app)).toContainText('Logo too small');
  await getButton(app, 'Comment 1').click();
  await expect(getThreadPanel(app)).toContainText(
    /Reviewer A.*Resolve.*Logo too small/,
  );
});

test('the Viewer zooms about the pointer and loads detail tiles', async ({
  stack,
  owner,
  openApp,
}) => {
  const proof = await stack.uploadProof(owner, await createTextPdf(1));
  await postComment(owner, proof, 'Check this', {
    type: 'mark',
    mark: {
      kind: 'box',
      pageIndex: 0,
      color: markColors.red,
      geometry: { x: 0.5, y: 0.5, w: 0.1, h: 0.1 },
    },
  });
  const app = await openApp(getViewerPath(proof), { deviceScaleFactor: 2 });
  const focal = { x: 160, y: 380 };
  let previous = await measurePage(app, focal);

  async function expectZoomAboutFocal() {
    await expect
      .poll(async () => (await measurePage(app, focal)).width)
      .toBeGreaterThan(previous.width * 1.2);
    const current = await measurePage(app, focal);
    expect(current.x).toBeCloseTo(previous.x, 2);
    expect(current.y).toBeCloseTo(previous.y, 2);
    previous = current;
  }

  await test.step('double tap', async () => {
    await expect(app.getByTestId('detail-tile')).toHaveCount(0);
    await app.mouse.dblclick(focal.x, focal.y);
    await expectZoomAboutFocal();
  });
  await test.step('wheel', async () => {
    await app.mouse.wheel(0, -100);
    await expectZoomAboutFocal();
  });
  await test.step('pinch', async () => {
    await performTouchGesture(app, createPinchFrames(focal, 80, 240));
    await expectZoomAboutFocal();
  });
  await test.step('tiles load', async () => {
    await expect(
      app.getByTestId('detail-tile').first().locator('img'),
    ).toHaveJSProperty('naturalWidth', 1024);
  });
  await test.step('the stroke and the pin keep their size', async () => {
    const strokeWidth = await app
      .getByTestId('mark-strokes')
      .evaluate(
        (path: SVGPathElement) =>
          parseFloat(getComputedStyle(path).strokeWidth) *
          path.getScreenCTM()!.a,
      );
    expect(strokeWidth).toBeCloseTo(3, 1);
    expect(
      (await getButton(app, 'Comment 1').boundingBox())!.height,
    ).toBeCloseTo(44);
  });
});

test('one finger pans the Viewer unless a tool is chosen, and two always do', async ({
  stack,
  owner,
  openApp,
}) => {
  const proof = await stack.uploadProof(owner, await createTextPdf(1));
  const app = await openApp(getViewerPath(proof));
  const center = { x: 195, y: 420 };
  const { width: fittedWidth } = await measurePage(app, center);
  await performTouchGesture(app, createPinchFrames(center, 40, 300));
  expect((await measurePage(app, center)).width).toBeGreaterThan(
    fittedWidth * 2,
  );

  async function measureDragShift(fingerCount: number, direction: number) {
    const before = await measurePage(app, center);
    const frames = Array.from({ length: 8 }, (_, step) =>
      Array.from({ length: fingerCount }, (_, finger) => ({
        x: center.x + direction * step * 15,
        y: center.y + finger * 80,
      })),
    );
    await performTouchGesture(app, frames);
    return before.x - (await measurePage(app, center)).x;
  }

  expect(await measureDragShift(1, 1)).toBeGreaterThan(0.02);
  await selectTool(app, 'freehand');
  expect(await measureDragShift(2, -1)).toBeLessThan(-0.02);
  await expect(app.getByTestId('pin-draft')).toHaveCount(0);
  expect(await measureDragShift(1, -1)).toBeCloseTo(0, 2);
  await expect(app.getByTestId('pin-draft')).toBeVisible();
});

test("the owner's unsent mark and text survive a reload", async ({
  stack,
  owner,
  openApp,
}) => {
  const proof = await stack.uploadProof(owner, await createTextPdf(1));
  const app = await openApp(getViewerPath(proof));
  await drawAppMark(app, 'box', STROKE);
  await getCommentField(app).fill('Not finished yet');
  const path = await app.getByTestId('mark-strokes').getAttribute('d');

  await app.reload();

  await expect(getCommentField(app)).toHaveValue('Not finished yet');
  await expect(app.getByTestId('mark-strokes')).toHaveAttribute('d', path!);
});

test("the owner's failed comment survives a reload and is stored once after Retry", async ({
  stack,
  owner,
  openApp,
}) => {
  const proof = await stack.uploadProof(owner, await createTextPdf(1));
  const app = await openApp(getViewerPath(proof));
  await drawAppMark(app, 'arrow', STROKE);
  await app.route('**/*', route =>
    route.request().postData()?.includes('"addComment"')
      ? route.abort()
      : route.fallback(),
  );
  await submitAppComment(app, 'Move this up');
  await expect(app.getByText('Not sent')).toBeVisible();
  await app.unrouteAll();

  await app.reload();
  await getButton(app, 'Comment 1').click();
  await getButton(app, 'Retry').click();

  await expect(getButton(app, 'Edit')).toBeVisible();
  await expect(app.getByText('Move this up')).toHaveCount(1);
  expect(await stack.listRecords('comments', owner)).toMatchObject([
    { body: 'Move this up' },
  ]);
});
