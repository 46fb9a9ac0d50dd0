import { chunk, clamp } from 'es-toolkit';
import type { ObjectStore } from '../../storage/objectStore';
import { getTranslator } from '../../translations';
import { embedPageImage } from '../embedPageImage';
import type { ExportContent } from '../exportContent';
import type { PageFlow } from './pageFlow';
import { CONTENT_WIDTH, INKS, MARGIN, TEXT_STYLES } from './styles';

const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;
const GAP = 12;
const CAPTION_HEIGHT = 16;
const HEADING_HEIGHT = 30;
const PIXELS_PER_POINT = 3;

export async function writeThumbnails(
  flow: PageFlow,
  { locale, pages }: ExportContent,
  objectStore: ObjectStore,
): Promise<void> {
  const t = getTranslator(locale, 'exports');
  const columnCount = clamp(pages.length, MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
  const columnStep = (CONTENT_WIDTH + GAP) / columnCount;
  const cellSize = columnStep - GAP;
  const longEdgePx = Math.round(cellSize * PIXELS_PER_POINT);
  const thumbnails = await Promise.all(
    pages.map(async ({ index, thumbnailKey }) => {
      const bytes = await objectStore.getObject(thumbnailKey);
      const image = await embedPageImage(flow.document, bytes, longEdgePx);
      return { index, image, size: image.scaleToFit(cellSize, cellSize) };
    }),
  );

  await flow.writeHeading(
    t('pages'),
    HEADING_HEIGHT + cellSize + CAPTION_HEIGHT,
  );
  for (const row of chunk(thumbnails, columnCount)) {
    const rowHeight = Math.max(...row.map(({ size }) => size.height));
    flow.reserveHeight(rowHeight + CAPTION_HEIGHT);
    flow.moveDown(rowHeight);
    for (const [column, { image, size }] of row.entries()) {
      const frame = { ...size, x: MARGIN + column * columnStep, y: flow.y };
      flow.page.drawImage(image, frame);
      flow.page.drawRectangle({
        ...frame,
        borderColor: INKS.rule,
        borderWidth: 0.5,
      });
    }
    flow.moveDown(3);
    await flow.writeRow(
      row.map(({ index }, column) => ({
        text: t('page', { ns: 'common', number: index + 1 }),
        style: TEXT_STYLES.caption,
        indent: column * columnStep,
        width: cellSize,
      })),
    );
    flow.moveDown(GAP / 2);
  }
}
