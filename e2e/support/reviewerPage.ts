import { expect, type Page } from '@playwright/test';
import type { Point, Size } from '../../core/geometry/types';
import english from '../../core/locales/en.json';
import type { MarkKind } from '../../core/records/feedback';

// Drives the reviewer page in English, in the phone or the desktop layout.

export type PointerType = 'mouse' | 'touch';

const DEFAULT_STROKE = [
  { x: 0.2, y: 0.2 },
  { x: 0.6, y: 0.4 },
];

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getThread(page: Page, number: number) {
  return page.getByRole('article', { name: `Comment ${number}`, exact: true });
}

export function getCommentField(page: Page) {
  return page.getByRole('textbox', { name: 'Comment', exact: true });
}

/** The colored stroke of each box, arrow (without its head) or freehand mark. */
export function getMarkStrokes(page: Page, kind: Exclude<MarkKind, 'point'>) {
  return page.locator(`[data-mark-kind="${kind}"] > path:last-child`);
}

/** The displayed page's rectangle in the window. */
export async function getPageBox(page: Page) {
  await page.evaluate(
    () =>
      new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve))),
  );
  return (await page.locator('.page-frame').boundingBox())!;
}

export async function enterName(page: Page, name = 'Reviewer A') {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('group', { name: 'Markup tools' })).toBeVisible();
}

/** Each frame lists the window position of every finger. Needs a context with `hasTouch`. */
export async function performTouchGesture(page: Page, frames: Point[][]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, fingers] of frames.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map((point, id) => ({ ...point, id })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** `pagePoints` are normalized to `box`. */
export async function performDrag(
  page: Page,
  box: Point & Size,
  pagePoints: Point[],
  pointerType: PointerType,
) {
  const points = pagePoints.map(({ x, y }) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));
  if (pointerType === 'touch') {
    return performTouchGesture(
      page,
      points.map(point => [point]),
    );
  }
  await page.mouse.move(points[0].x, points[0].y);
  await page.mouse.down();
  for (const { x, y } of points.slice(1)) {
    await page.mouse.move(x, y);
  }
  await page.mouse.up();
}

/** Draws an unsent mark. A point lands on the last of `pagePoints`. */
export async function drawMark(
  page: Page,
  kind: MarkKind,
  pagePoints = DEFAULT_STROKE,
  pointerType: PointerType = 'mouse',
) {
  const toolButton = getButton(page, english.viewer.tools[kind]);
  if ((await toolButton.getAttribute('aria-pressed')) !== 'true') {
    await toolButton.click();
  }
  await performDrag(page, await getPageBox(page), pagePoints, pointerType);
  await expect(getCommentField(page)).toBeFocused();
}

/** Sends the drawn mark, if any, and waits until the server has stored it. */
export async function sendComment(page: Page, text: string) {
  if (!(await getCommentField(page).isVisible())) {
    await getButton(page, 'Comments').click();
  }
  await getCommentField(page).fill(text);
  await getButton(page, 'Send').last().click();
  await expect(
    page.getByRole('article').filter({ hasText: text }).locator('time'),
  ).toBeVisible();
}

/** Fills in the confirmation and submits it, without waiting for the outcome. */
export async function confirmDecision(page: Page, note = '') {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(note);
  await dialog.getByRole('button', { name: /^(Approve|Reject)$/ }).click();
}

async function recordDecision(page: Page, action: string, note: string) {
  await getButton(page, action).or(getButton(page, 'Change decision')).click();
  await expect(page.getByRole('dialog', { name: action })).toBeVisible();
  await confirmDecision(page, note);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Decision recorded')).toBeVisible();
}

/** Also changes this reviewer's rejection to an approval. */
export function approveVersion(page: Page, note = '') {
  return recordDecision(page, 'Approve', note);
}

/** Also changes this reviewer's approval to a rejection. */
export function rejectVersion(page: Page, note: string) {
  return recordDecision(page, 'Reject', note);
}

export async function selectVersion(page: Page, number: number) {
  const picker = page.getByRole('combobox', { name: 'Versions' });
  const label = await picker.getByText(`Version ${number} `).innerText();
  await picker.selectOption({ label });
}

export async function downloadCertificate(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Download certificate').click();
  return download;
}
