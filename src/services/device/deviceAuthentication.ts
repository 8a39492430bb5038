import type { DeviceAuthentication } from '../deviceAuthentication';

export const deviceAuthentication: DeviceAuthentication = {};
