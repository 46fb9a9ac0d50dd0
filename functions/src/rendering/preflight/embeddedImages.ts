import { PDFArray, PDFRawStream, type PDFRef } from '@cantoo/pdf-lib';
import { memoize } from 'es-toolkit/function';
import { getComponentCount, PROCESS_INKS } from './colorSpaces';
import type { EditablePdf } from './editablePdf';
import {
  decodeStream,
  getEntry,
  toElements,
  toName,
  toNumber,
  type OptionalObject,
} from './pdfObjects';

// Flattened artwork can hold thousands of smaller fragments.
const MIN_IMAGE_PIXELS = 64 * 64;
const DEFAULT_DECODE = '0,1,0,1,0,1,0,1';
const INVERTED_DECODE = '1,0,1,0,1,0,1,0';
const RETAINED_KEYS = ['SMask', 'Mask', 'OC', 'Interpolate'];

/** An image XObject, described so that the main thread can decode it. */
export interface EmbeddedImage {
  objectNumber: number;
  generationNumber: number;
  /** Of the encoded data in the file. */
  offset: number;
  length: number;
  filter: string;
  width: number;
  height: number;
  rowBytes: number;
  /** Null unless the samples are plain 8-bit CMYK under an ICC profile. */
  cmyk: ProfiledCmyk | null;
}

export interface ProfiledCmyk {
  profile: Uint8Array;
  isInverted: boolean;
  /** The dictionary entries that also apply to an RGB copy, in PDF syntax. */
  retainedEntries: string;
}

/** Returns a function that describes the image XObjects of one page, and their soft masks. */
export function createImageDescriber(
  pdf: EditablePdf,
  outputIntent: PDFRef | null,
): (objects: OptionalObject[]) => EmbeddedImage[] {
  const { context } = pdf;
  const refs = new Map<OptionalObject, PDFRef>(
    context.enumerateIndirectObjects().map(([ref, object]) => [object, ref]),
  );
  const decodeProfile = memoize(decodeStream);

  function describeCmyk(image: PDFRawStream): ProfiledCmyk | null {
    const colorSpace = getEntry(image, 'ColorSpace');
    const [, profile] = toElements(
      outputIntent && toName(colorSpace) === 'DeviceCMYK'
        ? context.lookup(outputIntent)
        : colorSpace,
    );
    const decode = toElements(getEntry(image, 'Decode')).map(toNumber).join();
    if (
      !(profile instanceof PDFRawStream) ||
      toNumber(getEntry(profile, 'N')) !== PROCESS_INKS.length ||
      !['', DEFAULT_DECODE, INVERTED_DECODE].includes(decode) ||
      !hasPlainSamples(image)
    ) {
      return null;
    }
    return {
      profile: decodeProfile(profile),
      isInverted: decode === INVERTED_DECODE,
      retainedEntries: image.dict
        .entries()
        .filter(([key]) => RETAINED_KEYS.includes(key.decodeText()))
        .flat()
        .join(' '),
    };
  }

  function describeImage(image: OptionalObject): EmbeddedImage | null {
    const ref = refs.get(image);
    const [width = 0, height = 0, bitDepth = 1] = [
      'Width',
      'Height',
      'BitsPerComponent',
    ].map(key => toNumber(getEntry(image, key)));
    if (
      !ref ||
      !(image instanceof PDFRawStream) ||
      width * height < MIN_IMAGE_PIXELS
    ) {
      return null;
    }
    const componentCount = getComponentCount(getEntry(image, 'ColorSpace'));
    return {
      objectNumber: ref.objectNumber,
      generationNumber: ref.generationNumber,
      offset: pdf.getStreamOffset(image),
      length: image.contents.length,
      filter: toElements(getEntry(image, 'Filter')).map(toName).join(),
      width,
      height,
      rowBytes: Math.ceil((width * componentCount * bitDepth) / 8),
      cmyk: describeCmyk(image),
    };
  }

  return objects => {
    const masks = objects.map(object => getEntry(object, 'SMask'));
    return [...new Set([...objects, ...masks])].flatMap(
      image => describeImage(image) ?? [],
    );
  };
}

/** Color key masks and Matte are given in CMYK values, so they would not apply to an RGB copy. */
function hasPlainSamples(image: PDFRawStream): boolean {
  const [parameters] = toElements(getEntry(image, 'DecodeParms'));
  return (
    toNumber(getEntry(image, 'BitsPerComponent')) === 8 &&
    (toNumber(getEntry(parameters, 'Predictor')) ?? 1) === 1 &&
    !(getEntry(image, 'Mask') instanceof PDFArray) &&
    !getEntry(image, 'SMask', 'Matte')
  );
}
