import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { StackConnection } from '../../dev/stack/connectToStack';

// Drives the phone app's browser preview in English.

export interface UploadFixture {
  name: string;
  buffer: Buffer;
}

/** Matches by prefix: a row's accessible name continues with its subtitle. */
export function getAppButton(scope: Page | Locator, title: string) {
  return scope.getByRole('button', {
    name: new RegExp(`^${escapeRegExp(title)}( |$)`),
  });
}

/** Ignores the screens that the navigator keeps mounted behind the current one. */
export function getVisibleText(app: Page, text: string | RegExp) {
  return app.getByText(text).filter({ visible: true });
}

export function getFileRow(app: Page, fileName: string) {
  return getAppButton(app.getByTestId('file-list'), fileName);
}

/** The version picker and status chip of File detail. */
export function getVersionHeader(app: Page) {
  return app.getByTestId('version-header');
}

/** Starts on Sign in. Types the address in capitals and the code with spaces. */
export async function signInWithMailedCode(
  app: Page,
  stack: StackConnection,
  email: string,
) {
  await app.getByRole('textbox', { name: 'Email' }).fill(email.toUpperCase());
  await getAppButton(app, 'Send code').click();
  await expect.poll(() => stack.readMail(email)).toHaveLength(1);
  const [message] = await stack.readMail(email);
  const [code] = message.text.match(/\b\d{6}\b/)!;
  await app
    .getByRole('textbox', { name: 'Code' })
    .fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
}

export async function openTab(app: Page, name: string) {
  await app.getByRole('tab', { name }).click();
}

export async function goBack(app: Page) {
  await app.getByLabel(/back$/i).filter({ visible: true }).click();
}

/** Starts on Files. */
export async function openFile(app: Page, fileName: string) {
  await getFileRow(app, fileName).click();
  await expect(getVersionHeader(app)).toBeVisible();
}

/** Starts on File detail and opens the Viewer. */
export async function openPageNumber(app: Page, pageNumber: number) {
  await getAppButton(app, `Page ${pageNumber}`).click();
}

export async function pickVersion(app: Page, versionNumber: number) {
  await getAppButton(app, 'Choose a version:').click();
  await app.getByRole('radio', { name: `Version ${versionNumber} ` }).click();
  await expect(app.getByRole('dialog')).toBeHidden();
}

/** Starts on New file or Add version. */
async function pickDocument(app: Page, file: UploadFixture) {
  const fileChooser = app.waitForEvent('filechooser');
  await getAppButton(app, 'Choose a document').click();
  await (
    await fileChooser
  ).setFiles({ ...file, mimeType: 'application/octet-stream' });
}

/** Picks and sends the document, without waiting for the outcome. */
export async function submitDocument(app: Page, file: UploadFixture) {
  await pickDocument(app, file);
  await app.getByRole('button', { name: 'Upload', exact: true }).click();
}

/** Starts on Files and ends on File detail. */
export async function uploadFile(app: Page, file: UploadFixture) {
  await getAppButton(app, 'New file').click();
  await submitDocument(app, file);
  await expect(getVersionHeader(app)).toBeVisible({ timeout: 60_000 });
}

/** Starts and ends on File detail. */
export async function uploadVersion(app: Page, file: UploadFixture) {
  await getAppButton(app, 'Add version').click();
  await submitDocument(app, file);
  await expect(getVersionHeader(app)).toBeVisible({ timeout: 60_000 });
}

/** Starts on File detail. */
export async function copyShareUrl(app: Page) {
  await getAppButton(app, 'Copy link').click();
  await expect(app.getByText('Link copied')).toBeVisible();
  return app.evaluate(() => navigator.clipboard.readText());
}
