import type { DeviceAuthentication } from '@/services/deviceAuthentication';

export function createFakeDeviceAuthentication(): jest.Mocked<DeviceAuthentication> {
  return { verifyOwner: jest.fn().mockResolvedValue('verified') };
}
