import fc from 'fast-check';
import {
  FREE_MAX_ACTIVE_FILES,
  FREE_MAX_STORAGE_BYTES,
  FREE_MAX_VERSIONS,
} from '../../../core/limits';
import { findQuotaViolation, getEffectivePlan } from '../../../core/quota';

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

const NOW = 1_800_000_000_000;
const freePlan = { plan: 'free', planExpiresAt: null };
const proPlan = { plan: 'pro', planExpiresAt: NOW + 1 };
const expiredPlan = { plan: 'pro', planExpiresAt: NOW };

const sizeBytes = fc.nat(FREE_MAX_STORAGE_BYTES + 1);
const usageArbitrary = fc.record({
  storageBytes: sizeBytes,
  activeFileCount: fc.nat(3),
});
const requestArbitrary = fc.oneof(
  fc.record({ action: fc.constant('create-file'), sizeBytes }),
  fc.record({
    action: fc.constant('add-version'),
    sizeBytes,
    versionCount: fc.integer({ min: 1, max: 5 }),
  }),
  fc.constant({ action: 'restore-file' }),
);

function findViolation(plan, usage, request, fairUseBytes?) {
  return findQuotaViolation({ ...plan, ...usage }, request, NOW, fairUseBytes);
}

test('the free plan allows exactly the requests whose result is within its limits', () => {
  fc.assert(
    fc.property(usageArbitrary, requestArbitrary, (usage, request) => {
      const fitsStorage =
        usage.storageBytes + request.sizeBytes <= FREE_MAX_STORAGE_BYTES;
      const expectedByAction = {
        'create-file':
          fitsStorage && usage.activeFileCount < FREE_MAX_ACTIVE_FILES,
        'add-version':
          fitsStorage &&
          usage.activeFileCount <= FREE_MAX_ACTIVE_FILES &&
          request.versionCount < FREE_MAX_VERSIONS,
        'restore-file': usage.activeFileCount < FREE_MAX_ACTIVE_FILES,
      };
      const isAllowed = findViolation(freePlan, usage, request) === null;
      expect(isAllowed).toBe(expectedByAction[request.action]);
    }),
  );
});

test('an expired plan has the limits of the free plan', () => {
  fc.assert(
    fc.property(usageArbitrary, requestArbitrary, (usage, request) => {
      expect(findViolation(expiredPlan, usage, request)).toBe(
        findViolation(freePlan, usage, request),
      );
    }),
  );
});

test('the pro plan is limited only by fair use', () => {
  fc.assert(
    fc.property(
      usageArbitrary,
      requestArbitrary,
      sizeBytes,
      (usage, request, fairUseBytes) => {
        const exceedsFairUse =
          'sizeBytes' in request &&
          usage.storageBytes + request.sizeBytes > fairUseBytes;
        expect(findViolation(proPlan, usage, request, fairUseBytes)).toBe(
          exceedsFairUse ? 'quota-fair-use' : null,
        );
      },
    ),
  );
});

test.each([
  [104_857_600, null],
  [104_857_601, 'quota-storage'],
])('a first free upload of %i bytes gives %s', (size, expected) => {
  const usage = { storageBytes: 0, activeFileCount: 0 };
  expect(
    findViolation(freePlan, usage, { action: 'create-file', sizeBytes: size }),
  ).toBe(expected);
});

test('reports storage before the file count, since archiving would not help', () => {
  const usage = { storageBytes: FREE_MAX_STORAGE_BYTES, activeFileCount: 1 };
  expect(
    findViolation(freePlan, usage, { action: 'create-file', sizeBytes: 1 }),
  ).toBe('quota-storage');
});

test('a pro plan without an expiry time is free', () => {
  expect(getEffectivePlan({ plan: 'pro', planExpiresAt: null }, NOW)).toBe(
    'free',
  );
});
