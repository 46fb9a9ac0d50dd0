import { expect, type Locator, type Page } from '@playwright/test';
import type { Point } from '../../core/geometry/types';
import english from '../../core/locales/en.json';
import type { MarkKind } from '../../core/records/feedback';
import type { Proof } from '../../dev/clients/proofs';
import {
  getButton,
  getCommentField,
  performDrag,
  type PointerType,
} from './reviewerPage';

// Drives the Viewer of the phone app's browser preview in English.

export function getViewerPath({ file, version }: Proof) {
  return `/files/${file.id}/versions/${version.id}`;
}

export function getPageImage(app: Page) {
  return app.getByTestId('page-viewport').getByLabel(/^Page \d+$/);
}

export function getThreadPanel(app: Page) {
  return app.getByTestId('thread-panel');
}

/** Waits until zoom and resize animations have ended. */
export async function getSettledBox(locator: Locator) {
  await locator.evaluate(async element => {
    let previousRect = '';
    let unchangedFrameCount = 0;
    while (unchangedFrameCount < 8) {
      await new Promise(requestAnimationFrame);
      const rect = JSON.stringify(element.getBoundingClientRect());
      unchangedFrameCount = rect === previousRect ? unchangedFrameCount + 1 : 0;
      previousRect = rect;
    }
  });
  return (await locator.boundingBox())!;
}

export async function selectTool(app: Page, kind: MarkKind) {
  await app
    .getByRole('radio', { name: english.viewer.tools[kind], exact: true })
    .click();
}

/** Draws an unsent mark through the normalized `pagePoints`. */
export async function drawAppMark(
  app: Page,
  kind: MarkKind,
  pagePoints: Point[],
  pointerType: PointerType = 'touch',
) {
  await selectTool(app, kind);
  await performDrag(
    app,
    await getSettledBox(getPageImage(app)),
    pagePoints,
    pointerType,
  );
  await expect(app.getByTestId('pin-draft')).toBeVisible();
}

/** Does not wait for the server. */
export async function submitAppComment(app: Page, text: string) {
  await getCommentField(app).fill(text);
  await getButton(app, 'Send').click();
}
