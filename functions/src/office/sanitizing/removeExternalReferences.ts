import { omit } from 'es-toolkit';
import type { PackagePart, PackageParts } from '../officePackage';
import { parseRelationships } from '../relationships';
import { replaceAttributes, type XmlEdit } from '../xml/editXml';
import { scanXml, type XmlElement } from '../xml/scanXml';
import { createFormulaSanitizer } from './sanitizeFormula';

const LINK_ATTRIBUTE_PATTERN = /(^|:)(href|src)$/;
const INTERNAL_LINK_PATTERN = /^\s*(#|data:)/;

/**
 * LibreOffice follows a relationship without checking its type, so hyperlinks
 * are included. They are redirected and not removed, which keeps their style.
 */
async function redirectRelationships(
  parts: PackageParts,
  part: PackagePart,
): Promise<XmlEdit[]> {
  const relationships = await parseRelationships(parts, part);
  return relationships
    .filter(({ targetPart }) => !targetPart)
    .map(({ element }) =>
      replaceAttributes(element, {
        ...element.attributes,
        // Linked workbooks at one address would share their cached values.
        Target: `about:blank?${encodeURIComponent(part.name)}`,
        TargetMode: 'External',
      }),
    );
}

/** SVG and VML name a picture's address in an attribute, with no relationship. */
function removeLinkAttributes(element: XmlElement): XmlEdit | null {
  const { attributes } = element;
  const linkNames = Object.keys(attributes).filter(
    name =>
      LINK_ATTRIBUTE_PATTERN.test(name) &&
      !INTERNAL_LINK_PATTERN.test(attributes[name] ?? ''),
  );
  return linkNames.length > 0
    ? replaceAttributes(element, omit(attributes, linkNames))
    : null;
}

/** The edits after which an XML part refers to nothing outside its package. */
export async function removeExternalReferences(
  parts: PackageParts,
  part: PackagePart,
): Promise<XmlEdit[]> {
  if (part.name.toLowerCase().endsWith('.rels')) {
    return redirectRelationships(parts, part);
  }
  const sanitizeFormula = createFormulaSanitizer();
  const edits: XmlEdit[] = [];
  await scanXml(part, element => {
    const edit = sanitizeFormula(element) ?? removeLinkAttributes(element);
    if (edit) {
      edits.push(edit);
    }
  });
  return edits;
}
