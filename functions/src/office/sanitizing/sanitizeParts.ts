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
import { writeArchive, type ArchiveEntry } from '../writeArchive';
import { editXml, type XmlEdit } from '../xml/editXml';
import { classifyPart } from './classifyPart';
import { removeExternalReferences } from './removeExternalReferences';

const MAX_SUBDOCUMENT_COUNT = 200;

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
  const category = classifyPart(await readPartHeader(part));
  if (category === 'active') {
    // An embedded object is still drawn, from its preview picture.
    return { name, content: Buffer.alloc(0) };
  }
  if (category === 'binary') {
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
