import * as z from 'zod';
import { MAX_PAGES_PER_COMPARISON } from '../compare/limits';
import type { PageComparison } from '../records/comparisons';
import { recordIdSchema } from './fields';
import { pageIndexSchema } from './marks';

export const comparisonSchemas = {
  compareVersions: z.object({
    versionAId: recordIdSchema,
    versionBId: recordIdSchema,
    pageIndexes: z.array(pageIndexSchema).min(1).max(MAX_PAGES_PER_COMPARISON),
  }),
};

export interface ComparisonResults {
  /** In the order of `pageIndexes`, without duplicates. */
  compareVersions: PageComparison[];
}
