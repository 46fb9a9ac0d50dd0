import { createPrintPdf, mixInks, type Artboard } from './artboard';

const A3_SIZE = { width: 841.89, height: 1190.55 };
const KEY_WIDTH = 60;

const navy = mixInks(100, 88, 30, 38);
const coral = mixInks(0, 76, 62, 0);
const yellow = mixInks(0, 18, 90, 0);
const ivory = mixInks(2, 4, 12, 0);

function drawPoster(artboard: Artboard): void {
  for (let radius = 330; radius > 100; radius -= 30) {
    artboard.fillCircle(590, 330, radius, coral);
    artboard.fillCircle(590, 330, radius - 24, navy);
  }
  artboard.fillCircle(590, 330, 90, yellow);
  artboard.fillCircle(590, 330, 10, navy);

  artboard.drawText('Jazz', 52, 790, {
    font: 'display',
    size: 250,
    color: ivory,
  });
  artboard.drawText('on the quay', 170, 886, {
    font: 'italic',
    size: 92,
    color: yellow,
  });
  artboard.drawText('12–14 JUNE\nTHREE STAGES\nFREE ENTRY', 56, 80, {
    font: 'bold',
    size: 24,
    color: ivory,
  });

  for (let keyIndex = -1; keyIndex < 15; keyIndex++) {
    const x = keyIndex * KEY_WIDTH;
    artboard.fillRect({ x: x + 2, y: 980, w: KEY_WIDTH - 4, h: 230 }, ivory);
    if (![0, 3].includes(keyIndex % 7)) {
      artboard.fillRect({ x: x - 18, y: 978, w: 36, h: 128 }, navy);
    }
  }
}

export function createJazzPoster(): Promise<Uint8Array> {
  return createPrintPdf(A3_SIZE, [{ background: navy, draw: drawPoster }]);
}
