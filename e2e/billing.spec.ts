import type { Page } from '@playwright/test';
import {
  LOCAL_OUTCOME_KEY,
  type LocalPurchaseOutcome,
} from '../dev/billing/localBilling';
import { upgradeToPro } from '../dev/clients/ownerActions';
import { createTextPdf } from '../dev/fixtures/pdfs';
import { getCollection } from '../functions/src/database/collections';
import { expect, test } from './support/fixtures';
import { getAppButton, goBack, openFile } from './support/ownerApp';

const PRO_PLAN_TEXT = /^Active until/;

async function setStoreOutcome(app: Page, outcome: LocalPurchaseOutcome) {
  await app.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [LOCAL_OUTCOME_KEY, outcome],
  );
}

function getUpgradePrompt(app: Page) {
  return app.getByRole('dialog', { name: 'Upgrade to Inkpass Pro' });
}

test('an upgrade from the prompt removes the file limit', async ({
  stack,
  owner,
  openApp,
}) => {
  await stack.uploadProof(owner, await createTextPdf(1), 'Menu');
  const app = await openApp('/files');
  await getAppButton(app, 'New file').click();
  await getAppButton(getUpgradePrompt(app), 'Upgrade').click();
  await expect(app.getByText('$9.99')).toBeVisible();

  await getAppButton(app, 'Upgrade').click();

  await expect(app.getByText(PRO_PLAN_TEXT)).toBeVisible();
  await goBack(app);
  await getAppButton(app, 'New file').click();
  await expect(getAppButton(app, 'Choose a document')).toBeVisible();
});

for (const [outcome, message] of [
  ['refuse', 'The store refused the purchase.'],
  ['pending', 'The store is still waiting for payment'],
] as const) {
  test(`the store outcome "${outcome}" leaves the plan unchanged`, async ({
    stack,
    owner,
    openApp,
  }) => {
    const app = await openApp('/plan');
    await setStoreOutcome(app, outcome);

    await getAppButton(app, 'Upgrade').click();

    await expect(app.getByText(message)).toBeVisible();
    expect(await stack.listRecords('users', owner)).toMatchObject([
      { plan: 'free' },
    ]);
  });
}

test('Restore purchases moves a subscription only from a deleted account', async ({
  stack,
  owner,
  openApp,
}) => {
  const app = await openApp('/plan');
  await getAppButton(app, 'Upgrade').click();
  await expect(app.getByText("You're on Inkpass Pro.")).toBeVisible();
  const nextOwner = await stack.createOwner();
  // Without this, the sign-in URL differs only in its fragment and would not load.
  await app.goto('about:blank');
  await app.goto(await stack.getSignInUrl(nextOwner.userId, '/plan'));

  await getAppButton(app, 'Restore purchases').click();
  await expect(
    app.getByText('belongs to another Inkpass account'),
  ).toBeVisible();

  await owner.call('deleteAccount', {});
  await getAppButton(app, 'Restore purchases').click();
  await expect(app.getByText(PRO_PLAN_TEXT)).toBeVisible();
});

test('check 10: after pro expires, all 3 files stay viewable and "+" shows the upgrade prompt', async ({
  stack,
  owner,
  openApp,
}) => {
  const fileNames = ['Menu', 'Poster', 'Label'];
  await upgradeToPro(owner);
  for (const fileName of fileNames) {
    await stack.uploadProof(owner, await createTextPdf(1), fileName);
  }
  // The expiry time passes, with no store notice and no sweep.
  await getCollection(stack.services.firestore, 'users')
    .doc(owner.userId)
    .update({ planExpiresAt: Date.now() });

  const app = await openApp('/files');

  for (const fileName of fileNames) {
    await openFile(app, fileName);
    await expect(
      getAppButton(app, 'Page 1').locator('img'),
    ).not.toHaveJSProperty('naturalWidth', 0);
    await goBack(app);
  }
  await getAppButton(app, 'New file').click();
  await expect(getUpgradePrompt(app)).toContainText('one active file');
});
