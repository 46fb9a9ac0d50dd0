import * as z from 'zod';
import { MAX_FREEHAND_POINTS, MAX_PAGE_COUNT } from '../limits';
import type { Mark } from '../records/feedback';

export const pageIndexSchema = z
  .int()
  .min(0)
  .max(MAX_PAGE_COUNT - 1);

const coordinate = z.number().min(0).max(1);
const pointSchema = z.object({ x: coordinate, y: coordinate });

const markBaseSchema = z.object({
  pageIndex: pageIndexSchema,
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
});

export const markSchema: z.ZodType<Mark, Mark> = z.discriminatedUnion('kind', [
  markBaseSchema.extend({ kind: z.literal('point'), geometry: pointSchema }),
  markBaseSchema.extend({
    kind: z.literal('box'),
    geometry: pointSchema.extend({ w: coordinate, h: coordinate }),
  }),
  markBaseSchema.extend({
    kind: z.literal('arrow'),
    geometry: z.object({
      x1: coordinate,
      y1: coordinate,
      x2: coordinate,
      y2: coordinate,
    }),
  }),
  markBaseSchema.extend({
    kind: z.literal('freehand'),
    geometry: z.array(pointSchema).min(2).max(MAX_FREEHAND_POINTS),
  }),
]);
