import { screen } from '@testing-library/react-native';
import { EMPTY_DRAFT } from '../../../core/drafts/draft';
import { DRAFT_STORAGE_KEY } from '../../../src/cache/draftStore';
import { FILE_ID } from '../support/records';
import {
  createTestServices,
  findButton,
  pressButton,
  renderApp,
} from '../support/renderApp';

beforeEach(async () => {
  const services = createTestServices();
  const state = {
    draftsByFileId: { [FILE_ID]: { ...EMPTY_DRAFT, text: 'Check the bleed' } },
    outbox: [],
  };
  await services.keyValueStorage.setItem(
    DRAFT_STORAGE_KEY,
    JSON.stringify({ state }),
  );
  renderApp(services, 'settings');
  await pressButton('Sign out');
});

test('warns that signing out deletes an unsent comment', async () => {
  expect(await screen.findByText(/haven't been sent/)).toBeOnTheScreen();
});

test('signs out once the warning is confirmed', async () => {
  await pressButton('Sign out');

  expect(await findButton('Send code')).toBeOnTheScreen();
});
