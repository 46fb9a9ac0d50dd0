import { createRandom } from '../../fixtures/random';
import { createPrintPdf, mixInks, type Artboard } from './artboard';

const SIZE = { width: 340, height: 482 };
const CENTER_X = SIZE.width / 2;

const cream = mixInks(2, 6, 18, 0);
const gold = mixInks(0, 32, 85, 0);
const orange = mixInks(0, 72, 88, 0);
const teal = mixInks(78, 22, 48, 8);
const pine = mixInks(90, 42, 62, 32);
const night = mixInks(90, 55, 62, 62);

export interface CartonCopy {
  netWeight: string;
  tastingNotes: string;
}

function drawFront(artboard: Artboard, copy: CartonCopy): void {
  artboard.fillCircle(CENTER_X, 262, 104, gold);
  artboard.fillCircle(CENTER_X, 262, 72, orange);
  artboard.fillPath(
    'M-10 318L62 236L128 306L160 282L214 322L282 248L350 312V500H-10z',
    teal,
  );
  artboard.fillPath(
    'M-10 332C60 296 110 366 190 338S300 306 350 340V500H-10z',
    pine,
  );
  artboard.fillPath(
    'M-10 382C90 350 150 396 230 376S320 362 350 372V500H-10z',
    night,
  );

  const heading = { color: night, isCentered: true };
  const reversed = { color: cream, isCentered: true };
  artboard.drawText('S I N G L E   O R I G I N   C O F F E E', CENTER_X, 50, {
    ...heading,
    font: 'bold',
    size: 9,
  });
  artboard.drawText('First Light', CENTER_X, 112, {
    ...heading,
    font: 'display',
    size: 56,
  });
  artboard.drawText('Huila, Colombia', CENTER_X, 416, {
    ...reversed,
    font: 'display',
    size: 22,
  });
  artboard.drawText(copy.tastingNotes, CENTER_X, 435, {
    ...reversed,
    font: 'italic',
    size: 12,
  });
  artboard.drawText('WHOLE BEAN', 22, 464, {
    font: 'bold',
    size: 9,
    color: gold,
  });
  artboard.drawText(copy.netWeight, 292, 464, {
    font: 'bold',
    size: 10,
    color: gold,
  });
}

function drawBack(artboard: Artboard): void {
  const body = { font: 'body', size: 10, color: cream } as const;
  artboard.drawText('Picked at dawn.', 28, 72, {
    font: 'display',
    size: 34,
    color: gold,
  });
  artboard.drawText(
    'Grown at 1,800 metres, where cold nights slow the cherry\nand sweeten the bean. Washed, dried on raised beds and\nroasted in small batches.',
    28,
    104,
    body,
  );
  const recipe = [
    ['15 g', 'coffee'],
    ['250 ml', 'water'],
    ['3 min', 'brew'],
  ];
  recipe.forEach(([amount, label], index) => {
    const x = 70 + index * 100;
    artboard.fillCircle(x, 226, 42, [teal, orange, pine][index]);
    artboard.drawText(amount, x, 228, {
      font: 'display',
      size: 20,
      color: cream,
      isCentered: true,
    });
    artboard.drawText(label, x, 244, { ...body, isCentered: true });
  });
  artboard.drawText(
    'Store cool and dry.\nBest within six weeks of roasting.\nPacked in a protective atmosphere.',
    28,
    436,
    { ...body, size: 5 },
  );

  artboard.fillRect({ x: 204, y: 394, w: 108, h: 60 }, cream);
  const getRandom = createRandom(7);
  for (let x = 212; x < 304; x += 3.4) {
    artboard.fillRect({ x, y: 402, w: 0.6 + 2 * getRandom(), h: 44 }, night);
  }
}

export function createCoffeeCarton(copy: CartonCopy): Promise<Uint8Array> {
  return createPrintPdf(SIZE, [
    { background: cream, draw: artboard => drawFront(artboard, copy) },
    { background: night, draw: drawBack },
  ]);
}
