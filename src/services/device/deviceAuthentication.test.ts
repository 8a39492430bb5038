import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthentication } from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

it('verifies the owner of a phone that has a passcode and no biometrics', async () => {
  expect(await deviceAuthentication.verifyOwner('Unlock')).toBe('verified');
});

it('allows the passcode as a fallback', async () => {
  await deviceAuthentication.verifyOwner('Unlock');

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

it.each(['user_cancel', 'lockout', 'not_available'] as const)(
  'treats %s as unverified',
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await deviceAuthentication.verifyOwner('Unlock')).toBe('unverified');
  },
);

it('is unavailable on a phone without a screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthentication.verifyOwner('Unlock')).toBe('unavailable');
});
