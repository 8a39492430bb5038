import type { DeviceAuthentication } from '@/services/deviceAuthentication';

export function createFakeDeviceAuthentication(): DeviceAuthentication {
  return {};
}
