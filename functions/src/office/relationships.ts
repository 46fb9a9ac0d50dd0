import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { AppError } from '../../../core/errors';
import type { PackagePart, PackageParts } from './officePackage';
import { scanXml, type XmlElement } from './xml/scanXml';

export interface Relationship {
  id: string | undefined;
  /** Last segment of the type URI, such as `image`. */
  type: string;
  /** Undefined when the target is external or missing. */
  targetPart: PackagePart | undefined;
  element: XmlElement;
}

function findTargetPart(
  parts: PackageParts,
  relationshipsPart: PackagePart,
  { Target = '', TargetMode = 'Internal' }: XmlElement['attributes'],
): PackagePart | undefined {
  if (TargetMode !== 'Internal') {
    return undefined;
  }
  const sourceDirectory = posix.resolve('/', relationshipsPart.name, '../..');
  const path = posix.resolve(sourceDirectory, Target.replaceAll('\\', '/'));
  const name = path.slice(1);
  return (
    parts.get(name.toLowerCase()) ?? parts.get(unescape(name).toLowerCase())
  );
}

export async function parseRelationships(
  parts: PackageParts,
  relationshipsPart: PackagePart,
): Promise<Relationship[]> {
  const relationships: Relationship[] = [];
  await scanXml(relationshipsPart, element => {
    const { attributes } = element;
    if (element.localName === 'Relationship') {
      relationships.push({
        id: attributes.Id,
        type: posix.basename(attributes.Type ?? ''),
        targetPart: findTargetPart(parts, relationshipsPart, attributes),
        element,
      });
    }
  });
  return relationships;
}

/** An empty `sourceName` selects the relationships of the package itself. */
export async function readRelationships(
  parts: PackageParts,
  sourceName: string,
): Promise<Relationship[]> {
  const { dir, base } = posix.parse(sourceName.toLowerCase());
  const part = parts.get(posix.join(dir, '_rels', `${base}.rels`));
  return part ? parseRelationships(parts, part) : [];
}

export async function readMainPart(parts: PackageParts): Promise<PackagePart> {
  const relationships = await readRelationships(parts, '');
  const main = relationships.find(({ type }) => type === 'officeDocument');
  if (!main?.targetPart) {
    throw new AppError('unreadable', 'Package has no main part');
  }
  return main.targetPart;
}

/** Resolves the element's `r:id` attribute, whatever its namespace prefix. */
export function findRelationship(
  relationships: Relationship[],
  { attributes }: XmlElement,
): Relationship | undefined {
  const name = Object.keys(attributes).find(key => key.endsWith(':id'));
  return name
    ? relationships.find(({ id }) => id === attributes[name])
    : undefined;
}
