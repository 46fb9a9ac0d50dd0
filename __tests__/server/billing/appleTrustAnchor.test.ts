import { X509Certificate } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  Environment,
} from '@apple/app-store-server-library';
import { APPLICATION_ID } from '../../../core/storeListing';
import { createLocalReceipt } from '../../../dev/billing/localReceipt';
import { APPLE_ROOT_CERTIFICATE } from '../../../functions/src/billing/apple/rootCertificate';
import { createStoreVerifiers } from '../../../functions/src/billing/createStoreVerifiers';
import { createAppleSigner } from './support/appleSigner';

// No request can reach Apple: the lookup is replaced, and the test chain names no OCSP responder.
jest
  .spyOn(AppStoreServerAPIClient.prototype, 'getAllSubscriptionStatuses')
  .mockRejectedValue(new Error('Unexpected App Store lookup'));

const productionVerifier = createStoreVerifiers({
  appStore: { appAppleId: 1, issuerId: '', keyId: '', privateKey: '' },
  googlePlay: { pushAudience: '', pushServiceAccount: '' },
}).ios;

test('the pinned certificate has the fingerprint of Apple Root CA - G3', () => {
  expect(new X509Certificate(APPLE_ROOT_CERTIFICATE).fingerprint256).toBe(
    '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79',
  );
});

test.each(Object.values(Environment))(
  'production rejects a self-signed %s transaction',
  async environment => {
    const receipt = createAppleSigner().signPayload({
      originalTransactionId: '1',
      bundleId: APPLICATION_ID,
      environment,
    });

    await expect(
      productionVerifier.verifyReceipt(receipt),
    ).rejects.toMatchObject({ code: 'purchase-invalid' });
  },
);

test("production rejects the local store's receipt", async () => {
  const { receipt } = createLocalReceipt({
    userId: 'user',
    expiresAt: Number.MAX_SAFE_INTEGER,
  });

  await expect(productionVerifier.verifyReceipt(receipt)).rejects.toMatchObject(
    { code: 'purchase-invalid' },
  );
});
