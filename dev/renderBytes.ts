import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type {
  DocumentRenderer,
  OpenDocument,
  RenderedPage,
} from '../functions/src/rendering/types';
import { withTemporaryDirectory } from '../functions/src/temporaryDirectory';

/** Opens `bytes` from a file without an extension, as a render job does. */
export function withOpenDocument<Result>(
  renderer: DocumentRenderer,
  bytes: Uint8Array,
  readDocument: (document: OpenDocument) => Result | Promise<Result>,
  originalName: string = 'upload',
): Promise<Result> {
  return withTemporaryDirectory(async directory => {
    const inputPath = join(directory, 'source');
    await writeFile(inputPath, bytes);
    const document = await renderer.openDocument(inputPath, originalName);
    try {
      return await readDocument(document);
    } finally {
      await document.close();
    }
  });
}

/** Every page, in order. */
export async function collectPages(
  document: OpenDocument,
): Promise<RenderedPage[]> {
  const pages: RenderedPage[] = [];
  await document.renderPages(page => {
    pages[page.index] = page;
    return Promise.resolve();
  });
  return pages;
}
