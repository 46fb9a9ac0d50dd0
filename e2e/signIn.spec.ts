import { createEmailAddress } from '../dev/clients/inProcessClients';
import { PHONE_CONTEXT } from '../dev/browser';
import { expect, test } from './support/fixtures';
import {
  getAppButton,
  openTab,
  signInWithMailedCode,
} from './support/ownerApp';

test('check 1: a new account signs in with the mailed code and sees an empty Files list', async ({
  stack,
  openPage,
}) => {
  const email = createEmailAddress();
  const app = await openPage(`${stack.appUrl}/sign-in`, PHONE_CONTEXT);

  await signInWithMailedCode(app, stack, email);

  await expect(app.getByText('No files yet')).toBeVisible();
  await expect(getAppButton(app, 'Upload a file')).toBeEnabled();
});

test('the session survives a reload until the owner signs out', async ({
  owner,
  openApp,
}) => {
  const app = await openApp('/files');
  await openTab(app, 'Settings');

  await app.reload();
  await expect(app.getByText(owner.email)).toBeVisible();

  await getAppButton(app, 'Sign out').click();
  await expect(getAppButton(app, 'Send code')).toBeVisible();
  await app.reload();
  await expect(getAppButton(app, 'Send code')).toBeVisible();
});

test('deleting the account signs out every device', async ({ openApp }) => {
  const phone = await openApp('/settings');
  const tablet = await openApp('/files');
  await expect(tablet.getByText('No files yet')).toBeVisible();

  await getAppButton(phone, 'Delete account').click();
  await getAppButton(phone.getByRole('dialog'), 'Delete account').click();

  await expect(getAppButton(phone, 'Send code')).toBeVisible();
  await expect(getAppButton(tablet, 'Send code')).toBeVisible();
});
