import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { advanceTime, flushUpdates, pressButton, renderApp, typeText } from '@test/renderApp';

const EMAIL = 'alex@example.com';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function requestCode(emailText = EMAIL) {
  await renderApp(device);
  await typeText('E-mail', emailText);
  await pressButton('Send me a code');
}

function enterMailedCode() {
  return typeText('6-digit code', device.api.getSignInCode(EMAIL)!);
}

describe('address', () => {
  test('sends the address trimmed and in lower case', async () => {
    await requestCode('  Alex@Example.COM ');
    expect(device.api.requests).toEqual([{ operationId: 'requestCode', body: { email: EMAIL } }]);
  });

  test('names the expected form of an invalid address', async () => {
    await requestCode('alex@');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com');
  });

  test('opens the e-mail keyboard without capitals or corrections', async () => {
    await renderApp(device);
    expect(screen.getByLabelText('E-mail').props).toMatchObject({
      inputMode: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
      enterKeyHint: 'send',
    });
  });

  test('closes the keyboard before the code screen opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    device.api.holdReplies('requestCode');
    await requestCode();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test.each(['alex+gym@example.com', 'alex%41@example.com', "o'brien&co#1@example.com"])(
    'passes %s to the code screen unchanged',
    async (email) => {
      await requestCode(email);
      expect(screen.getByText(email)).toBeVisible();
    },
  );

  test('marks the button as busy while sending', async () => {
    device.api.holdReplies('requestCode');
    await requestCode();
    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeBusy();
  });

  test('sends one code for a double tap', async () => {
    await renderApp(device);
    await typeText('E-mail', EMAIL);
    const button = screen.getByRole('button', { name: 'Send me a code' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(device.api.requests).toHaveLength(1);
  });

  test('times out after 10 s', async () => {
    device.api.holdReplies('requestCode');
    await requestCode();
    await advanceTime(10_000);
    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
  });

  test.each([
    ['unreachable', "Can't reach sign-in, try again"],
    ['captivePortal', "Can't reach sign-in, try again"],
    ['mailUnavailable', /couldn't send the e-mail/],
    ['rateLimited', /Too many tries/],
  ] as const)('explains the failure %s', async (fault, expectedText) => {
    device.api.setFault('requestCode', fault);
    await requestCode();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  test('lets a rate-limited user enter an earlier code', async () => {
    device.api.setFault('requestCode', 'rateLimited');
    await requestCode();
    await pressButton('I already have a code');
    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });
});

describe('code', () => {
  test('opens Home after the sixth digit for a known user', async () => {
    device.api.addUser({ email: EMAIL });
    await requestCode();
    await enterMailedCode();
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('stays signed in after a relaunch', async () => {
    device.api.addUser({ email: EMAIL });
    await requestCode();
    await enterMailedCode();
    screen.unmount();
    await renderApp(device);
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test.each([
    ['codeIncorrect', /isn't right/],
    ['codeExpired', /has expired/],
    ['codeAlreadyUsed', /already been used/],
    ['codeAttemptsExceeded', /Too many tries/],
  ] as const)('explains the refusal %s', async (fault, expectedText) => {
    await requestCode();
    device.api.setFault('createToken', fault);
    await enterMailedCode();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  test('keeps the typed code when the server is unreachable', async () => {
    await requestCode();
    await device.setOnline(false);
    await typeText('6-digit code', '048213');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('048213');
  });

  test('counts down to the next code', async () => {
    await requestCode();
    await advanceTime(15_000);
    expect(screen.getByRole('button', { name: 'Send a new code in 0:45' })).toBeDisabled();
  });

  test('sends a new code after a minute', async () => {
    await requestCode();
    await advanceTime(60_000);
    await pressButton('Send a new code');
    expect(screen.getByText(/We sent you a new code/)).toBeOnTheScreen();
  });
});

describe('new user', () => {
  beforeEach(async () => {
    await requestCode();
    await enterMailedCode();
  });

  test('cannot continue without a display name', async () => {
    await pressButton('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter your name');
  });

  test('reaches Home with a display name', async () => {
    await typeText('Display name', ' 李明 ');
    await pressButton('Continue');
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

test('says so when the server rejects the stored token', async () => {
  device.api.setFault('*', 'unauthorized');
  await renderApp(device, { user: device.api.addUser() });
  expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
});
