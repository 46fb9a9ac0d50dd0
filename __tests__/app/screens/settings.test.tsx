import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { AppError } from '../../../core/errors';
import { OWNER_ID } from '../support/records';
import {
  createTestServices,
  findButton,
  pressButton,
  renderApp,
  setOnline,
  type TestServices,
} from '../support/renderApp';

let services: TestServices;

beforeEach(async () => {
  services = createTestServices();
  renderApp(services, 'settings');
  await screen.findByText('owner@example.com');
});

function getStoredUser() {
  return services.backend.getRecord('users', OWNER_ID);
}

function failPreferenceWrites() {
  jest
    .spyOn(services.backend, 'updatePreferences')
    .mockRejectedValue(new AppError('unavailable', 'Write failed'));
}

async function selectPolish() {
  await pressButton('Language');
  fireEvent.press(screen.getByRole('radio', { name: 'Polski' }));
}

async function confirmAccountDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete account');
}

describe('language', () => {
  test('switches live and is saved to the account', async () => {
    await selectPolish();

    expect(await findButton('Wyloguj się')).toBeOnTheScreen();
    await waitFor(() => expect(getStoredUser()?.locale).toBe('pl'));
  });

  test('is kept after signing out and restarting', async () => {
    await selectPolish();
    await pressButton('Wyloguj się');

    screen.unmount();
    renderApp(services);

    expect(await findButton('Wyślij kod')).toBeOnTheScreen();
  });

  test('follows a change made on another device', async () => {
    services.backend.updateRecord('users', OWNER_ID, { locale: 'de' });

    expect(await findButton('Abmelden')).toBeOnTheScreen();
  });

  test('reverts with an error when it cannot be saved', async () => {
    failPreferenceWrites();

    await selectPolish();

    expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
    expect(await findButton('Sign out')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('saves the display name', async () => {
    await pressButton('Display name');
    fireEvent.changeText(
      screen.getByLabelText('Your name or studio'),
      ' South  Press ',
    );

    await pressButton('Save');

    expect(await screen.findByText('South Press')).toBeOnTheScreen();
    expect(getStoredUser()?.displayName).toBe('South Press');
  });

  test('saves the Notifications switch', async () => {
    fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);

    await waitFor(() =>
      expect(getStoredUser()?.notificationsEnabled).toBe(false),
    );
  });

  test('reverts the Notifications switch when it cannot be saved', async () => {
    failPreferenceWrites();

    fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);

    expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true),
    );
  });

  test.each(['Display name', 'Language', 'Delete account'])(
    'disables %s while offline',
    async title => {
      setOnline(services, false);

      expect(await findButton(title)).toBeDisabled();
    },
  );
});

describe('account', () => {
  test('Delete account warns that a subscription continues', async () => {
    await pressButton('Delete account');

    expect(screen.getByText(/doesn't cancel a subscription/)).toBeOnTheScreen();
  });

  test('a confirmed deletion signs out', async () => {
    const deleteAccount = services.backend.handleOperation('deleteAccount');

    await confirmAccountDeletion();

    expect(await findButton('Send code')).toBeOnTheScreen();
    expect(deleteAccount).toHaveBeenCalledTimes(1);
  });

  test('a failed deletion shows the error and keeps the session', async () => {
    services.backend.failOperation('deleteAccount', 'unavailable');

    await confirmAccountDeletion();

    expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
    expect(screen.getByText('owner@example.com')).toBeOnTheScreen();
  });

  test('an unauthenticated response signs out', async () => {
    services.backend.failOperation('deleteAccount', 'unauthenticated');

    await confirmAccountDeletion();

    expect(await findButton('Send code')).toBeOnTheScreen();
  });

  test('a deleted user record signs out', async () => {
    services.backend.deleteRecord('users', OWNER_ID);

    expect(await findButton('Send code')).toBeOnTheScreen();
  });
});
