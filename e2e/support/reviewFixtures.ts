import type {
  BrowserContextOptions,
  Page,
  Request,
  Route,
} from '@playwright/test';
import type { ReviewerOperationName } from '../../core/operations';
import type { Proof } from '../../dev/clients/proofs';
import { createTextPdf } from '../../dev/fixtures/pdfs';
import { test as base } from './fixtures';
import { enterName } from './reviewerPage';

interface ReviewFixtures {
  /** The owner's three-page PDF, named "Carton". */
  proof: Proof;
  addVersion: () => Promise<Proof>;
  /** The proof's link in a new browser, with the name entered. */
  openReview: (name?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<ReviewFixtures>({
  proof: async ({ stack, owner }, provide) =>
    provide(await stack.uploadProof(owner, await createTextPdf(3), 'Carton')),

  addVersion: ({ stack, owner, proof }, provide) =>
    provide(async () =>
      stack.addVersion(owner, proof.file.id, await createTextPdf(1)),
    ),

  openReview: ({ proof, openPage }, provide) =>
    provide(async (name, options) => {
      const page = await openPage(proof.shareUrl, options);
      await enterName(page, name);
      return page;
    }),
});

export function isOperation(request: Request, name: ReviewerOperationName) {
  return request.method() === 'POST' && request.postDataJSON().name === name;
}

/** `page.unrouteAll()` ends the interception. */
export async function interceptOperation(
  page: Page,
  name: ReviewerOperationName,
  handleRoute: (route: Route) => Promise<void>,
) {
  await page.route('**/operations', route =>
    isOperation(route.request(), name) ? handleRoute(route) : route.fallback(),
  );
}

/** Resolves once no real poll is in flight; later polls report no change. */
export async function suspendPolling(page: Page) {
  await interceptOperation(page, 'pollReviewChanges', route =>
    route.fulfill({ json: { result: null } }),
  );
  await page.waitForRequest(request =>
    isOperation(request, 'pollReviewChanges'),
  );
}
