import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Linking } from 'react-native';
import App from '../../../App';
import type { User } from '../../../core/records/accounts';
import { createLocalBilling } from '../../../dev/billing/localBilling';
import type { AppServices } from '../../../src/services';
import { createDirectoryMediaStore } from './directoryMediaStore';
import { createInMemoryBackend } from './inMemoryBackend';
import type { TestRecords } from './inMemoryDatabase';
import {
  createFilePicker,
  createImageDirectory,
  createKeyValueStorage,
  createNetwork,
} from './inMemoryDevice';
import { buildUser, OWNER_ID } from './records';

const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'inkpass-media-'));

afterAll(() => rmSync(mediaDirectory, { recursive: true }));

interface ServiceOptions {
  records?: TestRecords;
  user?: Partial<User>;
  isSignedIn?: boolean;
}

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices({
  records,
  user,
  isSignedIn = true,
}: ServiceOptions = {}) {
  const backend = createInMemoryBackend(isSignedIn ? OWNER_ID : null);
  const keyValueStorage = createKeyValueStorage();
  backend.putRecords({ users: [buildUser(user)], ...records });
  return {
    config: {
      reviewBaseUrl: 'https://review.example.com',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    backend,
    keyValueStorage,
    mediaStore: createDirectoryMediaStore(mediaDirectory),
    billing: createLocalBilling(keyValueStorage),
    filePicker: createFilePicker(),
    shareSheet: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      shareDownload: jest.fn().mockResolvedValue(undefined),
    },
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    imageDirectory: createImageDirectory(),
    network: createNetwork(),
    languageTags: ['en-GB'],
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  } satisfies AppServices;
}

/** Starts the real App at `inkpass://<linkPath>`. Wait for its content with a `findBy` query. */
export function renderApp(services: TestServices, linkPath = 'files') {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`inkpass://${linkPath}`);
  return render(<App services={services} />);
}

export function setOnline(services: TestServices, isOnline: boolean) {
  services.backend.setConnected(isOnline);
  act(() => services.network.setOnline(isOnline));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits until the button is enabled. The last match is the one in the topmost sheet. */
export async function pressButton(name: string | RegExp) {
  const buttons = await waitFor(() =>
    screen.getAllByRole('button', { name, disabled: false }),
  );
  await act(async () => fireEvent.press(buttons.at(-1)!));
}

export function waitForTextToDisappear(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
