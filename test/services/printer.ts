import type { Printer } from '@/services/printer';

export function createMockPrinter(): jest.Mocked<Printer> {
  return { printHtml: jest.fn(), sharePdf: jest.fn() };
}
