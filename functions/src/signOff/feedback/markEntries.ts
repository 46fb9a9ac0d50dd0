import {
  concatTransformationMatrix,
  degrees,
  drawSvgPath,
  drawText,
  grayscale,
  LineCapStyle,
  LineJoinStyle,
  setLineJoin,
  type PDFContext,
  type PDFFont,
} from '@cantoo/pdf-lib';
import { getBoundingRect } from '../../../../core/geometry/coordinates';
import {
  getMarkPath,
  MARK_STROKE_WIDTH,
  PIN_SIZE,
} from '../../../../core/geometry/markPaths';
import { getMarkBounds } from '../../../../core/geometry/markShapes';
import type { Point } from '../../../../core/geometry/types';
import type { Mark } from '../../../../core/records/feedback';
import { toPdfColor } from '../pdfColors';
import type { PageSpace } from './pageSpace';

export type DictionaryEntries = NonNullable<
  Parameters<PDFContext['stream']>[1]
>;

export type PointMark = Extract<Mark, { kind: 'point' }>;
type ShapeMark = Exclude<Mark, PointMark>;

export const ANNOTATION_FLAGS = { hidden: 2, print: 4, noRotate: 16 };

const PIN_RADIUS = PIN_SIZE / 2;
const PIN_FONT_SIZE = 11;
/** A circle with a square top left corner. */
const PIN_PATH = `M0 0H${PIN_RADIUS}A${PIN_RADIUS} ${PIN_RADIUS} 0 1 1 0 ${PIN_RADIUS}Z`;

function toUserCoordinates(space: PageSpace, points: Point[]): number[] {
  return points.map(space.toUserPoint).flatMap(({ x, y }) => [x, y]);
}

function getUserRect(space: PageSpace, mark: ShapeMark): number[] {
  const { x, y, w, h } = getMarkBounds(mark);
  const bounds = getBoundingRect(
    [
      { x, y },
      { x: x + w, y: y + h },
    ].map(space.toUserPoint),
  );
  const padding =
    space.scale * (mark.kind === 'arrow' ? PIN_RADIUS : MARK_STROKE_WIDTH / 2);
  return [
    bounds.x - padding,
    bounds.y - padding,
    bounds.x + bounds.w + padding,
    bounds.y + bounds.h + padding,
  ];
}

function getGeometryEntries(
  space: PageSpace,
  mark: ShapeMark,
): DictionaryEntries {
  switch (mark.kind) {
    case 'box':
      return { Subtype: 'Square' };
    case 'arrow': {
      const { x1, y1, x2, y2 } = mark.geometry;
      const ends = [
        { x: x1, y: y1 },
        { x: x2, y: y2 },
      ];
      return {
        Subtype: 'Line',
        L: toUserCoordinates(space, ends),
        LE: ['None', 'OpenArrow'],
      };
    }
    case 'freehand':
      return {
        Subtype: 'Ink',
        InkList: [toUserCoordinates(space, mark.geometry)],
      };
  }
}

/** The geometry and appearance of a Square, Line or Ink annotation. */
export function getShapeEntries(
  context: PDFContext,
  space: PageSpace,
  mark: ShapeMark,
): DictionaryEntries {
  const { frame, toUserPoint } = space;
  const origin = toUserPoint({ x: 0, y: 0 });
  const right = toUserPoint({ x: 1 / frame.w, y: 0 });
  const up = toUserPoint({ x: 0, y: -1 / frame.h });
  const operators = [
    concatTransformationMatrix(
      right.x - origin.x,
      right.y - origin.y,
      up.x - origin.x,
      up.y - origin.y,
      origin.x,
      origin.y,
    ),
    setLineJoin(LineJoinStyle.Round),
    ...drawSvgPath(getMarkPath(mark, frame), {
      x: 0,
      y: 0,
      scale: 1,
      color: undefined,
      borderColor: toPdfColor(mark.color),
      borderWidth: MARK_STROKE_WIDTH,
      borderLineCap: LineCapStyle.Round,
    }),
  ];
  const rect = getUserRect(space, mark);
  return {
    ...getGeometryEntries(space, mark),
    Rect: rect,
    F: ANNOTATION_FLAGS.print,
    BS: { W: MARK_STROKE_WIDTH * space.scale },
    AP: { N: context.register(context.formXObject(operators, { BBox: rect })) },
  };
}

/**
 * The geometry and appearance of a note. Readers keep a note upright by turning
 * it about its top left corner, so that corner is the marked spot.
 */
export function getNoteEntries(
  font: PDFFont,
  space: PageSpace,
  mark: PointMark,
  label: string,
): DictionaryEntries {
  const { context } = font.doc;
  const operators = [
    ...drawSvgPath(PIN_PATH, {
      x: 0,
      y: PIN_SIZE,
      scale: 1,
      color: toPdfColor(mark.color),
      borderColor: grayscale(0),
      borderWidth: 0.5,
    }),
    ...drawText(font.encodeText(label), {
      font: 'Label',
      size: PIN_FONT_SIZE,
      color: grayscale(0),
      x: PIN_RADIUS - font.widthOfTextAtSize(label, PIN_FONT_SIZE) / 2,
      y:
        PIN_RADIUS - font.heightAtSize(PIN_FONT_SIZE, { descender: false }) / 2,
      rotate: degrees(0),
      xSkew: degrees(0),
      ySkew: degrees(0),
    }),
  ];
  const appearance = context.formXObject(operators, {
    BBox: [0, 0, PIN_SIZE, PIN_SIZE],
    Resources: { Font: { Label: font.ref } },
  });
  const { x, y } = space.toUserPoint(mark.geometry);
  const size = PIN_SIZE * space.scale;
  return {
    Subtype: 'Text',
    Name: 'Comment',
    Rect: [x, y - size, x + size, y],
    F: ANNOTATION_FLAGS.print | ANNOTATION_FLAGS.noRotate,
    AP: { N: context.register(appearance) },
  };
}
