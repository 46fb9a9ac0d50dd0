import type { Size } from '../../../../core/geometry/types';
import { joinBands, splitIntoBands } from '../bands';
import { loadRaster } from '../encodeRaster';
import { getFullViewport, type Raster } from '../pageSource';
import type { WorkerPool } from '../workerPool';

const INK_COUNT = 4;

/** Converts interleaved CMYK samples, with or without a fifth for alpha. */
export async function convertCmykSamples(
  pool: WorkerPool,
  samples: Buffer,
  size: Size,
): Promise<Raster> {
  const pixelCount = size.width * size.height;
  if (samples.length === pixelCount * INK_COUNT) {
    return convertInks(pool, samples, size);
  }
  const inks = Buffer.alloc(pixelCount * INK_COUNT);
  const alpha = Buffer.alloc(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const offset = index * (INK_COUNT + 1);
    inks.writeInt32LE(samples.readInt32LE(offset), index * INK_COUNT);
    alpha[index] = samples[offset + INK_COUNT];
  }
  const pixels = await loadRaster(await convertInks(pool, inks, size))
    .joinChannel(alpha, { raw: { ...size, channels: 1 } })
    .raw()
    .toBuffer();
  return { ...size, channels: 4, pixels };
}

async function convertInks(
  pool: WorkerPool,
  inks: Buffer,
  size: Size,
): Promise<Raster> {
  const stride = size.width * INK_COUNT;
  const results = await Promise.all(
    splitIntoBands(getFullViewport(size).region, Infinity).map(({ y, h }) =>
      pool.runTask('convertDeviceCmyk', {
        width: size.width,
        height: h,
        // Posting a view would clone the whole buffer beneath it.
        pixels: new Uint8Array(inks.subarray(y * stride, (y + h) * stride)),
      }),
    ),
  );
  return joinBands(results.map(result => result.raster));
}
