import {
  PDFDict,
  PDFName,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import type { Operation } from './contentOperations';
import { getEntry, type OptionalObject } from './pdfObjects';

export interface EditedContent {
  bytes: Uint8Array;
  resources: PDFDict;
}

/** Builds an edited copy of a content stream and its resources, which other pages may share. */
export class ContentEditor {
  private readonly chunks: string[] = [];
  private readonly categories = new Map<string, PDFDict>();
  private copiedLength = 0;

  constructor(
    private readonly context: PDFContext,
    private readonly content: string,
    private readonly resources: OptionalObject,
  ) {}

  get hasEdits(): boolean {
    return this.chunks.length > 0;
  }

  /** Operations must be replaced in the order of the stream. */
  replaceOperation({ start, end }: Operation, replacement: string): void {
    this.chunks.push(this.content.slice(this.copiedLength, start), replacement);
    this.copiedLength = end;
  }

  addResource(category: string, name: string, resource: PDFObject): void {
    const entries =
      this.categories.get(category) ??
      this.copyDictionary(getEntry(this.resources, category));
    entries.set(PDFName.of(name), resource);
    this.categories.set(category, entries);
  }

  buildContent(): EditedContent {
    const resources = this.copyDictionary(this.resources);
    this.categories.forEach((entries, category) =>
      resources.set(PDFName.of(category), entries),
    );
    const content = [
      ...this.chunks,
      this.content.slice(this.copiedLength),
    ].join('\n');
    return { bytes: Buffer.from(content, 'latin1'), resources };
  }

  private copyDictionary(object: OptionalObject): PDFDict {
    return object instanceof PDFDict ? object.clone() : this.context.obj({});
  }
}
