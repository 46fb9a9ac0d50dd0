import { expect, type Locator } from '@playwright/test';
import { DESKTOP_CONTEXT } from '../dev/browser';
import { findViolations } from './support/findViolations';
import {
  approveVersion,
  confirmDecision,
  drawMark,
  enterName,
  getButton,
  getCommentField,
  getPageBox,
  getThread,
  sendComment,
} from './support/reviewerPage';
import { test } from './support/reviewFixtures';

const NARROW_CONTEXT = {
  viewport: { width: 320, height: 568 },
  hasTouch: true,
};
const MAX_TAB_PRESSES = 40;

async function activateWithKeyboard(target: Locator) {
  const { keyboard } = target.page();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await target.evaluate(element => element.matches(':focus'))) {
      return keyboard.press('Enter');
    }
    await keyboard.press('Tab');
  }
  throw new Error(
    `${target} has no focus after ${MAX_TAB_PRESSES} Tab presses`,
  );
}

for (const options of [DESKTOP_CONTEXT, NARROW_CONTEXT]) {
  test(`the reviewer page has no axe violations at ${options.viewport.width} px`, async ({
    proof,
    openPage,
  }) => {
    const page = await openPage(proof.shareUrl, options);
    await getButton(page, 'Continue').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a name.');
    expect(await findViolations(page)).toEqual([]);

    await enterName(page);
    await drawMark(page, 'box');
    expect(await findViolations(page)).toEqual([]);

    await sendComment(page, 'Logo too small');
    await getButton(page, 'Reject').click();
    expect(await findViolations(page)).toEqual([]);

    await confirmDecision(page, 'See the box');
    await expect(page.getByText('Decision recorded')).toBeVisible();
    await getButton(page, 'Comment 1').click();
    expect(await findViolations(page)).toEqual([]);

    await page.goto(`${proof.shareUrl}0`);
    expect(await findViolations(page)).toEqual([]);
  });
}

test('the keyboard alone places a box, comments and approves', async ({
  stack,
  owner,
  proof,
  openPage,
}) => {
  const page = await openPage(proof.shareUrl);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeFocused();
  await page.keyboard.type('Anna\n');
  await activateWithKeyboard(getButton(page, 'Box'));
  for (const key of [
    'Enter',
    'ArrowRight',
    'ArrowRight',
    'ArrowDown',
    'Enter',
  ]) {
    await page.keyboard.press(key);
  }
  await expect(getCommentField(page)).toBeFocused();
  await page.keyboard.type('Typo\n');
  await expect(getThread(page, 1).locator('time')).toBeVisible();

  const { width, height } = await getPageBox(page);
  const [{ geometry }] = await stack.listRecords('annotations', owner);
  expect(geometry).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo(0.5),
    w: expect.closeTo(40 / width),
    h: expect.closeTo(20 / height),
  });

  await activateWithKeyboard(getButton(page, 'Approve'));
  await activateWithKeyboard(
    page.getByRole('dialog').getByRole('button', { name: 'Approve' }),
  );
  await expect(page.getByText('Decision recorded')).toBeVisible();
});

test('the language switches live, fits 320 px and is remembered', async ({
  addVersion,
  openReview,
}) => {
  await addVersion();
  const page = await openReview('Anna', NARROW_CONTEXT);
  await approveVersion(page);
  for (const locale of ['de', 'fr', 'es', 'pl', 'uk']) {
    await page.locator('.language-picker select').selectOption(locale);
    await expect(page.locator('html')).toHaveAttribute('lang', locale);
    const clippedLabels = await page
      .getByRole('button')
      .evaluateAll(buttons =>
        buttons
          .filter(
            button =>
              button.scrollWidth > button.clientWidth ||
              button.getBoundingClientRect().right > innerWidth,
          )
          .map(button => button.textContent),
      );
    expect(clippedLabels).toEqual([]);
  }
  await expect(page.getByText('Рішення зафіксовано')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Рішення зафіксовано')).toBeVisible();
});
