import { randomUUID } from 'node:crypto';
import { getTotalBytes, type PdfFile } from '../pdfFile';

export interface StreamObject {
  objectNumber: number;
  generationNumber: number;
  /** Every dictionary entry but Length, in PDF syntax. */
  entries: string;
  data: Uint8Array;
}

/** Returns `file` with an incremental update. Unlike pdf-lib's writer, this copies no stream data. */
export function replaceStreams(
  file: PdfFile,
  trailer: string,
  streams: StreamObject[],
): PdfFile {
  if (streams.length === 0) {
    return file;
  }
  const appendedChunks = [...file.appendedChunks];
  const updated = { ...file, id: randomUUID(), appendedChunks };
  let table = '';
  for (const { objectNumber, generationNumber, entries, data } of streams) {
    const offset = String(getTotalBytes(updated) + 1).padStart(10, '0');
    const generation = String(generationNumber).padStart(5, '0');
    table += `${objectNumber} 1\n${offset} ${generation} n \n`;
    appendedChunks.push(
      Buffer.from(
        `\n${objectNumber} ${generationNumber} obj <<${entries} /Length ${data.length}>> stream\n`,
      ),
      data,
      Buffer.from('\nendstream\nendobj\n'),
    );
  }
  appendedChunks.push(
    Buffer.from(
      `xref\n${table}trailer\n${trailer}\nstartxref\n${getTotalBytes(updated)}\n%%EOF`,
    ),
  );
  return updated;
}
