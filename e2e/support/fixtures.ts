import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { DESKTOP_CONTEXT, PHONE_CONTEXT } from '../../dev/browser';
import type { OwnerClient } from '../../dev/clients/types';
import { readDevSettings } from '../../dev/functions/devServices';
import {
  connectToStack,
  type StackConnection,
} from '../../dev/stack/connectToStack';

interface TestFixtures {
  /** A new account on the free plan. */
  owner: OwnerClient;
  /** A page in its own browser context, like a private window. An uncaught error in it fails the test. */
  openPage: (url: string, options?: BrowserContextOptions) => Promise<Page>;
  /** The phone app, signed in as `owner` and opened at `path`. */
  openApp: (path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<TestFixtures, { stack: StackConnection }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    ({}, provide) => provide(connectToStack(readDevSettings())),
    { scope: 'worker' },
  ],

  owner: async ({ stack }, provide) => provide(await stack.createOwner()),

  openPage: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async (url, options = DESKTOP_CONTEXT) => {
      const context = await browser.newContext({
        permissions: ['clipboard-read', 'clipboard-write'],
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        pageErrors.push(error.stack || error.message),
      );
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  openApp: ({ stack, owner, openPage }, provide) =>
    provide(async (path, options) =>
      openPage(await stack.getSignInUrl(owner.userId, path), {
        ...PHONE_CONTEXT,
        ...options,
      }),
    ),
});

/** Cuts the network but keeps the app's own code loadable, as it is on a phone. */
export async function enterAirplaneMode(appPage: Page) {
  const { origin } = new URL(appPage.url());
  await appPage
    .context()
    .route(`${origin}/**`, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
  await appPage.context().setOffline(true);
}

export { expect };
