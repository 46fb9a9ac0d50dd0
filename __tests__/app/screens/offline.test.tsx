import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Image, type AppStateStatus } from 'react-native';
import { RECORD_CACHE_STORAGE_KEY } from '../../../src/cache/persistence';
import type { CachedFile } from '../../../src/services/device';
import {
  buildAnnotation,
  buildComment,
  buildFile,
  buildProof,
  createTestId,
  FILE_ID,
} from '../support/records';
import {
  createTestServices,
  findButton,
  pressButton,
  renderApp,
  setOnline,
  type TestServices,
} from '../support/renderApp';

let services: TestServices;
let storedRecords: string;
let storedImage: CachedFile;

async function readStoredRecords() {
  return (
    (await services.keyValueStorage.getItem(RECORD_CACHE_STORAGE_KEY)) ?? ''
  );
}

function restartOffline() {
  setOnline(services, false);
  renderApp(services);
}

function setAppState(appState: AppStateStatus) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener(appState)));
}

function createServicesWithFiles() {
  const proof = buildProof();
  const unopenedFile = buildFile({
    id: createTestId(1000),
    name: 'Unopened poster',
  });
  return createTestServices({
    records: {
      ...proof,
      files: [...proof.files, unopenedFile],
      comments: [buildComment()],
      annotations: [buildAnnotation()],
    },
  });
}

// Every test starts from what one session stored after opening "Coffee box".
beforeAll(async () => {
  services = createServicesWithFiles();
  renderApp(services, `files/${FILE_ID}`);
  await waitFor(async () => {
    storedRecords = await readStoredRecords();
    [storedImage] = await services.imageDirectory.listFiles();
    expect(storedRecords).toContain('Logo too small');
    expect(storedRecords).toContain('"annotations"');
    expect(storedRecords).toContain('page-0.jpg');
    expect(storedImage).toBeDefined();
  });
  screen.unmount();
});

beforeEach(async () => {
  services = createServicesWithFiles();
  await services.keyValueStorage.setItem(
    RECORD_CACHE_STORAGE_KEY,
    storedRecords,
  );
  await services.imageDirectory.downloadFile(storedImage.name, storedImage.uri);
});

describe('a cold start without a connection', () => {
  test('opens a viewed page from its cached file', async () => {
    restartOffline();

    await pressButton('Coffee box');

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
        uri: storedImage.uri,
      }),
    );
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('opens the comments of a viewed file', async () => {
    restartOffline();
    await pressButton('Coffee box');

    await pressButton('Comments');

    expect(await screen.findByText('Logo too small')).toBeOnTheScreen();
  });

  test('disables sharing and every write', async () => {
    restartOffline();
    expect(await findButton('New file')).toBeDisabled();

    await pressButton('Coffee box');

    for (const action of [
      'Share',
      'Add version',
      'Record a decision',
      'Regenerate link',
      'Rename',
      'Archive',
      'Delete file',
    ]) {
      expect(await findButton(action)).toBeDisabled();
    }
  });

  test('explains that an unopened file is not on the device', async () => {
    restartOffline();

    await pressButton('Unopened poster');

    expect(
      await screen.findByText('Not saved on this device'),
    ).toBeOnTheScreen();
  });

  test('discards a cache of another format version', async () => {
    const storedCache = JSON.parse(storedRecords);
    const outdatedCache = JSON.stringify({
      ...storedCache,
      buster: 'outdated',
    });
    await services.keyValueStorage.setItem(
      RECORD_CACHE_STORAGE_KEY,
      outdatedCache,
    );

    restartOffline();

    expect(
      await screen.findByText('Not saved on this device'),
    ).toBeOnTheScreen();
  });
});

describe('a cold start while the session is still loading', () => {
  let reportUserId: (userId: string | null) => void;

  beforeEach(() => {
    services.backend.setConnected(false);
    jest.spyOn(services.backend, 'watchUserId').mockImplementation(listener => {
      reportUserId = listener;
      return () => {};
    });
    renderApp(services);
  });

  test('opens the cached Files list', async () => {
    expect(await screen.findByText('Coffee box')).toBeOnTheScreen();
  });

  test('returns to Sign in when the session turns out to be revoked', async () => {
    await screen.findByText('Coffee box');

    act(() => reportUserId(null));

    expect(await findButton('Send code')).toBeOnTheScreen();
  });
});

describe('the database connection', () => {
  test('restarts on reconnect', async () => {
    restartOffline();
    await screen.findByText('Coffee box');

    setOnline(services, true);

    expect(services.backend.restartConnection).toHaveBeenCalledTimes(1);
  });

  test('restarts on return to the foreground', async () => {
    renderApp(services);
    await screen.findByText('Coffee box');

    setAppState('background');
    setAppState('active');

    expect(services.backend.restartConnection).toHaveBeenCalledTimes(1);
  });
});

describe('reloading', () => {
  test('happens on reconnect', async () => {
    restartOffline();
    await screen.findByText('Coffee box');
    services.backend.updateRecord('files', FILE_ID, { name: 'Tea box' });

    setOnline(services, true);

    expect(await screen.findByText('Tea box')).toBeOnTheScreen();
  });

  test('happens on return to the foreground', async () => {
    services.backend.updateRecord('files', FILE_ID, { name: 'Tea box' });
    renderApp(services);
    await screen.findByText('Tea box');
    const previousReadCount = services.backend.getReadCount('files');

    setAppState('background');
    setAppState('active');

    await waitFor(() =>
      expect(services.backend.getReadCount('files')).toBeGreaterThan(
        previousReadCount,
      ),
    );
  });

  test('downloads an image again after the system purged it', async () => {
    renderApp(services, `files/${FILE_ID}`);
    const image = await waitFor(() => screen.UNSAFE_getByType(Image));
    await services.imageDirectory.deleteFile(storedImage.name);

    fireEvent(image, 'error');

    await waitFor(async () =>
      expect(await services.imageDirectory.listFiles()).toHaveLength(1),
    );
  });
});

describe('cleanup', () => {
  async function expectFileToLeaveCache() {
    await waitFor(async () => {
      expect(await readStoredRecords()).not.toContain(FILE_ID);
      expect(await services.imageDirectory.listFiles()).toEqual([]);
    });
  }

  test('drops a file that was deleted while the app was closed', async () => {
    services.backend.deleteRecord('files', FILE_ID);

    renderApp(services);

    await expectFileToLeaveCache();
  });

  test('wipes records and images at sign-out', async () => {
    renderApp(services, 'settings');

    await pressButton('Sign out');

    await expectFileToLeaveCache();
    expect(await readStoredRecords()).not.toContain('owner@example.com');
  });
});
