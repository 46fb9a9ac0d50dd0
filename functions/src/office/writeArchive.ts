import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  name: string;
  /** A buffer is stored as is. A stream is deflated, since LibreOffice rejects a stored one. */
  content: Buffer | AsyncIterable<Buffer | string>;
}

export async function writeArchive(
  entries: ArchiveEntry[],
  outputPath: string,
): Promise<void> {
  const archive = new ZipFile();
  const output = createWriteStream(outputPath);
  for (const { name, content } of entries) {
    if (Buffer.isBuffer(content)) {
      archive.addBuffer(content, name, { compress: false });
      continue;
    }
    archive.addReadStreamLazy(name, { compressionLevel: 1 }, provideStream => {
      const input = Readable.from(content, { objectMode: false });
      // yazl does not forward the errors of its input streams.
      input.on('error', error => output.destroy(error));
      provideStream(null, input);
    });
  }
  archive.end();
  await pipeline(archive.outputStream, output);
}
