import type { ShareSheet } from '@/services/shareSheet';

export function createMockShareSheet(): jest.Mocked<ShareSheet> {
  return { shareText: jest.fn(), shareFile: jest.fn().mockResolvedValue(undefined) };
}
