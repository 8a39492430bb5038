import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthentication } from '../deviceAuthentication';

export const deviceAuthentication: DeviceAuthentication = {
  async verifyOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    // The passcode fallback stays on: surgery and steroids can change a face.
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success ? 'verified' : 'unverified';
  },
};
