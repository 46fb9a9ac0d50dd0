import { expect } from '@playwright/test';
import { createClientId } from '../core/clientId';
import { markColors } from '../core/theme';
import type { Proof } from '../dev/clients/proofs';
import {
  createFlyerPdf,
  FLYER_EDITS,
  getFlyerArea,
} from '../dev/fixtures/flyer';
import { findViolations } from './support/findViolations';
import { test as base } from './support/fixtures';
import { getAppButton } from './support/ownerApp';
import { getButton, getThread } from './support/reviewerPage';

const REQUESTS = [
  { area: 'price', body: 'Tickets are 16.50 now' },
  { area: 'logo', body: 'Make the logo green' },
] as const;

/** Version 2 corrects the price, leaves the logo, and turns a comma into a period unasked. */
const test = base.extend<{ revisedProof: Proof }>({
  revisedProof: async ({ stack, owner }, provide) => {
    const proof = await stack.uploadProof(
      owner,
      await createFlyerPdf({}),
      'Harvest Fair',
    );
    const reviewer = await stack.createReviewer(proof);
    for (const { area, body } of REQUESTS) {
      await reviewer.call('addComment', {
        clientId: createClientId(),
        versionId: proof.version.id,
        body,
        target: {
          type: 'mark',
          mark: {
            kind: 'box',
            geometry: getFlyerArea(area),
            pageIndex: 0,
            color: markColors.red,
          },
        },
      });
    }
    const revision = await createFlyerPdf({
      ...FLYER_EDITS.price.design,
      ...FLYER_EDITS.comma.design,
    });
    await provide(await stack.addVersion(owner, proof.file.id, revision));
  },
});

test('fix check in the app shows one request acted on, one ignored and one unrequested change', async ({
  revisedProof,
  openApp,
}) => {
  const app = await openApp(`/files/${revisedProof.file.id}`);
  await getAppButton(app, 'Fix check').click();

  const priceRequest = app.getByTestId('request-1');
  await expect(priceRequest).toContainText('Changed here');
  await expect(
    priceRequest.getByTestId('crop').getByLabel('Page 1'),
  ).toHaveCount(2);
  await expect(app.getByTestId('request-2')).toContainText('Not changed');
  await expect(app.getByTestId('unrequested-change')).toContainText(
    'Page 1 · Change 2 of 2',
  );
  await expect(app.getByText("Changed doesn't mean correct.")).toBeVisible();

  await priceRequest.getByRole('button', { name: 'Resolve' }).click();
  await expect(
    priceRequest.getByRole('button', { name: 'Reopen' }),
  ).toBeVisible();
});

test('fix check on the reviewer page shows one request acted on, one ignored and one unrequested change', async ({
  revisedProof,
  openPage,
}) => {
  const page = await openPage(revisedProof.shareUrl);
  await getButton(page, 'Fix check').click();

  await expect(getThread(page, 1)).toContainText('Changed here');
  await expect(getThread(page, 1).locator('figure:has(img)')).toHaveText([
    'Before',
    'After',
  ]);
  await expect(getThread(page, 2)).toContainText('Not changed');
  await expect(
    page
      .getByRole('region', { name: 'Changes no comment asked for' })
      .getByRole('article'),
  ).toContainText('Page 1 · Change 2 of 2');
  await expect(page.getByText("Changed doesn't mean correct.")).toBeVisible();
  await expect(getButton(page, 'Resolve')).toHaveCount(0);
  expect(await findViolations(page)).toEqual([]);
});
