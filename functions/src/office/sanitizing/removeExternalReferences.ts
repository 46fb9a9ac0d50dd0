import type { PackagePart, PackageParts } from '../officePackage';
import { parseRelationships } from '../relationships';
import { replaceAttributes, type XmlEdit } from '../xml/editXml';
import { getLocalName, scanXml, type XmlElement } from '../xml/scanXml';
import { sanitizeFormula } from './sanitizeFormula';

const LINK_ATTRIBUTE_NAMES = ['href', 'src'];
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
        Target: 'about:blank',
        TargetMode: 'External',
      }),
    );
}

/** SVG and VML name a picture's address in an attribute, with no relationship. */
function isExternalLink([name, value = '']: [string, string?]): boolean {
  return (
    LINK_ATTRIBUTE_NAMES.includes(getLocalName(name)) &&
    !INTERNAL_LINK_PATTERN.test(value)
  );
}

function removeLinkAttributes(element: XmlElement): XmlEdit | null {
  const attributes = Object.entries(element.attributes);
  if (!attributes.some(isExternalLink)) {
    return null;
  }
  const remaining = attributes.filter(attribute => !isExternalLink(attribute));
  return replaceAttributes(element, Object.fromEntries(remaining));
}

/** The edits after which an XML part refers to nothing outside its package. */
export async function removeExternalReferences(
  parts: PackageParts,
  part: PackagePart,
): Promise<XmlEdit[]> {
  if (part.name.toLowerCase().endsWith('.rels')) {
    return redirectRelationships(parts, part);
  }
  const edits: XmlEdit[] = [];
  await scanXml(part, element => {
    const edit = sanitizeFormula(element) ?? removeLinkAttributes(element);
    if (edit) {
      edits.push(edit);
    }
  });
  return edits;
}
