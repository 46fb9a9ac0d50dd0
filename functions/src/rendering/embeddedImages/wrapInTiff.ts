import type { Size } from '../../../../core/geometry/types';

const SIGNATURE = 'II*\0\x08\0\0\0';
const ENTRY_BYTES = 12;
// Leaves room for the signature and the directory.
const PROFILE_OFFSET = 256;
const TYPE_LONG = 4;
const TYPE_UNDEFINED = 7;
const PHOTOMETRIC_SEPARATED = 5;

/** sharp reads four raw channels as RGBA, and takes an input profile only from a file. */
export function wrapInTiff(
  cmykSamples: Uint8Array,
  { width, height }: Size,
  profile: Uint8Array,
): Buffer {
  // Each entry is a tag, a type, a count, and a value or offset.
  const entries = [
    [256, TYPE_LONG, 1, width], // ImageWidth
    [257, TYPE_LONG, 1, height], // ImageLength
    [258, TYPE_LONG, 1, 8], // BitsPerSample
    [262, TYPE_LONG, 1, PHOTOMETRIC_SEPARATED], // PhotometricInterpretation
    [273, TYPE_LONG, 1, PROFILE_OFFSET + profile.length], // StripOffsets
    [277, TYPE_LONG, 1, 4], // SamplesPerPixel
    [279, TYPE_LONG, 1, cmykSamples.length], // StripByteCounts
    [34675, TYPE_UNDEFINED, profile.length, PROFILE_OFFSET], // ICCProfile
  ];
  const header = Buffer.alloc(PROFILE_OFFSET);
  const start = header.writeUInt16LE(entries.length, header.write(SIGNATURE));
  entries.forEach(([tag, type, count, value], index) => {
    const offset = start + index * ENTRY_BYTES;
    header.writeUInt16LE(tag, offset);
    header.writeUInt16LE(type, offset + 2);
    header.writeUInt32LE(count, offset + 4);
    header.writeUInt32LE(value, offset + 8);
  });
  return Buffer.concat([header, profile, cmykSamples]);
}
