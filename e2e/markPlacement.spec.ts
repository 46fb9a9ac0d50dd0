import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import type { Locator, Page } from '@playwright/test';
import type { Point, Rect } from '../core/geometry/types';
import type { MarkKind } from '../core/records/feedback';
import { DESKTOP_CONTEXT, PHONE_CONTEXT } from '../dev/browser';
import { createTextPdf } from '../dev/fixtures/pdfs';
import {
  drawAppMark,
  getPageImage,
  getSettledBox,
  getViewerPath,
  submitAppComment,
} from './support/appViewer';
import { expect, test } from './support/fixtures';
import {
  drawMark,
  enterName,
  getButton,
  getMarkStrokes,
  getPageBox,
  sendComment,
} from './support/reviewerPage';

/** 0.5% of the page. */
const TOLERANCE = 0.005;

interface MarkCase {
  kind: MarkKind;
  points: Point[];
  expectedBounds?: Rect;
}

// Every pin is expected at the gesture's first point.
const MARK_CASES: MarkCase[] = [
  { kind: 'point', points: [{ x: 0.82, y: 0.21 }] },
  {
    kind: 'box',
    points: [
      { x: 0.12, y: 0.18 },
      { x: 0.3, y: 0.2 },
      { x: 0.47, y: 0.38 },
    ],
    expectedBounds: { x: 0.12, y: 0.18, w: 0.35, h: 0.2 },
  },
  {
    kind: 'arrow',
    points: [
      { x: 0.85, y: 0.75 },
      { x: 0.7, y: 0.6 },
      { x: 0.6, y: 0.45 },
    ],
    expectedBounds: { x: 0.6, y: 0.45, w: 0.25, h: 0.3 },
  },
  {
    kind: 'freehand',
    points: [
      { x: 0.15, y: 0.6 },
      { x: 0.25, y: 0.8 },
      { x: 0.35, y: 0.55 },
      { x: 0.5, y: 0.7 },
    ],
    expectedBounds: { x: 0.15, y: 0.55, w: 0.35, h: 0.25 },
  },
];

async function createRotatedPdf(rotation: number) {
  const document = await PDFDocument.load(await createTextPdf(1));
  document.getPage(0).setRotation(degrees(rotation));
  return document.save();
}

type Box = Awaited<ReturnType<typeof getPageBox>>;

async function measureOnPage(locator: Locator, pageBox: Box): Promise<Rect> {
  const { x, y, width, height } = await locator.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  return {
    x: (x - pageBox.x) / pageBox.width,
    y: (y - pageBox.y) / pageBox.height,
    w: width / pageBox.width,
    h: height / pageBox.height,
  };
}

async function expectPlacement(
  { kind, points, expectedBounds }: MarkCase,
  pageBox: Box,
  pin: Locator,
  stroke: Locator,
) {
  const pinRect = await measureOnPage(pin, pageBox);
  const errors = [pinRect.x - points[0].x, pinRect.y + pinRect.h - points[0].y];
  if (expectedBounds) {
    const bounds = await measureOnPage(stroke, pageBox);
    errors.push(
      ...(['x', 'y', 'w', 'h'] as const).map(
        key => bounds[key] - expectedBounds[key],
      ),
    );
  }
  expect(
    Math.max(...errors.map(Math.abs)),
    `${kind} errors: ${errors}`,
  ).toBeLessThan(TOLERANCE);
}

/** Selecting the thread zooms to its mark and draws it last, as a path of its own. */
async function expectPlacementInApp(
  app: Page,
  markCase: MarkCase,
  number: number,
) {
  await app.getByText(`About the ${markCase.kind}`).click();
  const pageBox = await getSettledBox(getPageImage(app));
  await expectPlacement(
    markCase,
    pageBox,
    getButton(app, `Comment ${number}`).locator('> div'),
    app.getByTestId('mark-strokes').last(),
  );
  await getButton(app, 'All comments').click();
}

async function expectPlacementOnReviewerPage(
  page: Page,
  markCase: MarkCase,
  number: number,
) {
  const pin = getButton(page, `Comment ${number}`);
  await expect(pin).toBeVisible();
  const stroke =
    markCase.kind === 'point' ? pin : getMarkStrokes(page, markCase.kind);
  await expectPlacement(markCase, await getPageBox(page), pin, stroke);
}

for (const { pointerType, rotation, reviewerContext } of [
  { pointerType: 'touch', rotation: 90, reviewerContext: PHONE_CONTEXT },
  { pointerType: 'mouse', rotation: 0, reviewerContext: DESKTOP_CONTEXT },
] as const) {
  test.describe(`marks drawn by ${pointerType} on a page rotated by ${rotation}°`, () => {
    test('in the app are at the same spot on the reviewer page', async ({
      stack,
      owner,
      openApp,
      openPage,
    }) => {
      const proof = await stack.uploadProof(
        owner,
        await createRotatedPdf(rotation),
      );
      const app = await openApp(getViewerPath(proof));
      for (const { kind, points } of MARK_CASES) {
        await drawAppMark(app, kind, points, pointerType);
        await submitAppComment(app, `About the ${kind}`);
        await expect(getButton(app, 'Edit')).toBeVisible();
        await getButton(app, 'Close').click();
      }

      const reviewerPage = await openPage(proof.shareUrl, reviewerContext);
      await enterName(reviewerPage);
      for (const [index, markCase] of MARK_CASES.entries()) {
        await expectPlacementOnReviewerPage(reviewerPage, markCase, index + 1);
      }
    });

    test('on the reviewer page are at the same spot in the app', async ({
      stack,
      owner,
      openApp,
      openPage,
    }) => {
      const proof = await stack.uploadProof(
        owner,
        await createRotatedPdf(rotation),
      );
      const reviewerPage = await openPage(proof.shareUrl, reviewerContext);
      await enterName(reviewerPage);
      for (const { kind, points } of MARK_CASES) {
        await drawMark(reviewerPage, kind, points, pointerType);
        await sendComment(reviewerPage, `About the ${kind}`);
      }

      const app = await openApp(getViewerPath(proof));
      await getButton(app, 'Comments').click();
      for (const [index, markCase] of MARK_CASES.entries()) {
        await expectPlacementInApp(app, markCase, index + 1);
      }
    });
  });
}
