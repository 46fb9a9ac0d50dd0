import { setUpReviewApp } from '../../support/setUpReviewApp';

const { backend, server } = setUpReviewApp();

async function submitForm(fields) {
  const response = await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return response.text();
}

async function requestCode(email) {
  await submitForm({ email });
  return backend.sentMail.at(-1).text.match(/\d{6}/)[0];
}

test('the mailed code deletes the account', async () => {
  const owner = await backend.createOwner();
  const email = owner.email.toUpperCase();
  expect(await submitForm({ email, code: await requestCode(email) })).toContain(
    'Your account has been deleted',
  );
  expect(await backend.listRecords('users', owner)).toEqual([]);
});

test('an incorrect code deletes nothing', async () => {
  const owner = await backend.createOwner();
  const code =
    (await requestCode(owner.email)) === '000000' ? '111111' : '000000';
  expect(await submitForm({ email: owner.email, code })).toContain(
    'That code is wrong',
  );
  expect(await backend.listRecords('users', owner)).toHaveLength(1);
});

test('an invalid address is kept in the field as text', async () => {
  expect(await submitForm({ email: '"><b>' })).toContain(
    'value="&quot;&gt;&lt;b&gt;"',
  );
});
