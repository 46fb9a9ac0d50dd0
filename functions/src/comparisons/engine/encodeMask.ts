import sharp from 'sharp';
import { colors } from '../../../../core/theme';
import type { ChangeMask } from './changeMask';

/** Encodes a PNG that has the highlight color on changed cells and is transparent elsewhere. */
export function encodeMask({
  cells,
  width,
  height,
}: ChangeMask): Promise<Buffer> {
  const alpha = Buffer.from(cells.map(cell => cell * 255));
  return sharp({
    create: { width, height, channels: 3, background: colors.diffHighlight },
  })
    .joinChannel(alpha, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}
