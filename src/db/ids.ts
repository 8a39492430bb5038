import { randomUUID } from 'expo-crypto';
import { v5 as uuidV5 } from 'uuid';

export function createId(): string {
  return randomUUID();
}

/** Returns the id that every device computes for parts. Matches derive_id on the server. */
export function deriveId(ownerId: string, ...parts: (string | number)[]): string {
  return uuidV5(parts.join('/'), ownerId);
}
