import type { DeviceAuthentication } from '@/services/deviceAuthentication';

/** The browser's confirmation dialog stands in for the phone's prompt. */
export const deviceAuthentication: DeviceAuthentication = {
  verifyOwner: async (promptMessage) => (window.confirm(promptMessage) ? 'verified' : 'unverified'),
};
