import pLimit from 'p-limit';
import { FULL_PAGE_RECT } from '../../../../core/geometry/coordinates';
import type { PageDifference } from '../../../../core/records/comparisons';
import type { ChangeMask } from './changeMask';
import { chooseRenderPlan } from './chooseRenderPlan';
import { compareImages } from './compareImages';
import { encodeMask } from './encodeMask';
import { measureResize, measureShift } from './measureLayoutChange';
import {
  renderPagePair,
  type DocumentPage,
  type PageProperties,
} from './renderPagePair';
import { isHighResolution } from './renderSize';

/** One pair renders in the workers while the previous one is compared. */
const PAGE_CONCURRENCY = 2;

export interface ComparedDocument {
  document: DocumentPage['document'];
  /** Must include each compared page that the document has. */
  pages: PageProperties[];
}

export interface ComparedPage extends PageDifference {
  pageIndex: number;
  maskPng: Buffer | null;
}

interface MaskedPage extends Omit<ComparedPage, 'maskPng'> {
  mask: ChangeMask | null;
}

function createUnpairedResult(
  pageIndex: number,
  status: 'added' | 'removed',
): MaskedPage {
  return {
    pageIndex,
    status,
    changedRatio: 1,
    regions: [],
    shift: null,
    resize: null,
    boundsOfA: FULL_PAGE_RECT,
    mask: null,
  };
}

async function comparePagePair(
  sourceA: DocumentPage,
  sourceB: DocumentPage,
): Promise<MaskedPage> {
  const plan = await chooseRenderPlan(sourceA, sourceB);
  const [imageA, imageB] = await renderPagePair(sourceA, sourceB, plan);
  const { offset, isRelated, mask, changedRatio, regions } = compareImages(
    imageA,
    imageB,
    { isHighResolution: isHighResolution(sourceB.page, plan.sizeB) },
  );
  const isChanged = regions.length > 0;
  return {
    pageIndex: sourceB.page.index,
    status: isChanged ? 'changed' : 'same',
    changedRatio,
    regions,
    shift: measureShift(sourceA.page, sourceB.page, plan, offset),
    resize: measureResize(sourceA.page, sourceB.page, plan, isRelated),
    boundsOfA: {
      x: offset.x / imageB.width,
      y: offset.y / imageB.height,
      w: imageA.width / imageB.width,
      h: imageA.height / imageB.height,
    },
    mask: isChanged ? mask : null,
  };
}

async function comparePage(
  documentA: ComparedDocument,
  documentB: ComparedDocument,
  pageIndex: number,
): Promise<MaskedPage> {
  const pageA = documentA.pages.find(page => page.index === pageIndex);
  const pageB = documentB.pages.find(page => page.index === pageIndex);
  if (!pageA || !pageB) {
    return createUnpairedResult(pageIndex, pageB ? 'added' : 'removed');
  }
  return comparePagePair(
    { document: documentA.document, page: pageA },
    { document: documentB.document, page: pageB },
  );
}

/** Pages may reach `onPage` in any order. */
export async function comparePages(
  documentA: ComparedDocument,
  documentB: ComparedDocument,
  pageIndexes: number[],
  onPage: (page: ComparedPage) => Promise<void> | void,
): Promise<void> {
  const limitConcurrency = pLimit(PAGE_CONCURRENCY);
  const tasks = pageIndexes.map(async pageIndex => {
    const { mask, ...page } = await limitConcurrency(() =>
      comparePage(documentA, documentB, pageIndex),
    );
    // Encoding outside the limit lets the next pair start rendering at once.
    await onPage({ ...page, maskPng: mask && (await encodeMask(mask)) });
  });
  // The caller closes the documents next, so even a failure waits for the other pages.
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
