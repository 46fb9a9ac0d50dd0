import { join } from 'node:path';
import type { Version } from '../../../core/records/proofs';
import type { RenderingServices } from '../services';
import { withTemporaryDirectory } from '../temporaryDirectory';
import type { OpenDocument } from './types';

/** Opens a ready version's stored source for the duration of `readDocument`. */
export function withVersionDocument<Result>(
  { objectStore, renderer }: RenderingServices,
  version: Version,
  readDocument: (document: OpenDocument) => Promise<Result>,
): Promise<Result> {
  return withTemporaryDirectory(async directory => {
    const sourcePath = join(directory, 'source');
    const sourceKey = version.convertedPdfKey ?? version.originalKey;
    await objectStore.downloadObject(sourceKey, sourcePath);
    const document = await renderer.openDocument(
      sourcePath,
      version.originalName,
    );
    try {
      return await readDocument(document);
    } finally {
      await document.close();
    }
  });
}
