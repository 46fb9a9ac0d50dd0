import {
  PDFName,
  PDFRawStream,
  type PDFContext,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { ContentEditor, type EditedContent } from './contentEditor';
import {
  forEachOperation,
  parseNameOperand,
  replaceNameOperand,
  type Operation,
} from './contentOperations';
import {
  applyOperation,
  createInitialState,
  type GraphicsState,
} from './graphicsState';
import { DEFAULT_CMYK, tagColorOperation } from './outputIntent';
import { BLEND_STATES, getOverprintKey } from './overprint';
import {
  paintObject,
  paintPath,
  paintText,
  PATH_PAINT_STEPS,
  type InkUsage,
} from './paintOperations';
import {
  decodeContent,
  getEntry,
  toName,
  toNumber,
  type OptionalObject,
} from './pdfObjects';

/** What all the content streams of one page share. */
export interface PageScan extends InkUsage {
  context: PDFContext;
  outputIntent: PDFRef | null;
  fonts: Set<OptionalObject>;
  images: Set<OptionalObject>;
  imagePixelCount: number;
  contentBytes: number;
  /** Edited copies of forms and patterns by inherited state; null where none is needed. */
  streamCopies: Map<PDFRawStream, Map<string, PDFRef | null>>;
}

/** Interprets one content stream: records what it uses, and rewrites what PDFium would draw wrongly. */
export class ContentScanner {
  private readonly content: string;
  private readonly editor: ContentEditor;
  private readonly savedStates: GraphicsState[] = [];
  private pathStart: number | null = null;

  constructor(
    private readonly page: PageScan,
    contents: OptionalObject,
    private readonly resources: OptionalObject,
    private state: GraphicsState = createInitialState(),
  ) {
    this.content = decodeContent(contents);
    this.editor = new ContentEditor(page.context, this.content, resources);
  }

  /** Returns null when the stream needs no edits. */
  scanContent(): EditedContent | null {
    const { editor, page } = this;
    page.contentBytes += this.content.length;
    forEachOperation(this.content, operation => {
      const replacement = this.scanOperation(operation);
      if (replacement !== null) {
        editor.replaceOperation(operation, replacement);
      }
    });
    if (!editor.hasEdits && !page.outputIntent) {
      return null;
    }
    for (const [name, parameters] of Object.entries(BLEND_STATES)) {
      editor.addResource('ExtGState', name, page.context.obj(parameters));
    }
    if (page.outputIntent) {
      editor.addResource('ColorSpace', DEFAULT_CMYK, page.outputIntent);
    }
    return editor.buildContent();
  }

  private scanOperation({ operator, start, end }: Operation): string | null {
    const { page, state } = this;
    const source = this.content.slice(start, end);
    switch (operator) {
      case 'm':
      case 'l':
      case 'c':
      case 're':
        this.pathStart ??= start;
        return null;
      case 'q':
        this.savedStates.push({ ...state });
        return null;
      case 'Q':
        this.state = this.savedStates.pop() ?? state;
        return null;
      case 'Tj':
      case 'TJ':
      case "'":
      case '"':
        return paintText(page, state, source);
      case 'Tf':
        page.fonts.add(this.getResource('Font', source));
        return null;
      case 'sh':
        return paintObject(
          page,
          state,
          this.getResource('Shading', source),
          source,
        );
      case 'Do':
        return this.scanXObject(source);
      case 'ID':
        // Inline images are small, so their byte count is a close enough estimate.
        page.imagePixelCount += source.length;
        return null;
    }
    if (PATH_PAINT_STEPS.has(operator)) {
      const pathSource = this.content.slice(this.pathStart ?? start, start);
      this.pathStart = null;
      return paintPath(page, state, operator, pathSource);
    }
    applyOperation(state, operator, source, this.resources);
    if ((operator === 'scn' || operator === 'SCN') && source.includes('/')) {
      return this.scanNestedStream('Pattern', source, createInitialState());
    }
    return page.outputIntent && tagColorOperation(operator, source);
  }

  private scanXObject(source: string): string | null {
    const object = this.getResource('XObject', source);
    if (toName(getEntry(object, 'Subtype')) === 'Form') {
      return this.scanNestedStream('XObject', source, this.state);
    }
    const [width = 0, height = 0] = ['Width', 'Height'].map(key =>
      toNumber(getEntry(object, key)),
    );
    this.page.images.add(object);
    this.page.imagePixelCount += width * height;
    return paintObject(this.page, this.state, object, source);
  }

  /** Redirects the operation `source` to an edited copy of the stream it names, if one is needed. */
  private scanNestedStream(
    category: string,
    source: string,
    state: GraphicsState,
  ): string | null {
    const stream = this.getResource(category, source);
    if (!(stream instanceof PDFRawStream)) {
      return null;
    }
    const copies =
      this.page.streamCopies.get(stream) ?? new Map<string, PDFRef | null>();
    this.page.streamCopies.set(stream, copies);
    const stateKey = getOverprintKey(state);
    if (!copies.has(stateKey)) {
      // Setting the key first ends the recursion of a form that contains itself.
      copies.set(stateKey, null);
      copies.set(stateKey, this.copyStream(stream, state));
    }
    const copy = copies.get(stateKey);
    if (!copy) {
      return null;
    }
    const name = `Inkpass${copy.objectNumber}`;
    this.editor.addResource(category, name, copy);
    return replaceNameOperand(source, name);
  }

  private copyStream(
    stream: PDFRawStream,
    state: GraphicsState,
  ): PDFRef | null {
    const resources = getEntry(stream, 'Resources') ?? this.resources;
    const edited = new ContentScanner(this.page, stream, resources, {
      ...state,
    }).scanContent();
    if (!edited) {
      return null;
    }
    const dictionary = stream.dict.clone();
    dictionary.delete(PDFName.of('Filter'));
    dictionary.set(PDFName.Resources, edited.resources);
    return this.page.context.register(
      PDFRawStream.of(dictionary, edited.bytes),
    );
  }

  private getResource(category: string, source: string): OptionalObject {
    return getEntry(this.resources, category, parseNameOperand(source));
  }
}
