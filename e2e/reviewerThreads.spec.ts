import { expect } from '@playwright/test';
import { markColors } from '../core/theme';
import { PHONE_CONTEXT } from '../dev/browser';
import {
  drawMark,
  getButton,
  getCommentField,
  getMarkStrokes,
  getPageBox,
  getThread,
  sendComment,
} from './support/reviewerPage';
import {
  interceptOperation,
  suspendPolling,
  test,
} from './support/reviewFixtures';

test('a pin opens its thread, where the author replies, edits and deletes', async ({
  stack,
  owner,
  openReview,
}) => {
  const page = await openReview('Anna', PHONE_CONTEXT);
  await drawMark(page, 'point', [{ x: 0.5, y: 0.9 }], 'touch');
  await sendComment(page, 'Tpyo');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Comment 1').tap();

  const thread = getThread(page, 1);
  await thread.getByRole('textbox', { name: 'Reply' }).fill('Never mind');
  await getButton(page, 'Send').tap();
  await expect(thread.locator('time')).toHaveCount(2);
  await getButton(page, 'Edit').first().tap();
  await page.getByRole('textbox', { name: 'Edit comment' }).fill('<b>Typo</b>');
  await getButton(page, 'Save').tap();
  await expect(thread).toContainText('Edited');
  await getButton(page, 'Delete').last().tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();

  await expect(thread.getByRole('paragraph')).toHaveText(['<b>Typo</b>']);
  expect(await stack.listRecords('comments', owner)).toMatchObject([
    { body: '<b>Typo</b>' },
  ]);
});

test('a thread turns to its page and zooms to its mark', async ({
  openReview,
}) => {
  const page = await openReview();
  const fitBox = await getPageBox(page);
  await drawMark(page, 'point', [{ x: 0.9, y: 0.1 }]);
  await sendComment(page, 'Typo');
  await getButton(page, 'Page 3').click();
  await expect(getButton(page, 'Comment 1')).toBeHidden();

  await getThread(page, 1).click();
  await expect
    .poll(async () => (await getPageBox(page)).width)
    .toBeGreaterThan(2 * fitBox.width);
  await expect(getButton(page, 'Comment 1')).toBeInViewport();
});

test('the filter and the switch hide marks', async ({
  stack,
  owner,
  openReview,
}) => {
  const page = await openReview();
  await drawMark(page, 'box');
  await sendComment(page, 'Logo too small');
  const [{ threadId }] = await stack.listRecords('comments', owner);
  await owner.call('setThreadResolved', { threadId, resolved: true });
  await expect(getThread(page, 1)).toContainText('Resolved');

  const filter = page.getByRole('combobox', { name: 'Filter comments' });
  await filter.selectOption('open');
  await expect(page.getByText('No open comments')).toBeVisible();
  await expect(getMarkStrokes(page, 'box')).toHaveCount(0);
  await filter.selectOption('resolved');
  await expect(getMarkStrokes(page, 'box')).toHaveCount(1);
  await getButton(page, 'Hide marks').click();
  await expect(getMarkStrokes(page, 'box')).toHaveCount(0);
});

test('a draft survives a reload with its color and undo history', async ({
  openReview,
}) => {
  const page = await openReview();
  await getButton(page, 'Page 2').click();
  await drawMark(page, 'box');
  await drawMark(page, 'arrow');
  await getButton(page, 'Color').click();
  await getButton(page, 'Green').click();
  await getCommentField(page).fill('Move this up');

  await page.reload();
  await expect(getCommentField(page)).toHaveValue('Move this up');
  await expect(getMarkStrokes(page, 'arrow')).toHaveAttribute(
    'stroke',
    markColors.green,
  );
  await getButton(page, 'Undo').click();
  await expect(getMarkStrokes(page, 'box')).toBeVisible();
});

test('a failed comment survives a reload, and retries store it once', async ({
  stack,
  owner,
  openReview,
}) => {
  const page = await openReview();
  const dropRequest = route => route.abort();
  const dropResponse = route => route.fetch().then(() => route.abort());
  const attemptHandlers = [
    dropRequest,
    dropResponse,
    route => route.continue(),
  ];
  await suspendPolling(page);
  await interceptOperation(page, 'addComment', route =>
    attemptHandlers.shift()(route),
  );
  await getCommentField(page).fill('Wrong paper');
  await page.keyboard.press('Enter');
  await expect(getThread(page, 1)).toContainText('Not sent');

  await page.reload();
  await getButton(page, 'Retry').click();
  await getButton(page, 'Retry').click();
  await expect(getThread(page, 1).locator('time')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(1);
  expect(await stack.listRecords('comments', owner)).toMatchObject([
    { body: 'Wrong paper' },
  ]);
});

test('a comment that races a new version returns to the composer', async ({
  addVersion,
  openReview,
}) => {
  const page = await openReview();
  await suspendPolling(page);
  await addVersion();
  await getCommentField(page).fill('Wrong paper');
  await page.keyboard.press('Enter');
  await expect(getThread(page, 1)).toContainText('A newer version exists');

  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByText('Version 2 has arrived.')).toBeVisible();
  await expect(getCommentField(page)).toHaveValue('Wrong paper');
});

test('the composer stays above a keyboard that shrinks only the visual viewport', async ({
  openReview,
}) => {
  const visibleHeight = 400;
  const page = await openReview('Anna', PHONE_CONTEXT);
  await drawMark(page, 'box', undefined, 'touch');
  await page.evaluate(value => {
    Object.defineProperty(visualViewport, 'height', { value });
    visualViewport.dispatchEvent(new Event('resize'));
  }, visibleHeight);

  const { y, height } = await getCommentField(page).boundingBox();
  expect(y + height).toBeLessThanOrEqual(visibleHeight);
});

test('a new version closes the sheet that would hide its fix check', async ({
  addVersion,
  openReview,
}) => {
  const page = await openReview('Reviewer A', PHONE_CONTEXT);
  await sendComment(page, 'Logo too small');
  await addVersion();
  await expect(getButton(page, 'Fix check')).toBeVisible();
});
