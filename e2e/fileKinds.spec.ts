import sharp from 'sharp';
import { isOfficeKind } from '../core/fileKinds';
import { createSampleFile, FILE_KINDS } from '../dev/fixtures/createSampleFile';
import { expect, test } from './support/fixtures';
import {
  getAppButton,
  getVisibleText,
  submitDocument,
} from './support/ownerApp';

const MIN_CONTRAST = 64;

for (const kind of FILE_KINDS) {
  test(`an uploaded ${kind} file shows its page`, async ({ openApp }) => {
    const app = await openApp('/new');

    await submitDocument(app, {
      name: `Proof.${kind}`,
      buffer: await createSampleFile(kind),
    });

    await expect(app.getByText('Ready · 1 page')).toBeVisible({
      timeout: 60_000,
    });
    await expect(getVisibleText(app, 'Converted from')).toHaveCount(
      isOfficeKind(kind) ? 1 : 0,
    );
    const imageBytes = await getAppButton(app, 'Page 1')
      .locator('img')
      .evaluate(async ({ src }: HTMLImageElement) => [
        ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
      ]);
    const { channels } = await sharp(Buffer.from(imageBytes)).stats();
    expect(channels[1].max - channels[1].min).toBeGreaterThan(MIN_CONTRAST);
  });
}
