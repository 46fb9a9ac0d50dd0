import { AppError } from '../../../../core/errors';
import { MAX_PAGE_COUNT } from '../../../../core/limits';
import type { PackagePart, PackageParts } from '../officePackage';
import { findRelationship, readRelationships } from '../relationships';
import { findElements, isXmlTrue, scanXml } from '../xml/scanXml';

// These checks only refuse early. The renderer counts the converted PDF's pages.

const ESTIMATE_ERROR_FACTOR = 4;
const CHARACTERS_PER_DENSE_PAGE = 6000;
const PARAGRAPHS_PER_DENSE_PAGE = 100;

function assertPageCount(minimumPageCount: number): void {
  if (minimumPageCount > MAX_PAGE_COUNT) {
    throw new AppError(
      'too-many-pages',
      `Document has over ${MAX_PAGE_COUNT} pages`,
    );
  }
}

export function assertEstimatedPageCount(estimatedPageCount: number): void {
  assertPageCount(estimatedPageCount / ESTIMATE_ERROR_FACTOR);
}

export async function checkDocumentLength(
  mainPart: PackagePart,
): Promise<void> {
  let pageBreakCount = 0;
  let characterCount = 0;
  let paragraphCount = 0;
  await scanXml(mainPart, ({ localName, attributes, parent, text }) => {
    if (localName === 'br' && attributes['w:type'] === 'page') {
      pageBreakCount += 1;
      assertEstimatedPageCount(pageBreakCount);
    } else if (localName === 't') {
      characterCount += text.length;
      assertEstimatedPageCount(characterCount / CHARACTERS_PER_DENSE_PAGE);
    } else if (localName === 'p' && parent?.localName === 'body') {
      paragraphCount += 1;
      assertEstimatedPageCount(paragraphCount / PARAGRAPHS_PER_DENSE_PAGE);
    }
  });
}

async function isSlideVisible(slidePart: PackagePart): Promise<boolean> {
  const [slide] = await findElements(slidePart, 'sld');
  return isXmlTrue(slide.attributes.show ?? 'true');
}

export async function checkSlideCount(
  parts: PackageParts,
  mainPart: PackagePart,
): Promise<void> {
  const slides = await findElements(mainPart, 'sldId');
  if (slides.length <= MAX_PAGE_COUNT) {
    return;
  }
  const relationships = await readRelationships(parts, mainPart.name);
  let visibleSlideCount = 0;
  for (const slide of slides) {
    const slidePart = findRelationship(relationships, slide)?.targetPart;
    if (slidePart && (await isSlideVisible(slidePart))) {
      visibleSlideCount += 1;
      assertPageCount(visibleSlideCount);
    }
  }
}
