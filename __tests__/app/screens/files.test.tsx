import { fireEvent, screen, within } from '@testing-library/react-native';
import { AppError } from '../../../core/errors';
import { MEGABYTE } from '../../../core/limits';
import { FILES_PAGE_SIZE } from '../../../src/api/files';
import {
  buildFile,
  buildUpload,
  createTestId,
  CREATED_AT,
  FILE_ID,
  getVersionId,
} from '../support/records';
import {
  createTestServices,
  findButton,
  pressButton,
  renderApp,
  waitForTextToDisappear,
} from '../support/renderApp';

/** Newest first, named "Label 0", "Label 1" and so on. */
function buildFiles(fileCount: number) {
  return Array.from({ length: fileCount }, (_, index) =>
    buildFile({
      id: createTestId(1000 + index),
      name: `Label ${index}`,
      updatedAt: CREATED_AT - index,
    }),
  );
}

async function searchFiles(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Search files'), text);
}

describe('list', () => {
  test('leads from the empty state to New file', async () => {
    renderApp(createTestServices());
    expect(await screen.findByText('No files yet')).toBeOnTheScreen();

    await pressButton('Upload a file');

    expect(await screen.findByText('Choose a document')).toBeOnTheScreen();
  });

  test('lists active files before newer archived ones', async () => {
    const [newerFile, olderFile] = buildFiles(2);
    renderApp(
      createTestServices({
        records: { files: [{ ...newerFile, state: 'archived' }, olderFile] },
      }),
    );

    const lines = await screen.findAllByText(/^(Label|Archived)/);

    expect(lines.map(line => line.props.children)).toEqual([
      'Label 1',
      'Archived',
      'Label 0',
    ]);
  });

  test('counts an unfinished version and shows its status', async () => {
    const file = buildFile({
      unfinishedVersionId: getVersionId(2),
      status: 'processing',
    });
    renderApp(createTestServices({ records: { files: [file] } }));

    const row = within(await findButton('Coffee box'));

    expect(row.getByText(/^2 versions/)).toBeOnTheScreen();
    expect(row.getByText('Processing')).toBeOnTheScreen();
  });

  test('opens 1,000 files with one page of reads', async () => {
    const services = createTestServices({
      records: { files: buildFiles(1000) },
    });
    renderApp(services);

    await screen.findByText('Label 0');

    expect(services.backend.getReadCount('files')).toBe(FILES_PAGE_SIZE);
  });

  test('recovers from a read error with Retry', async () => {
    const services = createTestServices({ records: { files: [buildFile()] } });
    services.backend.setReadError(
      'files',
      new AppError('unavailable', 'Read failed'),
    );
    renderApp(services);
    expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();

    services.backend.setReadError('files', null);
    await pressButton('Retry');

    expect(await screen.findByText('Coffee box')).toBeOnTheScreen();
  });

  test('recovers from a rendering error with Reload', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const malformedFile = {
      ...buildFile(),
      thumbnailKey: 0 as unknown as string,
    };
    const services = createTestServices({
      records: { files: [malformedFile] },
    });
    renderApp(services);
    await screen.findByText('Something went wrong');
    services.backend.putRecords({ files: [buildFile()] });

    await pressButton('Reload');

    expect(await screen.findByText('Coffee box')).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  test('reports a missed refusal until it is dismissed', async () => {
    const upload = buildUpload({ state: 'refused', refusalCode: 'password' });
    const services = createTestServices({ records: { uploads: [upload] } });
    services.backend.handleOperation('discardUpload', ({ uploadId }) =>
      services.backend.deleteRecord('uploads', uploadId),
    );
    renderApp(services);
    expect(await screen.findByText(/needs a password/)).toBeOnTheScreen();

    await pressButton('Dismiss');

    await waitForTextToDisappear(/needs a password/);
  });
});

describe('search', () => {
  test('finds a file beyond the first page, ignoring case and accents', async () => {
    const files = [
      ...buildFiles(100),
      buildFile({ name: 'Café menu', updatedAt: 0 }),
    ];
    renderApp(createTestServices({ records: { files } }));

    await searchFiles('CAFE');

    expect(await screen.findByText('Café menu')).toBeOnTheScreen();
  });

  test('keeps paging until every word has matched', async () => {
    renderApp(createTestServices({ records: { files: buildFiles(100) } }));

    await searchFiles('label 99');

    expect(await screen.findByText('Label 99')).toBeOnTheScreen();
  });

  test('says when nothing matches, and restores the list when cleared', async () => {
    renderApp(createTestServices({ records: { files: [buildFile()] } }));
    await searchFiles('poster');
    expect(await screen.findByText('No matching files')).toBeOnTheScreen();

    await pressButton('Clear search');

    expect(await screen.findByText('Coffee box')).toBeOnTheScreen();
  });
});

describe('quota', () => {
  const fullAccount = {
    records: { files: [buildFile()] },
    user: { activeFileCount: 1, storageBytes: 8 * MEGABYTE },
  };

  test('shows the usage of a free account', async () => {
    renderApp(createTestServices(fullAccount));

    expect(
      await screen.findByRole('progressbar', { name: '1/1 files' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('progressbar', { name: '8 MB used of 100 MB' }),
    ).toHaveAccessibilityValue({ now: 8 });
  });

  test('shows no quota bar on the pro plan', async () => {
    renderApp(createTestServices({ ...fullAccount, user: { plan: 'pro' } }));

    await screen.findByText('Coffee box');

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  test('the upgrade prompt names the limit and leads to Plan', async () => {
    renderApp(createTestServices(fullAccount));
    await pressButton('New file');
    expect(
      await screen.findByText(/room for one active file/),
    ).toBeOnTheScreen();

    await pressButton('Upgrade');

    expect(await findButton('Restore purchases')).toBeOnTheScreen();
  });

  test('archiving from the upgrade prompt closes it', async () => {
    const services = createTestServices(fullAccount);
    const archiveFile = services.backend.handleOperation('archiveFile');
    renderApp(services);
    await pressButton('New file');

    await pressButton('Archive Coffee box');

    await waitForTextToDisappear('Upgrade to Inkpass Pro');
    expect(archiveFile).toHaveBeenCalledWith({ fileId: FILE_ID });
  });

  test('applies an expiry that the server has not recorded yet', async () => {
    const user = {
      plan: 'pro',
      planExpiresAt: Date.now() - 1,
      activeFileCount: 3,
    } as const;
    renderApp(createTestServices({ records: { files: buildFiles(3) }, user }));

    await pressButton('New file');

    expect(await screen.findByText('Upgrade to Inkpass Pro')).toBeOnTheScreen();
  });
});
