import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { AppError } from '../../../../core/errors';
import {
  assertUnpackedSize,
  getUnpackedBytes,
  readPartHeader,
  withOfficePackage,
  type PackagePart,
  type PackageParts,
} from '../officePackage';
import { readMainPart, readRelationships } from '../relationships';
import { hasSignature, OLE_SIGNATURE, ZIP_SIGNATURE } from '../signatures';
import { writeArchive, type ArchiveEntry } from '../writeArchive';
import { createXmlDecoder } from '../xml/decodeXml';
import { editXml, type XmlEdit } from '../xml/editXml';
import { removeExternalReferences } from './removeExternalReferences';

const MAX_SUBDOCUMENT_COUNT = 200;

/**
 * Macro projects, embedded documents and PostScript programs. An embedded
 * object is drawn from its preview picture, which is a separate part.
 */
const ACTIVE_CONTENT_SIGNATURES = [
  OLE_SIGNATURE,
  ZIP_SIGNATURE,
  Buffer.from('{\\rtf'),
  Buffer.from('%!PS'),
  Buffer.from('c5d0d3c6', 'hex'),
];

/** Shared by a package and its subdocuments, so that the limits cover their total. */
export interface SanitizingContext {
  temporaryDirectory: string;
  layoutEdits: ReadonlyMap<PackagePart, XmlEdit[]>;
  unpackedBytes: number;
  subdocumentCount: number;
}

async function sanitizePart(
  context: SanitizingContext,
  parts: PackageParts,
  part: PackagePart,
): Promise<ArchiveEntry> {
  const { name } = part;
  const header = await readPartHeader(part);
  if (ACTIVE_CONTENT_SIGNATURES.some(item => hasSignature(header, item))) {
    return { name, content: Buffer.alloc(0) };
  }
  const isXml = /^\s*(<[?!\w]|$)/.test(createXmlDecoder(header).decode(header));
  if (!isXml) {
    const chunks = part.readChunks();
    return {
      name,
      content: part.isCompressible ? chunks : await buffer(chunks),
    };
  }
  const edits = [
    ...(await removeExternalReferences(parts, part)),
    ...(context.layoutEdits.get(part) ?? []),
  ];
  const content = edits.length > 0 ? editXml(part, edits) : part.readChunks();
  return { name, content };
}

/** A subdocument (`w:altChunk`) is body text without a preview, so it is kept. */
async function sanitizeSubdocument(
  context: SanitizingContext,
  part: PackagePart,
): Promise<ArchiveEntry> {
  context.subdocumentCount += 1;
  if (context.subdocumentCount > MAX_SUBDOCUMENT_COUNT) {
    throw new AppError(
      'unreadable',
      `Package has over ${MAX_SUBDOCUMENT_COUNT} subdocuments`,
    );
  }
  const directory = await mkdtemp(join(context.temporaryDirectory, 'part-'));
  const inputPath = join(directory, 'input');
  const outputPath = join(directory, 'output');
  await writeFile(inputPath, part.readChunks());
  await withOfficePackage(inputPath, async parts =>
    writeArchive(await sanitizeParts(context, parts), outputPath),
  );
  return { name: part.name, content: await readFile(outputPath) };
}

/** The entries of a copy that can run no macro and read no other file or address. */
export async function sanitizeParts(
  context: SanitizingContext,
  parts: PackageParts,
): Promise<ArchiveEntry[]> {
  context.unpackedBytes += getUnpackedBytes(parts);
  assertUnpackedSize(context.unpackedBytes);

  const mainPart = await readMainPart(parts);
  const subdocuments = (await readRelationships(parts, mainPart.name))
    .filter(({ type }) => type === 'aFChunk')
    .map(({ targetPart }) => targetPart);

  const entries: ArchiveEntry[] = [];
  for (const part of parts.values()) {
    entries.push(
      subdocuments.includes(part)
        ? await sanitizeSubdocument(context, part)
        : await sanitizePart(context, parts, part),
    );
  }
  return entries;
}
