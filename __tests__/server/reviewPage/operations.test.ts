import { createClientId } from '../../../core/clientId';
import { setUpReviewApp } from '../../support/setUpReviewApp';
import { startReview } from '../../support/startReview';

const SET_NAME = { name: 'setReviewerName', input: { displayName: 'Ada' } };

const { backend, server } = setUpReviewApp();
let review;

beforeAll(async () => {
  review = await startReview(backend);
});

function postOperation(
  operation,
  headers = {},
  shareUrl = review.proof.shareUrl,
) {
  return fetch(`${shareUrl}/operations`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(operation),
  });
}

function getCookiePair(response: Response) {
  return response.headers.getSetCookie()[0].split(';')[0];
}

describe('the session cookie', () => {
  test('is random, HttpOnly, SameSite=Lax and long-lived', async () => {
    const first = await postOperation(SET_NAME);
    const second = await postOperation(SET_NAME);
    expect(first.headers.getSetCookie()[0].split('; ')).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^__session=[\w-]{43}$/),
        'HttpOnly',
        'SameSite=Lax',
        'Max-Age=34560000',
        'Path=/review/r',
      ]),
    );
    expect(getCookiePair(second)).not.toBe(getCookiePair(first));
  });

  test('is reused on another link', async () => {
    const cookie = getCookiePair(await postOperation(SET_NAME));
    const { proof } = await startReview(backend);
    const response = await postOperation(SET_NAME, { cookie }, proof.shareUrl);
    expect(getCookiePair(response)).toBe(cookie);
  });

  test('is replaced when it is malformed', async () => {
    const response = await postOperation(SET_NAME, { cookie: '__session=1' });
    expect(getCookiePair(response)).toMatch(/^__session=[\w-]{43}$/);
  });

  test('is not issued for a refused name', async () => {
    const response = await postOperation({
      ...SET_NAME,
      input: { displayName: ' ' },
    });
    expect(await response.json()).toEqual({ code: 'display-name-empty' });
    expect(response.headers.getSetCookie()).toEqual([]);
  });

  test('is required for a comment', async () => {
    const response = await postOperation({
      name: 'addComment',
      input: {
        clientId: createClientId(),
        versionId: review.proof.version.id,
        target: { type: 'file' },
        body: 'Anonymous',
      },
    });
    expect(response.status).toBe(403);
    expect(await response.json()).toEqual({ code: 'reviewer-unknown' });
  });
});

describe('a write', () => {
  test.each([
    { 'Sec-Fetch-Site': 'cross-site' },
    { 'Sec-Fetch-Site': 'same-site' },
    { Origin: 'https://other.test' },
    { Origin: 'null', 'Content-Type': 'text/plain' },
    { Origin: 'null', 'Content-Type': 'application/x-www-form-urlencoded' },
  ])('is refused with the headers %j', async headers => {
    const { owner, reviewer } = review;
    const response = await postOperation(SET_NAME, {
      ...headers,
      cookie: `__session=${reviewer.sessionCookie}`,
    });
    expect(response.status).toBe(403);
    expect(await backend.listRecords('reviewers', owner)).toContainEqual(
      expect.objectContaining({
        id: reviewer.reviewerId,
        displayName: 'Reviewer A',
      }),
    );
  });

  test('is accepted with the null origin that no-referrer causes', async () => {
    const response = await postOperation(SET_NAME, {
      Origin: 'null',
      'Sec-Fetch-Site': 'same-origin',
    });
    expect((await response.json()).result.displayName).toBe('Ada');
  });

  test('is granted no CORS preflight', async () => {
    const { headers } = await fetch(`${review.proof.shareUrl}/operations`, {
      method: 'OPTIONS',
      headers: { Origin: 'null', 'Access-Control-Request-Method': 'POST' },
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  });
});

test("an owner's operation is not reachable through a link", async () => {
  const response = await postOperation({
    name: 'deleteFile',
    input: { fileId: review.proof.file.id },
  });
  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({ code: 'invalid-input' });
});

test('an unknown link answers link-gone', async () => {
  const response = await postOperation(SET_NAME, {}, `${server.url}/r/unknown`);
  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({ code: 'link-gone' });
});
