import { join } from 'node:path';
import type { OfficeKind } from '../../../core/records/proofs';
import { layOutWorkbook } from './layout/layOutWorkbook';
import { checkDocumentLength, checkSlideCount } from './layout/pageCount';
import {
  assertUnpackedSize,
  getUnpackedBytes,
  withOfficePackage,
  type PackagePart,
  type PackageParts,
} from './officePackage';
import { readMainPart } from './relationships';
import { sanitizeParts } from './sanitizing/sanitizeParts';
import { writeArchive } from './writeArchive';
import type { XmlEdit } from './xml/editXml';

const CONVENTIONAL_MAIN_PART_NAMES: Record<OfficeKind, string> = {
  docx: 'word/document.xml',
  xlsx: 'xl/workbook.xml',
  pptx: 'ppt/presentation.xml',
};

async function planLayout(
  kind: OfficeKind,
  parts: PackageParts,
): Promise<Map<PackagePart, XmlEdit[]>> {
  const mainPart = await readMainPart(parts);
  switch (kind) {
    case 'docx':
      await checkDocumentLength(mainPart);
      return new Map();
    case 'pptx':
      await checkSlideCount(parts, mainPart);
      return new Map();
    case 'xlsx':
      return layOutWorkbook(parts, mainPart);
  }
}

/** Writes the copy that LibreOffice opens into `temporaryDirectory` and returns its path. */
export function preparePackage(
  kind: OfficeKind,
  inputPath: string,
  temporaryDirectory: string,
): Promise<string> {
  return withOfficePackage(inputPath, async parts => {
    assertUnpackedSize(getUnpackedBytes(parts));
    const layoutEdits = await planLayout(kind, parts);
    const entries = await sanitizeParts(
      {
        temporaryDirectory,
        layoutEdits,
        unpackedBytes: 0,
        subdocumentCount: 0,
      },
      parts,
    );
    // Word for the web saves `document2.xml`; libreoffice-kit checks that the usual name exists.
    const name = CONVENTIONAL_MAIN_PART_NAMES[kind];
    if (!parts.has(name)) {
      entries.push({ name, content: Buffer.alloc(0) });
    }
    const packagePath = join(temporaryDirectory, `document.${kind}`);
    await writeArchive(entries, packagePath);
    return packagePath;
  });
}
