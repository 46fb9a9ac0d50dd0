import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { requireChromium } from './prerequisites';

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: requireChromium(),
    // Nothing but the local stack is reachable, Chromium's own services included.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}

export const PHONE_CONTEXT: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
};

export const DESKTOP_CONTEXT: BrowserContextOptions = {
  viewport: { width: 1280, height: 800 },
};
