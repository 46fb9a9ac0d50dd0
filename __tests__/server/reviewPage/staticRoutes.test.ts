import { setUpReviewApp } from '../../support/setUpReviewApp';

const { server } = setUpReviewApp();

test('a hashed asset is compressed and immutable', async () => {
  const { headers } = await fetch(`${server.url}/assets/main-1a2b.js`, {
    headers: { 'Accept-Encoding': 'gzip' },
  });
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');
});

test("the account deletion page is in the browser's language", async () => {
  const response = await fetch(`${server.url}/delete-account`, {
    headers: { 'Accept-Language': 'pl' },
  });
  expect(await response.text()).toContain('<h1>Usuwanie konta Inkpass</h1>');
});

test('another language can be fetched for a live switch', async () => {
  const response = await fetch(`${server.url}/translations/fr`);
  expect((await response.json()).reviewer.language).toBe('Langue');
});
