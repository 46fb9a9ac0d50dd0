import { AppError } from '../../../core/errors';
import type { ParsedInput } from '../../../core/operations';
import type {
  DiffResult,
  PageComparison,
} from '../../../core/records/comparisons';
import { getCollection } from '../database/collections';
import { consumeRenderBudget } from '../onDemand/consumeRenderBudget';
import { requireReadyVersion } from '../operations/access';
import type { Caller } from '../operations/callers';
import type { ApiServices } from '../services';
import {
  findDiffResults,
  getMissingPageIndexes,
  type ComparisonRequest,
} from './diffResults';

async function authorizeRequest(
  { firestore }: ApiServices,
  caller: Caller,
  { versionAId, versionBId, pageIndexes }: ComparisonRequest,
): Promise<void> {
  const [versionA, versionB] = await Promise.all(
    [versionAId, versionBId].map(async versionId =>
      requireReadyVersion(
        caller,
        await getCollection(firestore, 'versions').doc(versionId).get(),
      ),
    ),
  );
  if (versionA.fileId !== versionB.fileId || versionAId === versionBId) {
    throw new AppError(
      'invalid-input',
      `${versionAId} and ${versionBId} are not two versions of one file`,
    );
  }
  const pageCount = Math.max(versionA.pageCount, versionB.pageCount);
  if (pageIndexes.some(pageIndex => pageIndex >= pageCount)) {
    throw new AppError(
      'invalid-input',
      `pageIndexes must be below ${pageCount}`,
    );
  }
}

function toPageComparison(result: DiffResult): PageComparison {
  const { id, ownerId, fileId, versionAId, versionBId, ...comparison } = result;
  return comparison;
}

export async function compareVersions(
  services: ApiServices,
  caller: Caller,
  input: ParsedInput<'compareVersions'>,
): Promise<PageComparison[]> {
  const request = { ...input, pageIndexes: [...new Set(input.pageIndexes)] };
  await authorizeRequest(services, caller, request);

  const storedResults = await findDiffResults(services.firestore, request);
  const missingIndexes = getMissingPageIndexes(request, storedResults);
  if (missingIndexes.length === 0) {
    return storedResults.map(toPageComparison);
  }

  await consumeRenderBudget(services, caller, missingIndexes.length);
  await services.runTask('storeDiffResults', {
    ...request,
    pageIndexes: missingIndexes,
  });
  const results = await findDiffResults(services.firestore, request);
  if (results.length < request.pageIndexes.length) {
    throw new AppError(
      'not-found',
      `Version ${request.versionBId} was deleted during the comparison`,
    );
  }
  return results.map(toPageComparison);
}
