import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@services/api/ApiError';
import { createFakeServices } from '../../../../test/app/fakeServices';
import { renderApp } from '../../../../test/app/renderApp';

const EMAIL = 'aiko@example.com';

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

let services;
beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

async function openSignIn() {
  await renderApp(services);
  await press('Settings', 'tab');
  await press('Sign in');
}

async function askForCode(typed = EMAIL) {
  await type('Email', typed);
  await press('Send me a code');
  return services.accountApi.server.codes.get(EMAIL);
}

test('a provider has a button only where both phone and server have it', async () => {
  services.socialSignIn.providers = ['apple', 'google'];
  services.accountApi.providers.apple = false;
  await openSignIn();
  expect(
    screen.getByRole('button', { name: /^Sign in with/ }),
  ).toHaveTextContent(/Google/);

  await press('Close');
  services.socialSignIn.providers = ['apple'];
  await press('Sign in');
  expect(screen.queryByRole('button', { name: /^Sign in with/ })).toBeNull();
});

test('a refused identity is explained', async () => {
  services.socialSignIn.providers = ['google'];
  services.socialSignIn.signIn.mockResolvedValue({ identityToken: 'expired' });
  await openSignIn();
  await press('Sign in with Google');

  expect(screen.getByText(/could not confirm that sign-in/)).toBeVisible();
});

test('a bad address is caught on the phone', async () => {
  await openSignIn();
  await askForCode('aiko@example');

  expect(screen.getByText(/Enter an email address/)).toBeVisible();
  expect(services.accountApi.line.calls).not.toContain('requestCode');
});

test.each([
  [0, 'unreachable', undefined, /Can’t reach the server/],
  [503, 'mail_unavailable', undefined, /can’t send email right now/],
  [429, 'too_many_requests', 61, /Try again in 2 minutes/],
  [429, 'too_many_requests', 80_000, /Try again in 23 hours/],
  [500, 'internal', undefined, /That did not work/],
])(
  'status %i %s is explained, and the address stays',
  async (status, code, retryAfter, words) => {
    await openSignIn();
    services.accountApi.line.failure = new ApiError(
      status,
      { code, message: '' },
      retryAfter,
    );
    await askForCode();

    expect(screen.getByText(words)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  },
);

test('a code in full-width digits signs in by itself, back to where the user was', async () => {
  await openSignIn();
  const code = await askForCode();
  await type(
    'Code',
    code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]),
  );

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
  expect(screen.getByText(EMAIL)).toBeVisible();
});

test('a short code costs no try, and a wrong one just one', async () => {
  await openSignIn();
  await askForCode();
  await type('Code', '999');
  await press('Sign in');
  expect(
    screen.getByText('Enter the six digits from the email.'),
  ).toBeVisible();

  await type('Code', '999999');
  expect(screen.getByText(/That code is not right/)).toBeVisible();
  await type('Code', '999999 ');
  expect(
    services.accountApi.line.calls.filter(call => call === 'verifyCode'),
  ).toHaveLength(1);
});

test('a deletion that fails says so and keeps the account, and can be tried again', async () => {
  const { line, server } = services.accountApi;
  await openSignIn();
  await type('Code', await askForCode());
  await press('Delete account and data');
  line.failure = ApiError.unreachable('No signal');
  await press('Delete account');
  expect(screen.getByText(/Check your connection and try again/)).toBeVisible();
  expect(server.accounts.has(EMAIL)).toBe(true);

  line.failure = null;
  await press('Delete account');
  expect(server.accounts.has(EMAIL)).toBe(false);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
