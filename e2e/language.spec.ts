import { expect, test } from './support/fixtures';
import { getAppButton, openTab } from './support/ownerApp';

test('check 12: switching to Polish translates every open screen without a restart', async ({
  openApp,
}) => {
  const app = await openApp('/files');
  await expect(app.getByText('No files yet')).toBeVisible();
  await openTab(app, 'Activity');
  await expect(app.getByText('No activity yet')).toBeVisible();
  await openTab(app, 'Settings');
  await expect(getAppButton(app, 'Language')).toBeVisible();
  const readLines = async () =>
    (await app.locator('body').innerText()).split('\n').filter(Boolean);
  const englishLines = await readLines();

  await getAppButton(app, 'Language').click();
  await app.getByRole('radio', { name: 'Polski' }).click();

  await expect(getAppButton(app, 'Wyloguj się')).toBeVisible();
  await expect(app.getByText('Українська')).toBeHidden();
  const unchangedLines = (await readLines()).filter(line =>
    englishLines.includes(line),
  );
  // "Plan" is the same word in Polish.
  expect(unchangedLines).toEqual([expect.stringContaining('@'), 'Plan']);
});
