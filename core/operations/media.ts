import * as z from 'zod';
import type { TileAddress } from '../geometry/tileGrid';
import { MAX_KEYS_PER_SIGNING_REQUEST, MAX_TILES_PER_REQUEST } from '../limits';
import { recordIdSchema } from './fields';
import { pageIndexSchema } from './marks';

const tileAddressSchema = z.object({
  level: z.int().min(1),
  column: z.int().min(0),
  row: z.int().min(0),
});

export const mediaSchemas = {
  /** Signs page images, thumbnails, tiles, masks and crops; never originals or exports. */
  signImageUrls: z.object({
    keys: z.array(z.string().max(512)).max(MAX_KEYS_PER_SIGNING_REQUEST),
  }),
  getTiles: z.object({
    versionId: recordIdSchema,
    pageIndex: pageIndexSchema,
    tiles: z.array(tileAddressSchema).min(1).max(MAX_TILES_PER_REQUEST),
  }),
};

/** `url` is valid for at least 10 minutes, and at most SIGNED_URL_TTL_MS. */
export interface SignedObject {
  key: string;
  url: string;
}

export type SignedTile = TileAddress & SignedObject;

export interface MediaResults {
  /** In the order of `keys`. */
  signImageUrls: SignedObject[];
  getTiles: SignedTile[];
}
