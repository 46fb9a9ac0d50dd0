import { fireEvent, screen, within } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/navigationRef';
import {
  buildProof,
  buildVersion,
  FILE_ID,
  getVersionId,
  OWNER_ID,
} from '../support/records';
import {
  createTestServices,
  findButton,
  pressButton,
  renderApp,
  type TestServices,
} from '../support/renderApp';

const SHARE_URL = `https://review.example.com/r/${'a'.repeat(32)}`;

let services: TestServices;
let backend: TestServices['backend'];

beforeEach(() => {
  services = createTestServices({
    records: buildProof({ versionCount: 2, pageCount: 3 }),
  });
  backend = services.backend;
});

function openFileDetail() {
  renderApp(services, `files/${FILE_ID}`);
}

describe('versions', () => {
  test('opens a tapped page in the Viewer', async () => {
    openFileDetail();

    await pressButton('Page 3');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Viewer',
      params: { versionId: getVersionId(2), pageIndex: 2 },
    });
  });

  test('shows the status of the picked version', async () => {
    backend.updateRecord('versions', getVersionId(1), { decision: 'rejected' });
    openFileDetail();
    await pressButton('Choose a version: Version 2');

    fireEvent.press(screen.getByRole('radio', { name: 'Version 1' }));

    expect(
      within(screen.getByTestId('version-header')).getByText('Rejected'),
    ).toBeOnTheScreen();
  });

  test('labels an Office proof as converted', async () => {
    backend.updateRecord('versions', getVersionId(2), { kind: 'docx' });

    openFileDetail();

    expect(await screen.findByText(/^Converted from DOCX/)).toBeOnTheScreen();
  });
});

describe('a failed version', () => {
  beforeEach(() => {
    backend.putRecords({
      versions: [buildVersion({ number: 3, renderState: 'failed' })],
    });
    backend.updateRecord('files', FILE_ID, {
      unfinishedVersionId: getVersionId(3),
      status: 'failed',
    });
    openFileDetail();
  });

  test('can be retried', async () => {
    backend.handleOperation('retryVersion', ({ versionId }) =>
      backend.updateRecord('versions', versionId, {
        renderState: 'processing',
      }),
    );
    expect(
      await screen.findByText("Couldn't process this file"),
    ).toBeOnTheScreen();

    await pressButton('Retry');

    expect(
      await screen.findByRole('heading', { name: 'Processing' }),
    ).toBeOnTheScreen();
  });

  test('can be deleted, which shows the previous version', async () => {
    backend.handleOperation('deleteFailedVersion', ({ versionId }) =>
      backend.deleteRecord('versions', versionId),
    );

    await pressButton('Delete');

    expect(await findButton('Choose a version: Version 2')).toBeOnTheScreen();
  });
});

describe('link', () => {
  test('Share opens the share sheet with the link', async () => {
    openFileDetail();

    await pressButton('Share');

    expect(services.shareSheet.shareLink).toHaveBeenCalledWith(
      expect.objectContaining({ url: SHARE_URL }),
    );
  });

  test('Copy link copies it and confirms', async () => {
    openFileDetail();

    await pressButton('Copy link');

    expect(await screen.findByText('Link copied')).toBeOnTheScreen();
    expect(services.clipboard.copyText).toHaveBeenCalledWith(SHARE_URL);
  });

  test('is regenerated only after confirmation', async () => {
    const regenerateLink = backend.handleOperation('regenerateLink', () =>
      backend.updateRecord('files', FILE_ID, { shareToken: 'b'.repeat(32) }),
    );
    openFileDetail();
    await pressButton('Regenerate link');
    expect(regenerateLink).not.toHaveBeenCalled();

    await pressButton('Regenerate link');

    expect(await screen.findByText(/\/r\/b{32}$/)).toBeOnTheScreen();
  });

  test('a missing display name is requested without blocking Share', async () => {
    backend.updateRecord('users', OWNER_ID, { displayName: '' });

    openFileDetail();

    expect(await findButton('Add a display name')).toBeOnTheScreen();
    expect(await findButton('Share')).toBeEnabled();
  });
});

describe('managing the file', () => {
  async function renameFile(name: string) {
    openFileDetail();
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressButton('Save');
  }

  test('Rename saves the normalized name', async () => {
    const rename = backend.handleOperation('renameFile');

    await renameFile('  Tea   box ');

    expect(rename).toHaveBeenCalledWith({ fileId: FILE_ID, name: 'Tea box' });
  });

  test('a failed rename keeps the typed name, even after closing the sheet', async () => {
    backend.failOperation('renameFile', 'unavailable');
    await renameFile('Tea box');
    expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();

    await pressButton('Close');
    await pressButton('Rename');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea box');
  });

  test('an archived file stays shareable but takes no new version', async () => {
    backend.handleOperation('archiveFile', () =>
      backend.updateRecord('files', FILE_ID, { state: 'archived' }),
    );
    openFileDetail();

    await pressButton('Archive');

    expect(await screen.findByText('This file is archived')).toBeOnTheScreen();
    expect(await findButton('Add version')).toBeDisabled();
    expect(await findButton('Share')).toBeEnabled();
  });

  test('restoring past the quota opens the upgrade prompt', async () => {
    backend.updateRecord('files', FILE_ID, { state: 'archived' });
    backend.failOperation('restoreFile', 'quota-active-files');
    openFileDetail();

    await pressButton('Restore');

    expect(await screen.findByText('Upgrade to Inkpass Pro')).toBeOnTheScreen();
  });

  test('a confirmed deletion returns to Files', async () => {
    backend.handleOperation('deleteFile', ({ fileId }) =>
      backend.deleteRecord('files', fileId),
    );
    openFileDetail();
    await pressButton('Delete file');
    expect(screen.getByText('Delete “Coffee box”?')).toBeOnTheScreen();

    await pressButton('Delete file');

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });

  test('says so when another device deletes the file', async () => {
    openFileDetail();
    await findButton('Share');

    backend.deleteRecord('files', FILE_ID);

    expect(
      await screen.findByText('This file no longer exists'),
    ).toBeOnTheScreen();
  });
});
