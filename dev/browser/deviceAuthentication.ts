import type { DeviceAuthentication } from '@/services/deviceAuthentication';

export const deviceAuthentication: DeviceAuthentication = {};
