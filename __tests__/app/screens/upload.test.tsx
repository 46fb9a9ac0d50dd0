import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../../core/errors';
import { MAX_UPLOAD_BYTES, MEGABYTE } from '../../../core/limits';
import { navigationRef } from '../../../src/navigation/navigationRef';
import type { LocalFile } from '../../../src/services/device';
import {
  buildProof,
  buildUpload,
  buildVersion,
  FILE_ID,
  getVersionId,
  OWNER_ID,
  UPLOAD_ID,
} from '../support/records';
import {
  createTestServices,
  findButton,
  pressButton,
  renderApp,
  type TestServices,
} from '../support/renderApp';

const PICKED_FILE: LocalFile = {
  uri: 'file:///box.pdf',
  name: 'box.pdf',
  sizeBytes: 8 * MEGABYTE,
};

let services: TestServices;
let putOriginal: jest.SpiedFunction<TestServices['mediaStore']['putOriginal']>;

beforeEach(() => {
  services = createTestServices();
  putOriginal = jest
    .spyOn(services.mediaStore, 'putOriginal')
    .mockReturnValue(new Promise(() => {}));
});

function acceptUpload(versionNumber: number) {
  putOriginal.mockImplementation(async () => {
    const version = buildVersion({
      number: versionNumber,
      renderState: 'processing',
      pageCount: 12,
      renderedPageCount: 6,
    });
    services.backend.putRecords({
      uploads: [buildUpload()],
      versions: [version],
    });
    return { uploadId: UPLOAD_ID, fileId: FILE_ID, versionId: version.id };
  });
}

async function pickDocument(overrides: Partial<LocalFile> = {}) {
  services.filePicker.pickFile.mockResolvedValue({
    status: 'picked',
    file: { ...PICKED_FILE, ...overrides },
  });
  await pressButton('Choose a document');
}

async function typeName(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

async function submitNewFile() {
  await pickDocument();
  await typeName('Coffee box');
  await pressButton('Upload');
}

describe('New file', () => {
  beforeEach(() => {
    renderApp(services, 'new');
  });

  test.each([
    ['the file name', 'box.pdf', 'box.pdf'],
    ['a dated name when the file has none', null, /^Proof .*\d{4}$/],
    ['a long file name cut to the limit', 'n'.repeat(200), 'n'.repeat(120)],
  ])('suggests %s', async (_description, name, expectedName) => {
    await pickDocument({ name });

    expect(await screen.findByDisplayValue(expectedName)).toBeOnTheScreen();
  });

  test('refuses an unsupported type by its bytes and deletes the copy', async () => {
    services.filePicker.readHeader.mockResolvedValue(Buffer.from('GIF89a'));

    await pickDocument();

    expect(
      await screen.findByText(/This file type isn't supported\./),
    ).toBeOnTheScreen();
    expect(services.filePicker.deleteCopy).toHaveBeenCalledWith(PICKED_FILE);
  });

  test.each([
    [0, /file is empty/],
    [MAX_UPLOAD_BYTES + 1, /500 MB limit/],
  ])('refuses a file of %i bytes', async (sizeBytes, expectedMessage) => {
    await pickDocument({ sizeBytes });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each(['Take a photo', 'Choose a photo'])(
    'denied access for "%s" offers Settings and keeps the other options',
    async option => {
      services.filePicker.pickFile.mockResolvedValue({ status: 'denied' });
      await pressButton(option);

      await pressButton('Open Settings');

      expect(services.openSystemSettings).toHaveBeenCalled();
      expect(await findButton('Choose a document')).toBeEnabled();
    },
  );

  test('requires a name', async () => {
    await pickDocument();
    await typeName('   ');

    await pressButton('Upload');

    expect(await screen.findByText('Give the file a name.')).toBeOnTheScreen();
    expect(putOriginal).not.toHaveBeenCalled();
  });

  test('checks the storage quota before sending', async () => {
    await pickDocument({ sizeBytes: 100 * MEGABYTE + 1 });

    await pressButton('Upload');

    expect(await screen.findByText(/100 MB of storage/)).toBeOnTheScreen();
    expect(putOriginal).not.toHaveBeenCalled();
  });

  test('opens the upgrade prompt on a quota error from the server', async () => {
    putOriginal.mockRejectedValue(new AppError('quota-active-files', 'Denied'));

    await submitNewFile();

    expect(await screen.findByText('Upgrade to Inkpass Pro')).toBeOnTheScreen();
  });

  test('shows the progress of the transfer', async () => {
    await submitNewFile();

    act(() => putOriginal.mock.calls[0][2].onProgress(0.5));

    expect(await screen.findByText('Uploading… 4 of 8 MB')).toBeOnTheScreen();
  });

  test('leaves a screen that was opened during processing on top', async () => {
    acceptUpload(1);
    await submitNewFile();
    await screen.findByText(/7 of 12/);
    act(() => navigationRef.navigate('Plan'));

    services.backend.putRecords(buildProof());
    await waitFor(() =>
      expect(
        screen.queryAllByText(/7 of 12/, { includeHiddenElements: true })
          .length,
      ).toBe(0),
    );

    expect(navigationRef.getCurrentRoute()?.name).toBe('Plan');
    act(() => navigationRef.goBack());
    expect(await findButton('Share')).toBeOnTheScreen();
  });

  test('Cancel aborts the transfer and returns to the form', async () => {
    await submitNewFile();

    await pressButton('Cancel upload');

    expect(await findButton('Upload')).toBeEnabled();
    expect(putOriginal.mock.calls[0][2].signal.aborted).toBe(true);
  });

  test('keeps the file and the typed name after a failed transfer', async () => {
    putOriginal.mockRejectedValue(
      new AppError('upload-failed', 'Connection reset'),
    );

    await submitNewFile();

    expect(await screen.findByText(/upload didn't finish/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Coffee box')).toBeOnTheScreen();
    expect(await findButton('Upload')).toBeEnabled();
  });

  test('asks before going back discards a typed name', async () => {
    await pickDocument();
    await typeName('Coffee box');

    act(() => navigationRef.goBack());
    await pressButton('Discard');

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
    expect(services.filePicker.deleteCopy).toHaveBeenCalledWith(PICKED_FILE);
  });

  test('shows the page being processed, then opens File detail', async () => {
    acceptUpload(1);
    await submitNewFile();
    expect(await screen.findByText(/page 7 of 12/)).toBeOnTheScreen();

    services.backend.putRecords(buildProof({ pageCount: 12 }));

    expect(await screen.findByText(/^Ready · 12 pages/)).toBeOnTheScreen();
  });

  test('shows a refusal by the server and keeps the typed name', async () => {
    const discardUpload = jest.spyOn(services.mediaStore, 'delete');
    acceptUpload(1);
    await submitNewFile();

    services.backend.deleteRecord('versions', getVersionId(1));
    services.backend.updateRecord('uploads', UPLOAD_ID, {
      state: 'refused',
      refusalCode: 'too-many-pages',
    });

    expect(await screen.findByText(/50-page limit/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Coffee box')).toBeOnTheScreen();
    expect(discardUpload).toHaveBeenCalledWith(UPLOAD_ID);
  });
});

describe('Add version', () => {
  test('returns to File detail with the new version selected', async () => {
    services.backend.putRecords(buildProof());
    acceptUpload(2);
    renderApp(services, `files/${FILE_ID}`);
    await pressButton('Add version');
    await pickDocument();
    await pressButton('Upload');

    services.backend.putRecords(buildProof({ versionCount: 2 }));

    expect(await findButton('Choose a version: Version 2')).toBeOnTheScreen();
    expect(putOriginal.mock.calls[0][1]).toEqual({
      type: 'new-version',
      fileId: FILE_ID,
    });
  });

  test('is blocked at three versions on the free plan', async () => {
    services.backend.putRecords(buildProof({ versionCount: 3 }));
    services.backend.updateRecord('users', OWNER_ID, { activeFileCount: 1 });
    renderApp(services, `files/${FILE_ID}`);

    await pressButton('Add version');

    expect(await screen.findByText(/allows 3 versions/)).toBeOnTheScreen();
    expect(screen.queryByText('Choose a document')).not.toBeOnTheScreen();
  });
});
