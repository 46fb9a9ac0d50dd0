import { hash } from 'node:crypto';
import { createClientId } from '../../../core/clientId';
import { setUpReviewApp } from '../../support/setUpReviewApp';
import {
  BOX_TARGET,
  createArtwork,
  startReview,
} from '../../support/startReview';

const { backend, server } = setUpReviewApp();
let review;

beforeAll(async () => {
  review = await startReview(backend);
});

async function fetchHtml(url: string, headers = {}) {
  return (await fetch(url, { headers })).text();
}

function parseBootstrap(html: string) {
  return JSON.parse(/id="bootstrap">(.*?)<\/script>/s.exec(html)[1]);
}

describe('the first response', () => {
  test('shows the first page through a working signed URL', async () => {
    const html = await fetchHtml(review.proof.shareUrl);
    const [, imageUrl] = /<img [^>]*src="([^"]+)"/.exec(html);
    const image = await fetch(imageUrl.replaceAll('&amp;', '&'));
    expect(image.headers.get('content-type')).toMatch(/^image\//);
  });

  test('identifies a returning reviewer by the cookie', async () => {
    const html = await fetchHtml(review.proof.shareUrl, {
      Cookie: `__session=${review.reviewer.sessionCookie}`,
    });
    expect(parseBootstrap(html).snapshot.reviewer.displayName).toBe(
      'Reviewer A',
    );
  });

  test.each([
    ['de-AT,de;q=0.9', 'de', 'Freigeben'],
    ['ru,en;q=0.5,uk;q=0.8', 'uk', 'Затвердити'],
    ['ja', 'en', 'Approve'],
  ])('answers Accept-Language "%s" in %s', async (header, locale, label) => {
    const html = await fetchHtml(review.proof.shareUrl, {
      'Accept-Language': header,
    });
    expect(html).toContain(`<html lang="${locale}">`);
    expect(
      parseBootstrap(html).translations.reviewer.decision.approved.action,
    ).toBe(label);
  });

  test('sets no cookie and records no visit', async () => {
    const response = await fetch(review.proof.shareUrl);
    expect(response.headers.getSetCookie()).toEqual([]);
    expect(await backend.listRecords('reviewers', review.owner)).toHaveLength(
      1,
    );
    expect(await backend.listRecords('versionViews', review.owner)).toEqual([]);
  });

  test('forbids referrers, indexing, framing and caching', async () => {
    const { headers } = await fetch(review.proof.shareUrl);
    expect(Object.fromEntries(headers)).toMatchObject({
      'referrer-policy': 'no-referrer',
      'x-robots-tag': expect.stringContaining('noindex'),
      'x-frame-options': 'DENY',
      'cache-control': 'no-store',
    });
  });

  test('allows only its own script, its stylesheet and stored images', async () => {
    const response = await fetch(review.proof.shareUrl);
    const html = await response.text();
    const [, stylesheet] = /<style>(.*)<\/style>/s.exec(html);
    const { origin } = new URL(parseBootstrap(html).signedImages[0].url);
    expect(response.headers.get('content-security-policy').split('; ')).toEqual(
      [
        "default-src 'none'",
        `style-src 'sha256-${hash('sha256', stylesheet, 'base64')}'`,
        "script-src 'self'",
        "connect-src 'self'",
        `img-src data: ${origin}`,
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
      ],
    );
  });

  test('names the logo, not the artwork, as its link preview', async () => {
    const html = await fetchHtml(review.proof.shareUrl);
    expect(html).toContain(
      `<meta property="og:image" content="${server.url}/assets/icon-5e6f.png">`,
    );
  });

  test('keeps markup in a file name as text', async () => {
    const name =
      '"></title></script><!--<script>alert(1)</script> $& $t(language)';
    const proof = await backend.uploadProof(
      await backend.createOwner(),
      await createArtwork(),
      name,
    );
    const html = await fetchHtml(proof.shareUrl);
    expect(html).not.toMatch(/<script>|<!--|"><\/title>/);
    expect(parseBootstrap(html).snapshot.file.name).toBe(name);
  });

  test("omits the owner's id and email and every cookie id", async () => {
    const { owner, proof } = review;
    await owner.call('addComment', {
      clientId: createClientId(),
      versionId: proof.version.id,
      target: BOX_TARGET,
      body: 'Check the fold',
    });
    const [{ cookieId }] = await backend.listRecords('reviewers', owner);
    const html = await fetchHtml(proof.shareUrl, {
      Cookie: `__session=${review.reviewer.sessionCookie}`,
    });
    expect(html).toContain('Check the fold');
    for (const secret of [owner.userId, owner.email, cookieId]) {
      expect(html).not.toContain(secret);
    }
  });
});

describe('a link', () => {
  test.each(['.', ')', '/', '%20', '?utm_source=chat'])(
    'still opens with "%s" appended',
    async suffix => {
      const html = await fetchHtml(review.proof.shareUrl + suffix);
      expect(parseBootstrap(html).shareToken).toBe(
        review.proof.file.shareToken,
      );
    },
  );

  test('gets the same page whether unknown, malformed, regenerated or deleted', async () => {
    const [regenerated, deleted] = await Promise.all([
      startReview(backend),
      startReview(backend),
    ]);
    await regenerated.owner.call('regenerateLink', {
      fileId: regenerated.proof.file.id,
    });
    await deleted.owner.call('deleteFile', { fileId: deleted.proof.file.id });

    const expectedHtml = await fetchHtml(`${server.url}/r/${'0'.repeat(32)}`);
    expect(expectedHtml).toContain(
      '<h1>This file is no longer available.</h1>',
    );
    for (const url of [
      `${server.url}/r/%zz`,
      regenerated.proof.shareUrl,
      deleted.proof.shareUrl,
    ]) {
      const response = await fetch(url);
      expect(response.status).toBe(404);
      expect(await response.text()).toBe(expectedHtml);
    }
  });
});
