import type { PDFPage } from '@cantoo/pdf-lib';
import { getBoundingRect } from '../../../../core/geometry/coordinates';
import type { Point, Rect } from '../../../../core/geometry/types';

/** Marks are sized as if the page were displayed this large, whatever its paper. */
const FRAME_LONG_EDGE = 1000;

export interface PageSpace {
  /** The displayed page, in the units of stroke widths and pin sizes. */
  frame: Rect;
  /** PDF user space units per frame unit. */
  scale: number;
  /** Converts a point normalized to the displayed page into PDF user space. */
  toUserPoint: (point: Point) => Point;
}

type PageBox = ReturnType<PDFPage['getCropBox']>;

/** A PDF rectangle may name any two opposite corners. */
function normalizeBox({ x, y, width, height }: PageBox): Rect {
  return getBoundingRect([
    { x, y },
    { x: x + width, y: y + height },
  ]);
}

function getVisibleBox(page: PDFPage): Rect {
  const media = normalizeBox(page.getMediaBox());
  const crop = normalizeBox(page.getCropBox());
  const x = Math.max(media.x, crop.x);
  const y = Math.max(media.y, crop.y);
  const w = Math.min(media.x + media.w, crop.x + crop.w) - x;
  const h = Math.min(media.y + media.h, crop.y + crop.h) - y;
  return { x, y, w, h };
}

/** Indexed by the page's clockwise quarter turns. The result's y axis points up. */
const UNROTATE: ((point: Point) => Point)[] = [
  ({ x, y }) => ({ x, y: 1 - y }),
  ({ x, y }) => ({ x: y, y: x }),
  ({ x, y }) => ({ x: 1 - x, y }),
  ({ x, y }) => ({ x: 1 - y, y: 1 - x }),
];

export function getPageSpace(page: PDFPage): PageSpace {
  const box = getVisibleBox(page);
  const quarterTurns =
    ((Math.trunc(page.getRotation().angle / 90) % 4) + 4) % 4;
  const [width, height] =
    quarterTurns % 2 === 0 ? [box.w, box.h] : [box.h, box.w];
  const scale = Math.max(width, height) / FRAME_LONG_EDGE;
  return {
    frame: { x: 0, y: 0, w: width / scale, h: height / scale },
    scale,
    toUserPoint(point) {
      const { x, y } = UNROTATE[quarterTurns](point);
      return { x: box.x + x * box.w, y: box.y + y * box.h };
    },
  };
}
