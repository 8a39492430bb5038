jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm: string, data: Uint8Array) => crypto.subtle.digest(algorithm, data),
    getRandomBytesAsync: async (byteCount: number) => crypto.randomBytes(byteCount),
    randomUUID: () => crypto.randomUUID(),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB', measurementSystem: 'uk' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));
