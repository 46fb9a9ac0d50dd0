import {
  IncrementalDocumentSnapshot,
  PDFArray,
  PDFDict,
  PDFParser,
  PDFStream,
  type PDFObject,
  PDFWriter,
  type PDFContext,
  type PDFRawStream,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { OptionalObject } from './pdfObjects';

const END_OF_STREAM = 'endstream';
const UPDATE_TAIL_BYTES = 64;

export interface EditablePdf {
  context: PDFContext;
  catalog: OptionalObject;
  /** Add each existing object that is modified. New objects are found without this. */
  changedRefs: Set<PDFRef>;
  /** An incremental update to append to the parsed bytes; empty when nothing changed. */
  serializeChanges(): Promise<Uint8Array>;
  /** The trailer dictionary for an incremental update that follows `update`. */
  formatNextTrailer(update: Uint8Array): string;
  /** The position of a parsed stream's data in the file. */
  getStreamOffset(stream: PDFRawStream): number;
}

/**
 * Where a stream's Length is indirect, pdf-lib looks for its end byte by byte,
 * at about 50 MB/s. This parser uses the native search.
 */
class BufferParser extends PDFParser {
  constructor(private readonly buffer: Buffer) {
    const isForIncrementalUpdate = true;
    super(
      buffer,
      Infinity,
      false,
      false,
      false,
      undefined,
      isForIncrementalUpdate,
    );
  }

  protected override findEndOfStreamFallback(): number {
    const end = this.buffer.indexOf(END_OF_STREAM, this.bytes.offset());
    if (end < 0) {
      throw new SyntaxError(
        `The stream at offset ${this.bytes.offset()} has no end`,
      );
    }
    this.bytes.moveTo(end + END_OF_STREAM.length);
    return end;
  }
}

export async function parseEditablePdf(bytes: Buffer): Promise<EditablePdf> {
  const context = await new BufferParser(bytes).parseDocument();
  const snapshot = new IncrementalDocumentSnapshot(
    context.largestObjectNumber,
    new Set(),
    bytes.length,
    context.pdfFileDetails.prevStartXRef,
    context,
  );
  const changedRefs = new Set<PDFRef>();
  return {
    context,
    catalog: context.lookup(context.trailerInfo.Root),
    changedRefs,
    async serializeChanges() {
      if (changedRefs.size === 0) {
        return new Uint8Array();
      }
      snapshot.markRefsForSave([...changedRefs]);
      return PDFWriter.forContextWithSnapshot(
        context,
        Infinity,
        snapshot,
      ).serializeToBuffer();
    },
    formatNextTrailer(update) {
      const tail = Buffer.from(update.subarray(-UPDATE_TAIL_BYTES)).toString();
      const previousOffset =
        /startxref\s+(\d+)/.exec(tail)?.[1] ?? snapshot.prevStartXRef;
      return context
        .obj({
          Root: context.trailerInfo.Root,
          Size: context.largestObjectNumber + 1,
          Prev: Number(previousOffset),
        })
        .toString();
    },
    // The parser slices `bytes`, and a slice of a Buffer is a view of it.
    getStreamOffset: stream => stream.contents.byteOffset - bytes.byteOffset,
  };
}

export type Container = PDFArray | PDFDict;

/** Visits every dictionary and array in the file. `editContainer` returns whether it modified one. */
export function editContainers(
  { context, changedRefs }: EditablePdf,
  editContainer: (container: Container) => boolean,
): void {
  function visitObject(ref: PDFRef, object: PDFObject): void {
    const container = object instanceof PDFStream ? object.dict : object;
    if (container instanceof PDFDict || container instanceof PDFArray) {
      if (editContainer(container)) {
        changedRefs.add(ref);
      }
      const children =
        container instanceof PDFDict ? container.values() : container.asArray();
      children.forEach(child => visitObject(ref, child));
    }
  }
  context
    .enumerateIndirectObjects()
    .forEach(([ref, object]) => visitObject(ref, object));
}
