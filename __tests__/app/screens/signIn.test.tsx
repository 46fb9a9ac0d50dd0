import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  createTestServices,
  findButton,
  pressButton,
  renderApp,
  setOnline,
  type TestServices,
} from '../support/renderApp';

let services: TestServices;
let requestCode: jest.Mock;

beforeEach(() => {
  services = createTestServices({ isSignedIn: false });
  requestCode = services.backend.handleOperation('requestSignInCode');
});

async function submitEmail(email = 'owner@example.com') {
  renderApp(services);
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send code');
}

async function typeCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
}

test('normalizes an address typed in capitals', async () => {
  await submitEmail(' OWNER@Example.com ');

  expect(
    await screen.findByText(/code to owner@example\.com/),
  ).toBeOnTheScreen();
});

test('rejects a malformed address without a request', async () => {
  await submitEmail('owner.example.com');

  expect(
    await screen.findByText(/doesn't look like an email address/),
  ).toBeOnTheScreen();
  expect(requestCode).not.toHaveBeenCalled();
});

test('keeps the address when the mail cannot be sent', async () => {
  services.backend.failOperation('requestSignInCode', 'mail-failed');

  await submitEmail();

  expect(await screen.findByText(/couldn't send the email/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'owner@example.com',
  );
});

test('signs in as soon as a code with spaces is pasted', async () => {
  const verifyCode = services.backend.handleOperation(
    'verifySignInCode',
    () => ({ customToken: 'token' }),
  );
  await submitEmail();

  await typeCode(' 123 456 ');

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  expect(verifyCode).toHaveBeenCalledWith({
    email: 'owner@example.com',
    code: '123456',
    locale: 'en',
  });
});

test.each([
  ['code-incorrect', /code is wrong/],
  ['code-expired', /code has expired/],
  ['code-attempts-exceeded', /code was refused/],
] as const)(
  'explains %s and allows a resend',
  async (errorCode, expectedMessage) => {
    services.backend.failOperation('verifySignInCode', errorCode);
    await submitEmail();
    await typeCode('123456');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();

    await pressButton('Send a new code');

    expect(
      await screen.findByText('A new code is on its way.'),
    ).toBeOnTheScreen();
    expect(requestCode).toHaveBeenCalledTimes(2);
  },
);

test('the hardware back button returns from the code to the address', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await submitEmail();
  await screen.findByLabelText('Code');
  const [, handleBackPress] = addListener.mock.lastCall!;

  act(() =>
    expect(handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(
      true,
    ),
  );

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'owner@example.com',
  );
});

test('starts in the first supported device language', async () => {
  renderApp({ ...services, languageTags: ['nl-BE', 'de-AT'] });

  expect(await findButton('Code senden')).toBeOnTheScreen();
});

test('disables Send code while offline', async () => {
  setOnline(services, false);

  renderApp(services);

  expect(await findButton('Send code')).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
