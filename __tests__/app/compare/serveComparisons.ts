import type { PageComparison } from '../../../core/records/comparisons';
import type { TestServices } from '../support/renderApp';

/** `comparisons` is in page order. */
export function serveComparisons(
  services: TestServices,
  comparisons: PageComparison[],
) {
  return services.backend.handleOperation(
    'compareVersions',
    ({ pageIndexes }) =>
      pageIndexes.map(pageIndex => ({ ...comparisons[pageIndex], pageIndex })),
  );
}
