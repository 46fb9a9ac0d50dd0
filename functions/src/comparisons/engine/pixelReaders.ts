function getRed(word: number): number {
  return word & 0xff;
}

function getGreen(word: number): number {
  return (word >> 8) & 0xff;
}

function getBlue(word: number): number {
  return (word >> 16) & 0xff;
}

function getAlpha(word: number): number {
  return word >>> 24;
}

/** BT.601 luma, the channel that JPEG and WebP keep at full resolution. */
function getLuma(word: number): number {
  return (77 * getRed(word) + 150 * getGreen(word) + 29 * getBlue(word)) >> 8;
}

/**
 * Destructure these at module scope. Unbundled, a named import compiles to a
 * getter, and calling one for every pixel makes a loop several times slower.
 */
export const pixelReaders = { getRed, getGreen, getBlue, getAlpha, getLuma };
